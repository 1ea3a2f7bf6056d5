import type { ReactElement } from 'react';

import {
  AssessmentIcon,
  Badge,
  Banner,
  Button,
  Card,
  Column,
  layout,
  ProgressBar,
  Row,
  Text,
} from '@/components';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { countPendingAnswers } from '@/services/answerQueue/localAttempt';

import { RejectionNotice } from './RejectionNotice';
import { SaveStatus } from './SaveStatus';
import { getClosingBadge } from '../describeAttempt';
import { useSubmissionStatus } from '../hooks/useSubmissionStatus';
import type { AttemptInProgress } from '../listAttemptsInProgress';

export function AttemptInProgressCard({ attempt }: { attempt: AttemptInProgress }): ReactElement {
  const currentTime = useCurrentTime();
  const progress = `${attempt.answeredCount} of ${attempt.itemCount} answered`;
  return (
    <Card>
      <Row>
        <AssessmentIcon category={attempt.category} size={48} />
        <Row gap="xs" justify="space-between" isFilling isWrapping>
          <Column style={layout.shrink}>
            <Text role="heading" variant="title">
              {attempt.title}
            </Text>
            <Text variant="caption" color="muted">
              {progress}
            </Text>
          </Column>
          <Badge {...getClosingBadge(attempt, currentTime)} />
        </Row>
      </Row>
      <ProgressBar ratio={attempt.answeredCount / attempt.itemCount} label={progress} />
      <NextStep attempt={attempt} />
    </Card>
  );
}

function NextStep({ attempt }: { attempt: AttemptInProgress }): ReactElement {
  const navigation = useStackNavigation();
  const { icon, tone, title } = useSubmissionStatus();
  const { localAttempt } = attempt;

  function openPlayer(): void {
    navigation.navigate('AttemptPlayer', { attemptId: attempt.id });
  }

  if (localAttempt.isSubmissionPending) {
    return <Banner icon={icon} tone={tone} message={title} />;
  }
  if (localAttempt.rejection) {
    return (
      <RejectionNotice attempt={attempt} rejection={localAttempt.rejection} onOpen={openPlayer} />
    );
  }
  return (
    <>
      {countPendingAnswers(localAttempt) > 0 && <SaveStatus attempt={localAttempt} />}
      <Button label="Continue" onPress={openPlayer} />
    </>
  );
}
