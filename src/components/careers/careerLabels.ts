import type { Schemas } from '@/api/types';
import type { Tone } from '@/theme/createTheme';
import { formatList } from '@/utils/text';

import type { BadgeProps } from '../common/Badge';
import type { IconName } from '../common/Icon';

type Interest = Schemas['Interest'];

interface InterestStyle {
  name: string;
  /** Completes "You like …". */
  activity: string;
  icon: IconName;
  tone: Tone;
}

export const INTERESTS: Record<Interest, InterestStyle> = {
  realistic: {
    name: 'Realistic',
    activity: 'hands-on work',
    icon: 'hammer-wrench',
    tone: 'warning',
  },
  investigative: {
    name: 'Investigative',
    activity: 'finding out how things work',
    icon: 'flask-outline',
    tone: 'brand',
  },
  artistic: {
    name: 'Artistic',
    activity: 'creating something new',
    icon: 'palette-outline',
    tone: 'accent',
  },
  social: {
    name: 'Social',
    activity: 'helping people',
    icon: 'hand-heart-outline',
    tone: 'success',
  },
  enterprising: {
    name: 'Enterprising',
    activity: 'taking the lead',
    icon: 'bullhorn-outline',
    tone: 'warning',
  },
  conventional: {
    name: 'Conventional',
    activity: 'keeping things in order',
    icon: 'clipboard-list-outline',
    tone: 'brand',
  },
};

export const EDUCATION_LABELS: Record<Schemas['EducationLevel'], string> = {
  secondary: 'Secondary school',
  vocational: 'Vocational training',
  bachelor: 'Bachelor’s degree',
  advanced: 'Advanced degree',
};

export const FLAT_PROFILE_EXPLANATION =
  'All six interests scored almost the same, so no career fits better than another. That is common before trying many activities. Try some new ones, then take the assessment again.';

const FIT_BADGES: Record<Schemas['FitLevel'], BadgeProps> = {
  best: { label: 'Best fit', tone: 'success' },
  great: { label: 'Great fit', tone: 'brand' },
  good: { label: 'Good fit', tone: 'muted' },
};

export function getFitBadge({ fitLevel }: Schemas['CareerSummary']): BadgeProps | null {
  return fitLevel && FIT_BADGES[fitLevel];
}

export function describeActivities(interests: readonly Interest[]): string {
  return formatList(interests.map(interest => INTERESTS[interest].activity));
}

export function describeMatchReason({ sharedInterests }: Schemas['CareerSummary']): string {
  const names = sharedInterests.map(interest => INTERESTS[interest].name);
  return names.length > 0 ? `Matches ${formatList(names)}` : 'A similar pattern of interests';
}

export function describeMatch({ educationLevel, isTied }: Schemas['CareerMatch']): string {
  return EDUCATION_LABELS[educationLevel] + (isTied ? ' · tied' : '');
}

export function listCredits(occupations: readonly Schemas['OccupationSummary'][]): string[] {
  return [...new Set(occupations.flatMap(({ credit }) => credit ?? []))];
}
