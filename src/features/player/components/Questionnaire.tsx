import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import {
  type Action,
  Button,
  Column,
  EqualRow,
  layout,
  ProgressBar,
  Row,
  Screen,
  ScrollBody,
  Text,
  TextLink,
} from '@/components';
import { ItemView } from '@/components/assessment/ItemView';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useRuntime';
import { MaxFontScaleContext, useIsShortScreen } from '@/hooks/useScreenLayout';
import {
  type AttemptContent,
  getCurrentAnswers,
  isAnswered,
  type LocalAttempt,
} from '@/services/answerQueue/localAttempt';
import { MAX_FIXED_BAR_FONT_SCALE, spacing } from '@/theme/tokens';

import { ReviewGrid } from './ReviewGrid';
import { SaveStatus } from './SaveStatus';
import { useItemNavigation } from '../hooks/useItemNavigation';
import { useQueueActions } from '../hooks/useQueueActions';

interface QuestionnaireProps {
  header: ReactNode;
  attempt: LocalAttempt;
  content: AttemptContent;
}

/** One item at a time. The position after the last item is the review grid. */
export function Questionnaire({ header, attempt, content }: QuestionnaireProps): ReactElement {
  const { items } = content;
  const isTimed = content.deadline !== null;
  const answers = getCurrentAnswers(attempt);
  const answeredFlags = items.map(({ id }) => isAnswered(answers[id]));
  const answeredCount = answeredFlags.filter(Boolean).length;
  const firstBlankIndex = [...answeredFlags, false].indexOf(false);
  const progress = `${answeredCount} of ${items.length} answered`;

  const isShortScreen = useIsShortScreen();
  const { haptics } = useServices();
  const confirm = useConfirm();
  const { saveAnswer, submitAttempt } = useQueueActions(content.id);
  const { itemIndex, previousIndex, showItem, scheduleAdvance } =
    useItemNavigation(firstBlankIndex);
  const item = items[itemIndex];
  const isLastItem = itemIndex === items.length - 1;

  async function answerItem(
    { id, type }: Schemas['PlayerItem'],
    optionIndexes: number[],
  ): Promise<void> {
    haptics.playFeedback('selection');
    const isStored = await saveAnswer(id, optionIndexes);
    if (isStored && type !== 'multi' && !isLastItem) {
      await scheduleAdvance();
    }
  }

  async function confirmSubmission(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Submit your answers?',
      message: `${progress}. You cannot change them afterwards.`,
      confirmLabel: 'Submit answers',
      cancelLabel: 'Not yet',
    });
    if (isConfirmed) {
      await submitAttempt();
    }
  }

  function getMainAction(): Action {
    if (item) {
      return { label: isLastItem ? 'Finish' : 'Next', onPress: () => showItem(itemIndex + 1) };
    }
    const isSubmittable = isTimed ? answeredCount > 0 : answeredCount === items.length;
    return isSubmittable
      ? { label: 'Submit', onPress: confirmSubmission }
      : { label: 'Continue', onPress: () => showItem(firstBlankIndex) };
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {isShortScreen && <SaveStatus attempt={attempt} isCompact />}
          <EqualRow>
            <Button
              label="Back"
              variant="secondary"
              isDisabled={itemIndex === 0}
              onPress={() => showItem(item ? itemIndex - 1 : previousIndex)}
            />
            <Button {...getMainAction()} />
          </EqualRow>
        </>
      }
    >
      <MaxFontScaleContext value={MAX_FIXED_BAR_FONT_SCALE}>
        <Column gap="sm" style={styles.progress}>
          <Row>
            <Text aria-live="polite" variant="subtitle" style={layout.fill}>
              {item ? `Question ${itemIndex + 1} of ${items.length}` : progress}
            </Text>
            {item && <TextLink label="Review" onPress={() => showItem(items.length)} />}
          </Row>
          <ProgressBar ratio={answeredCount / items.length} label={progress} />
        </Column>
      </MaxFontScaleContext>
      <ScrollBody key={itemIndex}>
        {item ? (
          <ItemView
            item={item}
            prompt={content.itemPrompt}
            optionIndexes={answers[item.id]?.optionIndexes ?? []}
            onChange={optionIndexes => answerItem(item, optionIndexes)}
          />
        ) : (
          <ReviewGrid answeredFlags={answeredFlags} isTimed={isTimed} onSelect={showItem} />
        )}
      </ScrollBody>
      {!isShortScreen && (
        <Column style={styles.saveStatus}>
          <SaveStatus attempt={attempt} />
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { padding: spacing.lg, paddingBottom: spacing.sm },
  saveStatus: { paddingBottom: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
