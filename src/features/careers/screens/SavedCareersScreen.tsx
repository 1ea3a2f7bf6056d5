import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { EmptyState, PagedList, Screen, ScreenHeader } from '@/components';
import { OccupationCredits } from '@/components/careers/OccupationCredits';
import { EDUCATION_LABELS } from '@/components/careers/careerLabels';
import { useSavedCareers } from '@/hooks/api/useCareers';
import { useResults } from '@/hooks/api/useReports';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useViewedCandidate } from '@/hooks/useViewedCandidate';

import { CareerRow } from '../components/CareerRow';

export function SavedCareersScreen(): ReactElement {
  const { candidateId, isOwn } = useViewedCandidate(useRouteParams<'SavedCareers'>()?.candidateId);
  const query = useSavedCareers(candidateId);
  const careers = query.data;
  const interestResult = useResults({ candidateId }).data?.find(result => result.isInterestProfile);
  return (
    <Screen header={<ScreenHeader title="Saved careers" />}>
      <PagedList
        query={query}
        items={careers}
        getKey={career => career.id}
        renderRow={career => (
          <CareerRow
            career={career}
            caption={EDUCATION_LABELS[career.educationLevel]}
            candidateId={candidateId}
          />
        )}
        header={
          careers?.some(career => career.credit) && <OccupationCredits occupations={careers} />
        }
        empty={
          <NoSavedCareers candidateId={candidateId} isOwn={isOwn} interestResult={interestResult} />
        }
      />
    </Screen>
  );
}

function NoSavedCareers({
  candidateId,
  isOwn,
  interestResult,
}: {
  candidateId: string;
  isOwn: boolean;
  interestResult: Schemas['ResultSummary'] | undefined;
}): ReactElement {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="bookmark-outline"
      title="No saved careers yet"
      message={
        isOwn
          ? 'Save the matches that you would like to know more about.'
          : 'Careers that this candidate saves will appear here.'
      }
      action={
        interestResult && {
          label: 'See career matches',
          onPress: () =>
            navigation.navigate('CareerMatches', {
              candidateId,
              attemptId: interestResult.attemptId,
            }),
        }
      }
    />
  );
}
