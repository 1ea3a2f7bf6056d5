import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsSocketConnected(): boolean {
  return useStore(useRuntime().sessionStore, state => state.isSocketConnected);
}
