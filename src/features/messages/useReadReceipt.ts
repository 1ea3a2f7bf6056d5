import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { type ThreadMessage, useMarkConversationRead } from '@/hooks/api/useConversations';
import { useIsOnline } from '@/hooks/useConnection';
import { useIdentity } from '@/hooks/useSession';

/** Marks `messages` (newest first) as read while they are on the screen. */
export function useReadReceipt(connectionId: string, messages: ThreadMessage[] = []): void {
  const { membershipId } = useIdentity();
  const { mutate: markRead } = useMarkConversationRead(connectionId);
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const position = messages.find(
    message => message.senderId !== membershipId && !message.readAt,
  )?.position;

  useEffect(() => {
    if (position && isOnline && isScreenFocused && isAppActive) {
      markRead(position);
    }
  }, [position, isOnline, isScreenFocused, isAppActive, markRead]);
}
