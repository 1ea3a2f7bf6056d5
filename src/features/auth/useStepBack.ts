import { useIsFocused, usePreventRemove } from '@react-navigation/native';

/** While `isLaterStep`, every way of going back calls `onBack` instead of closing the screen. */
export function useStepBack(isLaterStep: boolean, onBack: () => void): void {
  usePreventRemove(useIsFocused() && isLaterStep, onBack);
}
