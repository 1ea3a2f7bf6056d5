import type { ConditionName } from '@dev/preview/conditions';

export interface Variant {
  suffix: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  conditions: ConditionName[];
}

export const SMALL_VIEWPORT = { width: 320, height: 693 };

export const DEFAULT_VARIANT: Variant = {
  suffix: 'light',
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  conditions: [],
};

/** These keep a screen's own state, such as typed text or an open sheet. */
export const APPEARANCE_VARIANTS: Variant[] = [
  { ...DEFAULT_VARIANT, suffix: 'dark', colorScheme: 'dark' },
  {
    suffix: 'dark-brand',
    viewport: SMALL_VIEWPORT,
    colorScheme: 'dark',
    conditions: ['darkBrand'],
  },
  {
    suffix: 'long-names',
    viewport: SMALL_VIEWPORT,
    colorScheme: 'light',
    conditions: ['yellowBrand', 'longNames'],
  },
  { ...DEFAULT_VARIANT, suffix: 'large-text', conditions: ['largeText'] },
];

/**
 * These remount a screen's content. `empty` is first because a condition reaches only mounted
 * queries, and `offline` is last because reconnecting refetches them.
 */
export const DATA_CONDITIONS: ConditionName[] = ['empty', 'loading', 'error', 'offline'];

/** For a list that the server never returns empty. */
export const NON_EMPTY_CONDITIONS = DATA_CONDITIONS.filter(condition => condition !== 'empty');
