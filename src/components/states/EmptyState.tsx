import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/createTheme';
import { spacing } from '@/theme/tokens';

import { type Action, Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { Column } from '../layout/Flex';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={92} />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {(action || secondaryAction) && (
        <Column gap="sm" style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </Column>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxl * 1.5 },
  text: { maxWidth: 300, width: '100%' },
  actions: { minWidth: 232 },
});
