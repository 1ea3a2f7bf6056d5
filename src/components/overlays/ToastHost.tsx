import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { spacing } from '@/theme/tokens';

import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { layout } from '../layout/styles';

// Below the header, so that its buttons stay reachable.
const TOP_OFFSET = 64;

function ToastCard({
  message,
  isError,
}: {
  message?: string;
  isError?: boolean;
}): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <Card style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={isError ? 'danger' : 'success'}
      />
      <Text role="alert" variant="label" style={layout.shrink}>
        {message}
      </Text>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} isError />,
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '90%',
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
});
