import { formatCount } from '@/utils/text';

import type { ErrorMessages } from './types';

export const mentoringMessages = {
  connection_blocked:
    'A conversation with this mentor was reported. An administrator must restore it first.',
  conversation_closed: 'This conversation is closed.',
  mentor_full: ({ freeCapacity }) =>
    freeCapacity
      ? `This mentor has room for only ${formatCount(Number(freeCapacity), 'more candidate')}.`
      : 'The mentor’s limit on candidates has been reached.',
  report_self_review: 'This report is about you, so another administrator must restore it.',
  session_overlap: 'You already have a session or a request at that time.',
  session_request_limit: 'You have sent many requests today. Try again tomorrow.',
  session_state_changed: 'This session has changed in the meantime. Check its details.',
  slot_unavailable: 'That time is no longer free. Choose another one.',
} satisfies ErrorMessages;
