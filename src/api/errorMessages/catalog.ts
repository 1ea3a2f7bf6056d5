import type { ErrorMessages } from './types';

export const catalogMessages = {
  assessment_frozen: 'This assessment has been published. Duplicate it to make changes.',
  assessment_unpublished: 'This assessment is still a draft.',
  assessment_incomplete: 'This assessment is not ready to publish. Fix the listed problems first.',
  stale_draft: 'Someone else changed this draft. Go back to see their changes, then try again.',
  invalid_assessment_file: ({ location, reason }) =>
    location
      ? `Nothing was imported. Check ${location} in the file: ${reason}.`
      : 'This is not an assessment file. Export an assessment to see the format.',
  invalid_item_file: ({ rowNumber, column }) =>
    rowNumber
      ? `Nothing was imported. Check “${column}” in row ${rowNumber}.`
      : 'No questions were found. The file needs the columns “text” and “scale”, and a row for each question.',
  unknown_item_column: ({ column }) =>
    `Nothing was imported. The column “${column}” is unknown or appears twice. Rename or delete it.`,
  too_many_items: ({ maxItemCount }) =>
    `Nothing was imported. An assessment can have at most ${maxItemCount} questions.`,
} satisfies ErrorMessages;
