import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Branding } from '@/api/types';
import { BrandThemeProvider, Logo } from '@/components';
import { useBranding } from '@/hooks/useBranding';
import { useLogoUri } from '@/hooks/useLogoUri';

/** The logo of any institution, not only of the current one. Show its name beside it. */
export function InstitutionLogo({
  branding,
  size,
}: {
  branding: Branding;
  size: number;
}): ReactElement {
  const logoUri = useLogoUri(branding.logoUrl);
  if (useBranding().code === branding.code) {
    return <Logo size={size} />;
  }
  return (
    <BrandThemeProvider colors={branding}>
      <View aria-hidden>
        <Logo size={size} imageUri={logoUri} />
      </View>
    </BrandThemeProvider>
  );
}
