import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useIsShortScreen } from '@/hooks/useScreenLayout';
import { toggleId } from '@/utils/selection';

import { AnswerRow } from './AnswerRow';
import type { IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Column } from '../layout/Flex';

const LIKERT_ICONS: readonly IconName[] = [
  'emoticon-frown-outline',
  'emoticon-sad-outline',
  'emoticon-neutral-outline',
  'emoticon-happy-outline',
  'emoticon-excited-outline',
];

const MIN_QUESTION_HEIGHT = 120;
const MAX_HEADING_LENGTH = 70;

interface ItemViewProps {
  item: Omit<Schemas['PlayerItem'], 'id'>;
  /** The assessment's `itemPrompt`. */
  prompt: string;
  optionIndexes: readonly number[];
  onChange(optionIndexes: number[]): void;
}

/** One item with its answer rows, as a candidate sees it. */
export function ItemView({ item, prompt, optionIndexes, onChange }: ItemViewProps): ReactElement {
  const isCompact = useIsShortScreen();
  const hasSmallHeading = isCompact || item.text.length > MAX_HEADING_LENGTH;
  const isMulti = item.type === 'multi';
  const instruction = isMulti ? 'Choose all that apply.' : prompt || 'Choose one answer.';

  function selectOption(index: number): void {
    onChange(isMulti ? toggleId(optionIndexes, index) : [index]);
  }

  return (
    <Column gap="md" style={{ flexGrow: 1 }}>
      {/* The question takes the spare height, so its length does not move the answer rows. */}
      <Column gap="xs" style={{ flexGrow: 1, minHeight: isCompact ? 0 : MIN_QUESTION_HEIGHT }}>
        <Text variant={isCompact ? 'caption' : 'body'} color="muted">
          {instruction}
        </Text>
        <Text role="heading" variant={hasSmallHeading ? 'title' : 'heading'}>
          {item.text}
        </Text>
      </Column>
      <Column gap={isCompact ? 'xs' : 'sm'} role={isMulti ? 'group' : 'radiogroup'}>
        {item.options.map(({ label }, index) => (
          <AnswerRow
            key={index}
            label={label}
            icon={getOptionIcon(item.type, index, optionIndexes.includes(index))}
            role={isMulti ? 'checkbox' : 'radio'}
            isChecked={optionIndexes.includes(index)}
            hasCheckMark={item.type === 'likert5'}
            isCompact={isCompact}
            onPress={() => selectOption(index)}
          />
        ))}
      </Column>
    </Column>
  );
}

function getOptionIcon(type: Schemas['ItemType'], index: number, isChecked: boolean): IconName {
  if (type === 'multi') {
    return isChecked ? 'checkbox-marked' : 'checkbox-blank-outline';
  }
  const likertIcon = type === 'likert5' ? LIKERT_ICONS[index] : undefined;
  return likertIcon ?? (isChecked ? 'radiobox-marked' : 'radiobox-blank');
}
