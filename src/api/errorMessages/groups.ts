import { formatNumber } from '@/utils/text';

import type { ErrorMessages } from './types';

export const groupsMessages = {
  group_cycle: 'A group cannot be moved into itself or into one of its own sub-groups.',
  group_too_deep: ({ maxDepth }) =>
    `Groups can be at most ${maxDepth} levels deep, sub-groups included. Choose a place higher up.`,
  group_not_empty: ({ childCount }) =>
    childCount
      ? 'This group still has sub-groups. Move or delete them first.'
      : 'This group still has candidates. Move or remove them first, including deactivated ones.',
  duplicate_group_name: 'There is already a group with this name in the same place.',
  too_many_groups: ({ maxGroupCount }) =>
    `An institution can have at most ${maxGroupCount} groups. Delete the ones you no longer use.`,
  duplicate_candidate: 'A candidate with this email is already in your institution.',
  selection_too_large: ({ maxCount }) =>
    `You can select up to ${maxCount} candidates at once. Choose a filter or a smaller group.`,
  invalid_phone: 'Check the phone number. For another country, start with + and its code.',
  roster_header_missing:
    'We found addresses, but no column titled “Email”. Put the titles Name, Email and Phone in a row above your candidates.',
  roster_emails_missing:
    'This file has no email addresses. Add a column titled “Email” with one address for each candidate.',
  roster_names_missing:
    'This file has no name column. Add one titled “Name”, or two titled “First name” and “Last name”.',
  roster_too_long: ({ rowCount, maxRowCount }) =>
    `This file has ${formatNumber(Number(rowCount))} rows, and the limit is ${formatNumber(Number(maxRowCount))}. Split it and import each part.`,
} satisfies ErrorMessages;
