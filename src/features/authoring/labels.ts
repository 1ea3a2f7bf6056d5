import type { Schemas } from '@/api/types';
import type { BadgeProps } from '@/components';
import type { AssessmentDefinition, ItemDefinition } from '@/hooks/api/useOperatorAssessments';

export const BANDS = ['low', 'middle', 'high'] as const;

export const STATUS_BADGES: Record<Schemas['AssessmentStatus'], BadgeProps> = {
  draft: { label: 'Draft', tone: 'warning' },
  active: { label: 'Published', tone: 'success' },
  inactive: { label: 'Deactivated', tone: 'muted' },
};

export const ITEM_TYPE_LABELS: Record<Schemas['ItemType'], string> = {
  likert5: 'Rating',
  single: 'One answer',
  multi: 'Several',
};

export const PROBLEM_MESSAGES: Record<Schemas['PublishProblemCode'], string> = {
  no_items: 'Add a scale, then at least one question for it.',
  scale_unused: 'No question uses this scale.',
  scale_text_missing: 'Write its description and all three recommendations.',
  unknown_scale: 'Its scale does not exist. Choose another.',
  invalid_likert_options: 'A rating needs five answers, scored 1 to 5 in order.',
  too_few_options: 'It needs at least two answers.',
  duplicate_options: 'Two of its answers have the same text.',
  score_out_of_range: 'An answer scores outside the range of its scale.',
  constant_score: 'Every answer gives the same score.',
  reversed_choice_item: 'Only a rating can be reversed. Open and save it to fix this.',
};

export function getScaleName(definition: AssessmentDefinition, scaleKey: string): string {
  return definition.scales.find(scale => scale.key === scaleKey)?.name ?? scaleKey;
}

/** "Curiosity · Reversed rating", "Logic · One answer · Scores 0, 1, 0" */
export function describeItem(definition: AssessmentDefinition, item: ItemDefinition): string {
  const scaleName = getScaleName(definition, item.scaleKey);
  if (item.type === 'likert5') {
    return `${scaleName} · ${item.isReversed ? 'Reversed rating' : 'Rating'}`;
  }
  const scores = item.options.map(option => option.score).join(', ');
  return `${scaleName} · ${ITEM_TYPE_LABELS[item.type]} · Scores ${scores}`;
}
