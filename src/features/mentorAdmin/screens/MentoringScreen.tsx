import { type ReactElement, useState } from 'react';

import { FilterChips, Screen, ScreenHeader } from '@/components';
import { useThreadReports } from '@/hooks/api/useThreadReports';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { MentorLoadList } from '../components/MentorLoadList';
import { ThreadReportList } from '../components/ThreadReportList';

type MentoringView = 'mentors' | 'reports';

export function MentoringScreen(): ReactElement {
  const navigation = useStackNavigation();
  const [view, setView] = useState<MentoringView>('mentors');
  const openCount = useThreadReports().data?.filter(report => report.status === 'open').length;
  const viewChips = (
    <FilterChips<MentoringView>
      value={view}
      onChange={setView}
      options={[
        { value: 'mentors', label: 'Mentors' },
        { value: 'reports', label: openCount ? `Reported · ${openCount} to review` : 'Reported' },
      ]}
    />
  );
  return (
    <Screen header={<ScreenHeader title="Mentoring" />}>
      {view === 'mentors' ? (
        <MentorLoadList
          header={viewChips}
          onPress={mentor => navigation.navigate('MentorLoad', { mentorId: mentor.id })}
        />
      ) : (
        <ThreadReportList header={viewChips} />
      )}
    </Screen>
  );
}
