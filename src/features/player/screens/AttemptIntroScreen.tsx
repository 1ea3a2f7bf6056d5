import type { ReactElement } from 'react';

import {
  Banner,
  BrandHeader,
  Column,
  HeroStats,
  IconCircle,
  ListCard,
  ListRow,
  Logo,
  NameHeading,
  QueryBody,
  Row,
  Screen,
  Text,
  TitleBar,
} from '@/components';
import { ResultsVisibilityNotice } from '@/components/joining/ResultsVisibilityNotice';
import { type AttemptSummary, useAttempt } from '@/hooks/api/useAttempts';
import { usePendingPayments } from '@/hooks/api/usePayments';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useInstitution } from '@/hooks/useSession';
import { formatDay, formatTime } from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/text';

import { IntroAction } from '../components/IntroAction';
import { describeStartWarning } from '../describeAttempt';

export function AttemptIntroScreen(): ReactElement {
  const { attemptId } = useRouteParams<'AttemptIntro'>();
  const query = useAttempt(attemptId);
  const pendingPayment = usePendingPayments().find(payment => payment.attemptId === attemptId);
  return (
    <Screen
      header={
        <BrandHeader>
          <TitleBar title="About this test" color="onPrimary" />
          {query.data && <IntroHeadline attempt={query.data} />}
        </BrandHeader>
      }
      footer={
        query.data && <IntroAction attempt={query.data} pendingPaymentId={pendingPayment?.id} />
      }
    >
      <QueryBody query={query}>{attempt => <IntroDetails attempt={attempt} />}</QueryBody>
    </Screen>
  );
}

function IntroHeadline({ attempt }: { attempt: AttemptSummary }): ReactElement {
  return (
    <>
      <Row>
        <Column isFilling>
          <Text variant="caption" color="onPrimary">
            {attempt.category}
          </Text>
          <NameHeading color="onPrimary" numberOfLines={3}>
            {attempt.title}
          </NameHeading>
        </Column>
        <Logo size={48} />
      </Row>
      <HeroStats
        stats={[
          { value: formatNumber(attempt.itemCount), label: 'Questions' },
          {
            value: `${attempt.durationMin + attempt.extraTimeMin} min`,
            label: attempt.isTimed ? 'Time limit' : 'Usual time',
          },
          { value: formatDay(attempt.closesAt), label: `Due ${formatTime(attempt.closesAt)}` },
        ]}
      />
    </>
  );
}

function IntroDetails({ attempt }: { attempt: AttemptSummary }): ReactElement {
  const institution = useInstitution();
  const startWarning = describeStartWarning(attempt);
  return (
    <>
      {startWarning && <Banner tone="warning" message={startWarning} />}
      {attempt.restartedAt && attempt.nextStep === 'start' && (
        <Banner icon="restart" message="Staff restarted this test. Start when you are ready." />
      )}
      {attempt.extraTimeMin > 0 && (
        <Banner
          message={`Your time includes ${formatCount(attempt.extraTimeMin, 'extra minute')}.`}
        />
      )}
      <Text>{attempt.description}</Text>
      <ListCard>
        <ListRow
          leading={
            <IconCircle icon="timer-outline" tone={attempt.isTimed ? 'warning' : 'accent'} />
          }
          title={attempt.isTimed ? 'The timer does not pause' : 'Take your time'}
          subtitle={
            attempt.isTimed
              ? 'It runs even if you leave. If the test is open at zero, it is submitted for you.'
              : 'Stop when you like, and continue on this phone or another.'
          }
        />
        <ListRow
          leading={<IconCircle icon="cloud-check-outline" tone="success" />}
          title="Works without a connection"
          subtitle="Once you start, every answer is saved on this phone first."
        />
      </ListCard>
      <ResultsVisibilityNotice institutionName={institution.name} />
    </>
  );
}
