import { useEffect } from 'react';

import { useApplyInstitutionCode } from '@/hooks/api/useCodes';
import { useIsOnline } from '@/hooks/useConnection';
import { useRuntime } from '@/hooks/useRuntime';

/** Keeps the remembered brand current, and loads the brand of an institution's own store build. */
export function BrandingRefresh(): null {
  const { config, preferencesStore } = useRuntime();
  const isOnline = useIsOnline();
  const { mutate: applyInstitutionCode } = useApplyInstitutionCode();

  useEffect(() => {
    const code = config.institutionCode ?? preferencesStore.getState().branding?.code;
    if (code && isOnline) {
      applyInstitutionCode(code);
    }
  }, [applyInstitutionCode, config.institutionCode, isOnline, preferencesStore]);

  return null;
}
