import type { ReactElement } from 'react';

import { Badge } from '@/components';
import { useIsSocketConnected } from '@/hooks/useConnection';
import { useCurrentTime } from '@/hooks/useCurrentTime';

const TICK_INTERVAL_MS = 5_000;

/** "Live" while the socket delivers changes, and otherwise the age of the figures. */
export function FreshnessBadge({ updatedAt }: { updatedAt: number }): ReactElement {
  const isSocketConnected = useIsSocketConnected();
  const ageSeconds = Math.max(Math.round((useCurrentTime(TICK_INTERVAL_MS) - updatedAt) / 1000), 0);
  if (isSocketConnected) {
    return <Badge label="Live" tone="success" icon="record" />;
  }
  const age = ageSeconds < 60 ? `${ageSeconds} s` : `${Math.floor(ageSeconds / 60)} min`;
  return <Badge label={`${age} ago`} tone="warning" icon="history" />;
}
