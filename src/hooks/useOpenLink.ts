import {
  getActionFromState,
  getStateFromPath,
  LinkingContext,
  useNavigation,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';

import { useToast } from './useToast';

/** Returns a function that opens a deep link. Unlike `useLinkTo`, it tolerates an unknown path. */
export function useOpenLink(): (linkPath: string) => void {
  const navigation = useNavigation();
  const config = useContext(LinkingContext).options?.config;
  const toast = useToast();
  return useCallback(
    linkPath => {
      const state = getStateFromPath(linkPath, config);
      const action = state && getActionFromState(state, config);
      if (action) {
        navigation.dispatch(action);
      } else {
        // The link is for a role that this person no longer has.
        toast.showError('This is no longer available.');
      }
    },
    [config, navigation, toast],
  );
}
