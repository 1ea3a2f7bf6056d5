import type { ReactElement } from 'react';

import { AssessmentIcon, Badge, ListCard, ListRow, Section } from '@/components';
import type { AttemptSummary } from '@/hooks/api/useAttempts';
import { usePendingPayments } from '@/hooks/api/usePayments';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { PriceTag } from './PriceTag';
import { describeSchedule, STEP_BADGES } from '../describeAttempt';

interface AttemptSectionProps {
  title: string;
  attempts: readonly AttemptSummary[];
}

export function AttemptSection({ title, attempts }: AttemptSectionProps): ReactElement | null {
  const navigation = useStackNavigation();
  const currentTime = useCurrentTime();
  const pendingPayments = usePendingPayments();

  function renderStatus({ id, nextStep, amountDue }: AttemptSummary): ReactElement {
    if (nextStep !== 'pay') {
      return <Badge {...STEP_BADGES[nextStep]} />;
    }
    return pendingPayments.some(payment => payment.attemptId === id) ? (
      <Badge label="Payment pending" tone="warning" />
    ) : (
      <PriceTag amountMinor={amountDue} />
    );
  }

  if (attempts.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListCard>
        {attempts.map(attempt => (
          <ListRow
            key={attempt.id}
            leading={<AssessmentIcon category={attempt.category} />}
            title={attempt.title}
            subtitle={describeSchedule(attempt, currentTime)}
            trailing={renderStatus(attempt)}
            onPress={() => navigation.navigate('AttemptIntro', { attemptId: attempt.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
