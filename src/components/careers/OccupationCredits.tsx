import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';

import { listCredits } from './careerLabels';
import { Text } from '../common/Text';

/** The attribution that imported occupations require. Every screen that shows one includes it. */
export function OccupationCredits({
  occupations = [],
}: {
  occupations: readonly Schemas['OccupationSummary'][] | undefined;
}): ReactElement {
  return (
    <>
      {listCredits(occupations).map(credit => (
        <Text key={credit} variant="small" weight="regular" color="muted">
          {credit}
        </Text>
      ))}
    </>
  );
}
