import {
  BLACK,
  blendColors,
  isDistinct,
  isReadable,
  isReadableOnSurface,
  lightenColor,
  shiftColor,
  WHITE,
} from './colors';
import { palettes } from './tokens';

export type ColorScheme = keyof typeof palettes;

export interface BrandColors {
  primaryColor: string;
  secondaryColor: string;
}

/** A meaning, drawn as text or an icon, optionally on its own tint. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'accent' | 'muted';

/** A color that text may have. `onPrimary` is for the primary fill and the gradient. */
export type TextColor = Tone | 'text' | 'onPrimary';

type Palette = typeof palettes.light;

export interface ThemeColors extends Palette {
  /** The institution's exact color, for fills. */
  primary: string;
  /** Keeps a primary fill visible when it is close to the surface color. */
  primaryOutline: string;
  onPrimary: string;
  /** The institution's color, adjusted to be readable as text. */
  brand: string;
}

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  gradient: [string, string];
}

const GRADIENT_SAMPLE_RATIOS = [0.25, 0.5, 0.75, 1];

export function createTheme(branding: BrandColors, colorScheme: ColorScheme): Theme {
  const palette = palettes[colorScheme];
  const { primaryColor: primary, secondaryColor: secondary } = branding;

  function isReadableAsText(color: string): boolean {
    return [palette.surface, palette.background].every(surface =>
      isReadableOnSurface(color, surface),
    );
  }

  function makeReadable(color: string): string {
    return colorScheme === 'light'
      ? shiftColor(color, BLACK, isReadableAsText)
      : lightenColor(color, isReadableAsText);
  }

  const brand = makeReadable(primary);
  const onPrimary = [WHITE, palettes.light.text].find(color => isReadable(color, primary)) ?? BLACK;
  const gradientEnd = shiftColor(secondary, primary, candidate =>
    GRADIENT_SAMPLE_RATIOS.every(ratio =>
      isReadable(onPrimary, blendColors(primary, candidate, ratio)),
    ),
  );

  return {
    colorScheme,
    gradient: [primary, gradientEnd],
    colors: {
      ...palette,
      muted: makeReadable(palette.muted),
      danger: makeReadable(palette.danger),
      accent: makeReadable(palette.accent),
      primary,
      primaryOutline: isDistinct(primary, palette.surface) ? primary : brand,
      onPrimary,
      brand,
    },
  };
}
