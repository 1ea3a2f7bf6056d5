import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { FilterChips } from '@/components';
import { formatNumber } from '@/utils/text';

import { CANDIDATE_STATUS_BADGES } from '../candidateStatuses';

interface StatusFilterProps {
  counts: Schemas['CandidateCounts'];
  value: Schemas['CandidateStatus'] | undefined;
  onChange(status: Schemas['CandidateStatus'] | undefined): void;
}

export function StatusFilter({ counts, value, onChange }: StatusFilterProps): ReactElement {
  const options = [
    { value: undefined, label: `All ${formatNumber(counts.totalCount)}` },
    ...counts.statuses.map(({ status, count }) => ({
      value: status,
      label: `${CANDIDATE_STATUS_BADGES[status].label} ${formatNumber(count)}`,
    })),
  ];
  return <FilterChips options={options} value={value} onChange={onChange} />;
}
