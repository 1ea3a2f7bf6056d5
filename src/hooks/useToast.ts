import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useServices } from './useRuntime';

export interface Toaster {
  showSuccess(message: string): void;
  showError(message: string): void;
}

function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 6000 : 3000 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast(): Toaster {
  const { haptics } = useServices();
  return useMemo(
    () => ({
      showSuccess(message) {
        haptics.playFeedback('success');
        showToast('success', message);
      },
      showError: message => showToast('error', message),
    }),
    [haptics],
  );
}
