import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './useConfirm';

/**
 * Asks before a screen with unsaved input closes.
 *
 * Returns the function that leaves without asking, for after a save. It goes back by default.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = navigation.goBack) => {
    isSaved.current = true;
    navigate();
  };
}
