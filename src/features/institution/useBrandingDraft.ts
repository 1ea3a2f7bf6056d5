import { useState } from 'react';

import type { Branding } from '@/api/types';
import { useLogoUri } from '@/hooks/useLogoUri';
import type { BrandColors } from '@/theme/createTheme';
import type { UploadFile } from '@/types/files';

import { parseHexColor } from './hexColors';

export interface BrandingDraft {
  /** The last valid colors, so that the preview holds still while a color is half typed. */
  colors: BrandColors;
  colorTexts: BrandColors;
  /** Undefined keeps the saved logo, and null removes it. */
  logo: UploadFile | null | undefined;
  logoUri: string | null;
  isDirty: boolean;
  isValid: boolean;
  setColorText(name: keyof BrandColors, text: string): void;
  selectColors(colors: BrandColors): void;
  setLogo(file: UploadFile | null): void;
}

export function useBrandingDraft({
  primaryColor,
  secondaryColor,
  logoUrl,
}: Branding): BrandingDraft {
  const savedLogoUri = useLogoUri(logoUrl);
  const [colors, setColors] = useState({ primaryColor, secondaryColor });
  const [colorTexts, setColorTexts] = useState(colors);
  const [logo, setLogo] = useState<BrandingDraft['logo']>();
  const logoUri = logo === undefined ? savedLogoUri : (logo?.uri ?? null);

  return {
    colors,
    colorTexts,
    logo,
    logoUri,
    isDirty:
      logoUri !== savedLogoUri ||
      colorTexts.primaryColor !== primaryColor ||
      colorTexts.secondaryColor !== secondaryColor,
    isValid: Object.values(colorTexts).every(text => parseHexColor(text) !== null),
    setLogo,
    setColorText(name, text) {
      setColorTexts(previous => ({ ...previous, [name]: text }));
      setColors(previous => ({ ...previous, [name]: parseHexColor(text) ?? previous[name] }));
    },
    selectColors(selectedColors) {
      setColorTexts(selectedColors);
      setColors(selectedColors);
    },
  };
}
