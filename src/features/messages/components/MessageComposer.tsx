import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Column, Icon, layout, Row, TextField, Touchable } from '@/components';
import type { Conversation } from '@/hooks/api/useConversations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import { radius } from '@/theme/tokens';
import { MAX_LONG_TEXT_LENGTH } from '@/utils/validation';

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
  const { colors } = useTheme();
  const outbox = useMessageOutbox();
  const toast = useToast();
  const [draft, setDraft] = useState('');
  const body = draft.trim();
  useDiscardGuard(body !== '');

  function sendDraft(): void {
    setDraft('');
    outbox
      .addMessage(connectionId, body)
      .catch(() =>
        toast.showError(
          'This phone could not save your message. Keep the app open until it is sent.',
        ),
      );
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
  return (
    <Row gap="sm" align="flex-end">
      <Column isFilling>
        <TextField
          label="Message"
          isLabelHidden
          placeholder="Write a message"
          multiline
          maxLength={MAX_LONG_TEXT_LENGTH}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
      </Column>
      <Touchable
        aria-label="Send"
        disabled={!body}
        onPress={sendDraft}
        style={[
          layout.center,
          styles.sendButton,
          { backgroundColor: colors.primary, borderColor: colors.primaryOutline },
          !body && styles.disabled,
        ]}
      >
        <Icon name="send" size={20} color="onPrimary" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 132, minHeight: 46 },
  sendButton: { borderRadius: radius.round, borderWidth: 1, height: 48, width: 48 },
  disabled: { opacity: 0.45 },
});
