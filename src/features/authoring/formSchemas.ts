import { array, boolean, object, string, type StringSchema } from 'yup';

import { createTextSchema, MAX_LONG_TEXT_LENGTH } from '@/utils/validation';

export const MAX_OPTION_COUNT = 10;
export const MAX_SCALE_COUNT = 30;
export const MAX_ITEM_COUNT = 300;
export const ITEM_TYPES = ['likert5', 'single', 'multi'] as const;
const MAX_LABEL_LENGTH = 200;

function createIntegerSchema(min: number, max: number): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .test(
      'integer',
      `Enter a whole number from ${min} to ${max}`,
      text => /^-?\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
    );
}

function createOptionalTextSchema(maxLength: number): StringSchema<string> {
  return string().trim().defined().max(maxLength, `Use at most ${maxLength} characters`);
}

const scoreSchema = createIntegerSchema(-1000, 1000);
const longTextSchema = createOptionalTextSchema(MAX_LONG_TEXT_LENGTH);
const labelSchema = createTextSchema('Enter the answer’s text', MAX_LABEL_LENGTH);

export const detailsSchema = object({
  title: createTextSchema('Enter a title'),
  category: createTextSchema('Enter a category'),
  description: longTextSchema,
  durationMin: createIntegerSchema(1, 600),
  currency: string().required(),
  isTimed: boolean().defined(),
  hasTotalScore: boolean().defined(),
  itemPrompt: createOptionalTextSchema(MAX_LABEL_LENGTH),
  likertLabels: array(labelSchema).defined(),
});

/** Needs the context `{ otherKeys }`, the keys of the assessment's other scales. */
export const scaleSchema = object({
  name: createTextSchema('Enter a name'),
  key: createTextSchema('Enter a key', 40)
    .matches(/^[\w-]*$/, 'Use only letters, digits, - and _')
    .test(
      'unique',
      'Another scale has this key',
      (key, { options }) => !options.context?.otherKeys.includes(key),
    ),
  description: longTextSchema,
  minScore: scoreSchema,
  maxScore: scoreSchema.test(
    'range',
    'Must be above the lowest score',
    (maxScore, { parent }) => Number(maxScore) > Number(parent.minScore),
  ),
  recommendations: object({ low: longTextSchema, middle: longTextSchema, high: longTextSchema }),
});

export const itemSchema = object({
  text: createTextSchema('Enter the question', 1000),
  type: string().oneOf(ITEM_TYPES).required(),
  scaleKey: string().required('Choose a scale'),
  isReversed: boolean().defined(),
  itemNumber: createIntegerSchema(1, MAX_ITEM_COUNT),
  // A rating hides the options, and they are kept in case the type is changed back.
  options: array(object({ label: labelSchema, score: scoreSchema }))
    .defined()
    .when('type', { is: 'likert5', then: () => array() }),
});
