import { useRuntime } from '@/hooks/useRuntime';
import { useIdentity } from '@/hooks/useSession';
import type { Runtime } from '@/services/runtime';

import { createMessageOutbox, type MessageOutbox } from './messageOutbox';

// One outbox per membership outlives its sign-ins, so a late response cannot overwrite newer state.
const outboxesByRuntime = new WeakMap<Runtime, Map<string, MessageOutbox>>();

export function useMessageOutbox(): MessageOutbox {
  const runtime = useRuntime();
  const { membershipId } = useIdentity();
  if (!membershipId) {
    throw new Error('useMessageOutbox was called without a membership');
  }
  const outboxes = outboxesByRuntime.get(runtime) ?? new Map<string, MessageOutbox>();
  const outbox =
    outboxes.get(membershipId) ?? createMessageOutbox(runtime.services.storage, membershipId);
  outboxesByRuntime.set(runtime, outboxes.set(membershipId, outbox));
  return outbox;
}
