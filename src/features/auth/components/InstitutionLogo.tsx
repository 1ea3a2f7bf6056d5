import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Branding } from '@/api/types';
import { BrandThemeProvider, Logo } from '@/components';
import { useBranding } from '@/hooks/useBranding';
import { useRuntime } from '@/hooks/useRuntime';

/** The logo of any institution, not only of the current one. Show its name beside it. */
export function InstitutionLogo({
  branding,
  size,
}: {
  branding: Branding;
  size: number;
}): ReactElement {
  const { apiUrl } = useRuntime().config;
  if (useBranding().code === branding.code) {
    return <Logo size={size} />;
  }
  return (
    <BrandThemeProvider colors={branding}>
      <View aria-hidden>
        <Logo size={size} imageUri={branding.logoUrl && apiUrl + branding.logoUrl} />
      </View>
    </BrandThemeProvider>
  );
}
