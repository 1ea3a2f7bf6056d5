import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius } from '@/theme/tokens';
import { MAX_LONG_TEXT_LENGTH } from '@/utils/validation';

import { TextField } from './TextField';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Column, Row } from '../layout/Flex';
import { layout } from '../layout/styles';

interface ComposerProps {
  label: string;
  value: string;
  isBusy?: boolean;
  onChangeText(text: string): void;
  onSend(): void;
}

/** The text field and send button below a conversation. */
export function Composer({
  label,
  value,
  isBusy,
  onChangeText,
  onSend,
}: ComposerProps): ReactElement {
  const { colors } = useTheme();
  const isEmpty = value.trim() === '';
  return (
    <Row gap="sm" align="flex-end">
      <Column isFilling>
        <TextField
          label={label}
          isLabelHidden
          placeholder={`Write a ${label.toLowerCase()}`}
          multiline
          maxLength={MAX_LONG_TEXT_LENGTH}
          readOnly={isBusy}
          value={value}
          onChangeText={onChangeText}
          style={styles.input}
        />
      </Column>
      <Touchable
        aria-label="Send"
        aria-busy={isBusy}
        disabled={isEmpty || isBusy}
        onPress={onSend}
        style={[
          layout.center,
          styles.sendButton,
          { backgroundColor: colors.primary, borderColor: colors.primaryOutline },
          isEmpty && styles.disabled,
        ]}
      >
        {isBusy ? (
          <ActivityIndicator color={colors.onPrimary} />
        ) : (
          <Icon name="send" size={20} color="onPrimary" />
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 132, minHeight: 46 },
  sendButton: { borderRadius: radius.round, borderWidth: 1, height: 48, width: 48 },
  disabled: { opacity: 0.45 },
});
