import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { type Confirm, type Confirmation, ConfirmContext } from '@/hooks/useConfirm';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

import { Button } from '../common/Button';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { Column } from '../layout/Flex';

interface DialogProps extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<DialogProps | null>(null);
  const confirm = useCallback<Confirm>(
    confirmation =>
      new Promise(resolve =>
        setDialog({
          ...confirmation,
          onAnswer(isConfirmed) {
            setDialog(null);
            resolve(isConfirmed);
          },
        }),
      ),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialog && <ConfirmDialog {...dialog} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Modal
      aria-modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.scrim}>
        <Column
          role="alertdialog"
          aria-label={title}
          gap="xl"
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <Column gap="sm" align="center">
            <IconCircle
              icon={isDestructive ? 'alert-outline' : 'help'}
              tone={isDestructive ? 'danger' : 'brand'}
              size={48}
            />
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            <Text color="muted" align="center">
              {message}
            </Text>
          </Column>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
          </Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: { borderRadius: radius.sheet, maxWidth: 360, padding: spacing.xl, width: '100%' },
});
