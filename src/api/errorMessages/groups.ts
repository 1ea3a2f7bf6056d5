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
} satisfies ErrorMessages;
