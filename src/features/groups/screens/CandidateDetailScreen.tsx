import type { ReactElement } from 'react';

import { QueryBody, Screen, ScreenHeader } from '@/components';
import { useCandidate } from '@/hooks/api/useCandidates';
import { useRouteParams } from '@/hooks/useRouteParams';

import { CandidateAccessButton } from '../components/CandidateAccessButton';
import { CandidateAttempts } from '../components/CandidateAttempts';
import { CandidateGroups } from '../components/CandidateGroups';
import { CandidateMails } from '../components/CandidateMails';
import { CandidateSummary } from '../components/CandidateSummary';

export function CandidateDetailScreen(): ReactElement {
  const query = useCandidate(useRouteParams<'CandidateDetail'>().candidateId);
  return (
    <Screen header={<ScreenHeader title="Candidate" />}>
      <QueryBody query={query}>
        {candidate => (
          <>
            <CandidateSummary candidate={candidate} />
            <CandidateAttempts candidate={candidate} />
            <CandidateGroups candidate={candidate} />
            {candidate.mails.length > 0 && <CandidateMails mails={candidate.mails} />}
            <CandidateAccessButton candidate={candidate} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
