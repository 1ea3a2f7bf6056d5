import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { EmptyState, Screen, ScrollBody } from '@/components';
import { useConfirm } from '@/hooks/useConfirm';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import {
  type AttemptContent,
  countAnswers,
  type LocalAttempt,
} from '@/services/answerQueue/localAttempt';

import { PlayerHeader } from './PlayerHeader';
import { PlayerTimer } from './PlayerTimer';
import { Questionnaire } from './Questionnaire';
import { useQueueActions } from '../hooks/useQueueActions';
import { useIsTimeUp } from '../hooks/useTimers';

interface PlayerProps {
  attempt: LocalAttempt;
  content: AttemptContent;
}

export function Player({ attempt, content }: PlayerProps): ReactElement {
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const { submitAttempt } = useQueueActions(content.id);
  const answeredCount = countAnswers(attempt);
  const hasAnswers = answeredCount > 0;
  const submitIfAnswered = useCallback(() => {
    if (hasAnswers) {
      void submitAttempt();
    }
  }, [hasAnswers, submitAttempt]);
  const isTimeUp = useIsTimeUp(content.deadline, submitIfAnswered);
  const isCountingDown = content.deadline !== null && !isTimeUp;

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Leave the test?',
      message: 'Your answers are saved, but the timer keeps running. Come back to submit them.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
    });
    if (isConfirmed) {
      navigation.goBack();
    }
  }
  useHardwareBack(useIsFocused() && isCountingDown ? confirmLeaving : undefined);

  const header = (
    <PlayerHeader
      title={content.title}
      onClose={isCountingDown ? confirmLeaving : navigation.goBack}
    >
      <PlayerTimer attemptId={content.id} deadline={content.deadline} />
    </PlayerHeader>
  );
  if (!isTimeUp) {
    return <Questionnaire header={header} attempt={attempt} content={content} />;
  }
  return (
    <Screen header={header}>
      <ScrollBody>
        <EmptyState
          icon="timer-off-outline"
          tone="warning"
          title="Time is up"
          message={
            hasAnswers
              ? `You answered ${answeredCount} of ${content.items.length} questions. Submit them now, or ask staff for extra time first.`
              : 'You have not answered any questions, so nothing is scored. Ask staff to restart the test for you, at no cost.'
          }
          action={hasAnswers ? { label: 'Submit answers', onPress: submitAttempt } : undefined}
          secondaryAction={{ label: hasAnswers ? 'Not now' : 'Close', onPress: navigation.goBack }}
        />
      </ScrollBody>
    </Screen>
  );
}
