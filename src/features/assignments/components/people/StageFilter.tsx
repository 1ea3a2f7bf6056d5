import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { FilterChips } from '@/components';
import { formatNumber } from '@/utils/text';

import { STAGE_LABELS } from '../../labels';

type Stage = Schemas['ProgressStage'];

const MAIN_STAGES: Stage[] = ['invited', 'started', 'completed'];
const OCCASIONAL_STAGES: Stage[] = ['expired', 'cancelled'];

interface StageFilterProps {
  counts: Schemas['ProgressCounts'];
  value: Stage | undefined;
  onChange(value: Stage | undefined): void;
}

export function StageFilter({ counts, value, onChange }: StageFilterProps): ReactElement {
  const stages = [
    ...MAIN_STAGES,
    ...OCCASIONAL_STAGES.filter(stage => counts[stage] > 0 || stage === value),
  ];
  const options = stages.map(stage => ({
    value: stage,
    label: `${STAGE_LABELS[stage]} ${formatNumber(counts[stage])}`,
  }));
  return (
    <FilterChips
      options={[{ value: undefined, label: 'All' }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
