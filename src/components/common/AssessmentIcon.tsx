import type { ReactElement } from 'react';

import type { Tone } from '@/theme/createTheme';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface CategoryStyle {
  icon: IconName;
  tone: Tone;
}

const CATEGORY_STYLES = new Map<string, CategoryStyle>([
  ['interests', { icon: 'compass-outline', tone: 'brand' }],
  ['personality', { icon: 'head-lightbulb-outline', tone: 'accent' }],
  ['values', { icon: 'scale-balance', tone: 'warning' }],
  ['readiness', { icon: 'briefcase-check-outline', tone: 'success' }],
  ['aptitude', { icon: 'calculator-variant-outline', tone: 'brand' }],
]);

export function getCategoryStyle(category: string): CategoryStyle {
  return (
    CATEGORY_STYLES.get(category.toLowerCase()) ?? { icon: 'clipboard-text-outline', tone: 'brand' }
  );
}

export function AssessmentIcon({
  category,
  size,
}: {
  category: string;
  size?: number;
}): ReactElement {
  return <IconCircle {...getCategoryStyle(category)} size={size} />;
}
