import { useContext } from 'react';
import { useStore } from 'zustand';

import type { Branding } from '@/api/types';
import { PLATFORM_COLORS } from '@/theme/tokens';

import { useRuntime } from './useRuntime';
import { SessionContext } from './useSession';

export const PLATFORM_BRANDING: Branding = {
  name: 'Pathloom',
  code: '',
  logoUrl: null,
  ...PLATFORM_COLORS,
};

/** The brand of the signed-in member; while signed out, the one that this phone remembers. */
export function useBranding(): Branding {
  const signedInState = useContext(SessionContext);
  const rememberedBranding = useStore(useRuntime().preferencesStore, state => state.branding);
  const branding = signedInState ? signedInState.identity.institution : rememberedBranding;
  return branding ?? PLATFORM_BRANDING;
}
