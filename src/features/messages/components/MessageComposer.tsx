import { type ReactElement, useState } from 'react';

import { Banner } from '@/components';
import { Composer } from '@/components/forms/Composer';
import type { Conversation } from '@/hooks/api/useConversations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';

import { UnreadableOutboxError } from '../messageOutbox';
import { useMessageOutbox } from '../useMessageOutbox';

interface MessageComposerProps {
  connectionId: string;
  /** Undefined while it cannot be loaded, which does not prevent writing. */
  conversation: Conversation | undefined;
}

export function MessageComposer({
  connectionId,
  conversation,
}: MessageComposerProps): ReactElement {
  const outbox = useMessageOutbox();
  const toast = useToast();
  const [draft, setDraft] = useState('');
  const body = draft.trim();
  useDiscardGuard(body !== '');

  async function sendDraft(): Promise<void> {
    setDraft('');
    try {
      await outbox.addMessage(connectionId, body);
    } catch (error) {
      if (error instanceof UnreadableOutboxError) {
        setDraft(body);
        toast.showError('This phone could not save your message. Try again.');
      } else {
        toast.showError(
          'This phone could not save your message. Keep the app open until it is sent.',
        );
      }
    }
  }

  if (conversation?.connectionStatus === 'blocked') {
    return (
      <Banner
        tone="muted"
        icon="shield-lock-outline"
        message="This conversation was reported. It stays closed unless an administrator restores it."
      />
    );
  }
  if (conversation?.canSend === false) {
    return (
      <Banner
        tone="muted"
        icon="lock-outline"
        message="This conversation is closed. A new session request opens it again."
      />
    );
  }
  return <Composer label="Message" value={draft} onChangeText={setDraft} onSend={sendDraft} />;
}
