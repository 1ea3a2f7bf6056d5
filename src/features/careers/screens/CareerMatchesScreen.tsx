import type { ReactElement } from 'react';

import { EmptyState, HelpButton, Screen, ScreenHeader, ScrollBody } from '@/components';
import { FLAT_PROFILE_EXPLANATION } from '@/components/careers/careerLabels';
import { getAccessibleData } from '@/hooks/api/getAccessibleData';
import { useResult } from '@/hooks/api/useReports';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useIdentity } from '@/hooks/useSession';

import { MatchList } from '../components/MatchList';

const HELP_STEPS = [
  'Every career is rated on the same six interests as the assessment.',
  'The closer the two patterns are, the better the fit: Best, Great or Good.',
  'A fit is about enjoying the work. It does not measure ability.',
  'Save a few careers, then plan a step to find out more about each.',
];

export function CareerMatchesScreen(): ReactElement {
  const { candidateId, attemptId } = useRouteParams<'CareerMatches'>();
  const { role } = useIdentity();
  const openTab = useOpenTab();
  const isFlatProfile = getAccessibleData(useResult(attemptId))?.topScaleNames.length === 0;
  const mentorAction = { label: 'Talk it over with a mentor', onPress: () => openTab('Mentors') };
  return (
    <Screen
      header={
        <ScreenHeader
          title="Career matches"
          actions={<HelpButton title="How matches work" steps={HELP_STEPS} />}
        />
      }
    >
      {isFlatProfile ? (
        <ScrollBody>
          <EmptyState
            icon="scale-balance"
            title="No interest stands out yet"
            message={FLAT_PROFILE_EXPLANATION}
            action={role === 'candidate' ? mentorAction : undefined}
          />
        </ScrollBody>
      ) : (
        <MatchList attemptId={attemptId} candidateId={candidateId} />
      )}
    </Screen>
  );
}
