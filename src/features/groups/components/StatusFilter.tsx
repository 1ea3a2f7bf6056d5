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
  // The server omits a status without matches, but the active filter must stay visible.
  const isValueOmitted = value && !counts.statuses.some(({ status }) => status === value);
  const statuses = isValueOmitted
    ? [{ status: value, count: 0 }, ...counts.statuses]
    : counts.statuses;
  const options = [
    { value: undefined, label: `All ${formatNumber(counts.totalCount)}` },
    ...statuses.map(({ status, count }) => ({
      value: status,
      label: `${CANDIDATE_STATUS_BADGES[status].label} ${formatNumber(count)}`,
    })),
  ];
  return <FilterChips options={options} value={value} onChange={onChange} />;
}
