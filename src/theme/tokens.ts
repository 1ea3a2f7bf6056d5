export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 10, card: 14, sheet: 20, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const MAX_FONT_SCALE = 2;
/** Headers and footers do not scroll, so their text grows less and leaves room for the content. */
export const MAX_FIXED_BAR_FONT_SCALE = 1.3;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  title: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  subtitle: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

export const palettes = {
  light: {
    background: '#F8FAFC',
    surface: '#FFFFFF',
    border: '#E2E8F0',
    fieldBorder: '#CBD5E1',
    track: '#EDF1F6',
    scrim: '#0F172A99',
    text: '#1E293B',
    muted: '#5B6B82',
    success: '#047857',
    warning: '#92400E',
    warningFill: '#F59E0B',
    danger: '#B91C1C',
    accent: '#6D28D9',
  },
  dark: {
    background: '#0F172A',
    surface: '#1E293B',
    border: '#334155',
    fieldBorder: '#475569',
    track: '#334155',
    scrim: '#000000B3',
    text: '#F1F5F9',
    muted: '#94A3B8',
    success: '#34D399',
    warning: '#FBBF24',
    warningFill: '#FBBF24',
    danger: '#F87171',
    accent: '#A78BFA',
  },
};

export const PLATFORM_COLORS = { primaryColor: '#047857', secondaryColor: '#0F766E' };
