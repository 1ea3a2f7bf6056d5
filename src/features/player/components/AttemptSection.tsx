import type { ReactElement } from 'react';

import { AssessmentIcon, Badge, ListCard, ListRow, Section } from '@/components';
import type { AttemptSummary } from '@/hooks/api/useAttempts';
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
            trailing={
              attempt.nextStep === 'pay' ? (
                <PriceTag amountMinor={attempt.amountDue} />
              ) : (
                <Badge {...STEP_BADGES[attempt.nextStep]} />
              )
            }
            onPress={() => navigation.navigate('AttemptIntro', { attemptId: attempt.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
