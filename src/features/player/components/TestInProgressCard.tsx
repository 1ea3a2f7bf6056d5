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
import type { TestInProgress } from '../listTestsInProgress';

export function TestInProgressCard({ test }: { test: TestInProgress }): ReactElement {
  const currentTime = useCurrentTime();
  const progress = `${test.answeredCount} of ${test.itemCount} answered`;
  return (
    <Card>
      <Row>
        <AssessmentIcon category={test.category} size={48} />
        <Row gap="xs" justify="space-between" isFilling isWrapping>
          <Column style={layout.shrink}>
            <Text role="heading" variant="title">
              {test.title}
            </Text>
            <Text variant="caption" color="muted">
              {progress}
            </Text>
          </Column>
          <Badge {...getClosingBadge(test, currentTime)} />
        </Row>
      </Row>
      <ProgressBar ratio={test.answeredCount / test.itemCount} label={progress} />
      <NextStep test={test} />
    </Card>
  );
}

function NextStep({ test }: { test: TestInProgress }): ReactElement {
  const navigation = useStackNavigation();
  const { icon, tone, title } = useSubmissionStatus();
  const { localAttempt } = test;

  function openPlayer(): void {
    navigation.navigate('AttemptPlayer', { attemptId: test.id });
  }

  if (localAttempt.isSubmissionPending) {
    return <Banner icon={icon} tone={tone} message={title} />;
  }
  if (localAttempt.rejection) {
    return <RejectionNotice test={test} rejection={localAttempt.rejection} onOpen={openPlayer} />;
  }
  return (
    <>
      {countPendingAnswers(localAttempt) > 0 && <SaveStatus attempt={localAttempt} />}
      <Button label="Continue" onPress={openPlayer} />
    </>
  );
}
