import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  Button,
  DetailSkeleton,
  EmptyState,
  IconCircle,
  ListCard,
  ListRow,
  QueryFallback,
  Screen,
  ScrollBody,
  StaleDataBanner,
  TabHeader,
} from '@/components';
import { InstitutionStatusBanner } from '@/components/institution/InstitutionStatusBanner';
import { NextSessionCard } from '@/components/mentoring/NextSessionCard';
import { type AttemptSummary, useOwnAttempts } from '@/hooks/api/useAttempts';
import { useAvailableAssignments } from '@/hooks/api/useSelfRegistration';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getFirstName } from '@/utils/text';

import { AttemptInProgressCard } from '../components/AttemptInProgressCard';
import { AttemptSection } from '../components/AttemptSection';
import { AvailableSection } from '../components/AvailableSection';
import { useQueueState } from '../hooks/useAnswerQueue';
import { listAttemptsInProgress } from '../listAttemptsInProgress';

export function AssessmentsScreen(): ReactElement {
  const { user } = useIdentity();
  const navigation = useStackNavigation();
  const attemptsQuery = useOwnAttempts();
  const availableQuery = useAvailableAssignments();
  const queries = [attemptsQuery, availableQuery];
  const unfinishedQuery = queries.find(query => query.hasNextPage);
  const attempts = attemptsQuery.data ?? [];
  const availableAssignments = availableQuery.data ?? [];
  const startedAttempts = listAttemptsInProgress(
    attempts,
    useQueueState(state => state.attempts),
  );

  function listAttempts(...steps: Schemas['AttemptStep'][]): AttemptSummary[] {
    return steps
      .flatMap(step => attempts.filter(attempt => attempt.nextStep === step))
      .filter(
        ({ id, state }) =>
          state !== 'cancelled' && !startedAttempts.some(attempt => attempt.id === id),
      );
  }
  const assignedAttempts = listAttempts('start', 'pay', 'await_opening', 'await_acceptance');
  const isEmpty = [startedAttempts, assignedAttempts, availableAssignments].every(
    list => list.length === 0,
  );

  return (
    <Screen header={<TabHeader title={`Hi, ${getFirstName(user.fullName)}`} />}>
      <ScrollBody onRefresh={() => Promise.all(queries.map(query => query.refetch()))}>
        <InstitutionStatusBanner />
        <StaleDataBanner query={attemptsQuery} />
        {startedAttempts.map(attempt => (
          <AttemptInProgressCard key={attempt.id} attempt={attempt} />
        ))}
        {!attemptsQuery.data && (
          <QueryFallback query={attemptsQuery} skeleton={<DetailSkeleton />} />
        )}
        {attemptsQuery.data && isEmpty && (
          <NoOpenTests hasResults={attempts.some(attempt => attempt.state === 'scored')} />
        )}
        <AttemptSection title="Assigned to you" attempts={assignedAttempts} />
        {availableAssignments.length > 0 && <AvailableSection assignments={availableAssignments} />}
        <NextSessionCard />
        <ListCard>
          <ListRow
            leading={<IconCircle icon="ticket-confirmation-outline" />}
            title="I have a join code"
            subtitle="Add a test to your list"
            onPress={() => navigation.navigate('EnterCode')}
          />
        </ListCard>
        <AttemptSection title="Closed" attempts={listAttempts('none')} />
        {unfinishedQuery && (
          <Button
            label="Show more"
            variant="secondary"
            isBusy={unfinishedQuery.isFetchingNextPage}
            onPress={unfinishedQuery.fetchNextPage}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

function NoOpenTests({ hasResults }: { hasResults: boolean }): ReactElement {
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon={hasResults ? 'clipboard-check-outline' : 'clipboard-text-outline'}
      title={hasResults ? 'You are all done' : 'No tests yet'}
      message="We will tell you when a new test is assigned to you."
      action={
        hasResults ? { label: 'See your results', onPress: () => openTab('Results') } : undefined
      }
    />
  );
}
