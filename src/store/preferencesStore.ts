import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import type { Branding } from '@/api/types';
import type { ColorScheme } from '@/theme/createTheme';

/** Settings of the phone. They hold nothing personal, and outlive a sign-out. */
export interface Preferences {
  /** The brand of the sign-in screen: the last institution used on this phone. */
  branding: Branding | null;
  colorScheme: ColorScheme | 'system';
}

export type PreferencesStore = Mutate<StoreApi<Preferences>, [['zustand/persist', unknown]]>;

export function createPreferencesStore(storage: StateStorage): PreferencesStore {
  return createStore<Preferences>()(
    persist((): Preferences => ({ branding: null, colorScheme: 'system' }), {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
