import type { Schemas } from '@/api/types';
import { formatCount, formatNumber } from '@/utils/text';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type Query, useApiQuery } from './useApiQuery';

function describeOutcome({ sentCount, alreadyRemindedCount }: Schemas['ReminderOutcome']): string {
  if (alreadyRemindedCount > 0) {
    return `${formatNumber(sentCount)} sent, ${formatNumber(alreadyRemindedCount)} already reminded today`;
  }
  return sentCount > 0
    ? `${formatCount(sentCount, 'reminder')} sent`
    : 'Nobody here has an open assessment to finish';
}

export function useSendReminders(): Mutation<
  Schemas['ReminderRequest'],
  Schemas['ReminderOutcome']
> {
  return useApiMutation((api, body) => api.post('/reminders', { body }), {
    successMessage: describeOutcome,
  });
}

export function useLocalReminders(): Query<Schemas['LocalReminder'][]> {
  return useApiQuery('/reminders', { liveEvents: ['notification.created'] });
}
