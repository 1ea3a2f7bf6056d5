import type { MentorListing } from '@/hooks/api/useMentors';
import { formatDateTime } from '@/utils/dates';
import { formatCount, formatList } from '@/utils/text';

export function describeMentor({ headline, languages }: MentorListing): string {
  return `${headline} · ${languages.join(', ')}`;
}

export function describeMatch({ sharedInterests, freeCapacity }: MentorListing): string {
  if (sharedInterests.length === 0) {
    return `Has room for ${formatCount(freeCapacity, 'more candidate')}`;
  }
  const noun = sharedInterests.length === 1 ? 'interest' : 'interests';
  return `Shares your ${formatList(sharedInterests)} ${noun}`;
}

export function describeNextFreeTime({ acceptsRequests, nextFreeAt }: MentorListing): string {
  if (!acceptsRequests) {
    return 'Not taking new candidates';
  }
  return nextFreeAt ? `Next free ${formatDateTime(nextFreeAt)}` : 'No free times right now';
}
