import type { InferType } from 'yup';

import type { AssessmentDefinition, ItemDefinition } from '@/hooks/api/useOperatorAssessments';

import type { itemSchema } from './formSchemas';

export type ItemFormValues = InferType<typeof itemSchema>;

export const EMPTY_OPTION = { label: '', score: '' };

/** A new item starts with the type and scale of the one before it. */
export function createItemFormValues(
  { items, scales }: AssessmentDefinition,
  itemIndex: number,
): ItemFormValues {
  const item = items[itemIndex];
  const template = item ?? items.at(-1);
  const options = (item?.options ?? []).map(({ label, score }) => ({
    label,
    score: String(score),
  }));
  return {
    text: item?.text ?? '',
    type: template?.type ?? 'likert5',
    scaleKey: template?.scaleKey ?? scales[0]?.key ?? '',
    isReversed: item?.isReversed ?? false,
    itemNumber: String(itemIndex + 1),
    options: options.length > 0 ? options : [EMPTY_OPTION, EMPTY_OPTION],
  };
}

export function parseItemFormValues(
  { text, type, scaleKey, isReversed, options }: ItemFormValues,
  savedItem: ItemDefinition | undefined,
): ItemDefinition {
  if (type === 'likert5') {
    return { text, type, scaleKey, isReversed, options: getOwnLikertOptions(savedItem) };
  }
  const parsedOptions = options.map(({ label, score }) => ({ label, score: Number(score) }));
  return { text, type, scaleKey, isReversed: false, options: parsedOptions };
}

/** A rating keeps the five labels that a file gave it. Without them it uses the assessment's. */
function getOwnLikertOptions(item: ItemDefinition | undefined): ItemDefinition['options'] {
  const hasValidOptions =
    item?.type === 'likert5' && item.options.map(({ score }) => score).join() === '1,2,3,4,5';
  return hasValidOptions ? item.options : [];
}
