import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';

import { INTERESTS } from './careerLabels';
import { IconCircle } from '../common/IconCircle';

interface OccupationIconProps {
  occupation: Schemas['OccupationSummary'];
  size?: number;
}

export function OccupationIcon({ occupation, size }: OccupationIconProps): ReactElement {
  const topInterest = occupation.topInterests.at(0);
  const style = topInterest && INTERESTS[topInterest];
  return <IconCircle icon={style?.icon ?? 'briefcase-outline'} tone={style?.tone} size={size} />;
}
