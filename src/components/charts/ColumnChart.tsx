import type { ReactElement } from 'react';

import { Chart } from './Chart';
import { type ColumnChartData, layOutColumns } from './columnGeometry';

export interface ColumnChartProps extends ColumnChartData {
  /** The text equivalent. */
  description: string;
}

export function ColumnChart({ description, ...data }: ColumnChartProps): ReactElement {
  return <Chart description={description} layOut={width => layOutColumns(data, width)} />;
}
