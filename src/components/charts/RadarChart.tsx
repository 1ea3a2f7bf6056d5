import type { ReactElement } from 'react';

import { spacing } from '@/theme/tokens';

import { Chart } from './Chart';
import { layOutRadar, type RadarData } from './radarGeometry';
import { Text } from '../common/Text';

export interface RadarChartProps extends RadarData {
  /** The text equivalent. */
  description: string;
  /** Says what the solid and the dashed line show. */
  legend?: string;
}

/** For use inside a Card, whose padding the labels may enter. */
export function RadarChart({ description, legend, ...data }: RadarChartProps): ReactElement {
  return (
    <>
      <Chart
        description={description}
        layOut={width => layOutRadar(data, width)}
        style={{ marginHorizontal: -spacing.md }}
      />
      {legend ? (
        <Text variant="small" weight="regular" color="muted" align="center">
          {legend}
        </Text>
      ) : null}
    </>
  );
}
