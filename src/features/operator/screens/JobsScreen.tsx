import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  Badge,
  type BadgeProps,
  EmptyState,
  IconCircle,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
} from '@/components';
import { useJobStatuses } from '@/hooks/api/usePlatformHealth';
import { useCurrentTime } from '@/hooks/useCurrentTime';

const HEALTH_STYLES: Record<Schemas['JobHealth'], Required<BadgeProps>> = {
  healthy: { label: 'On time', tone: 'success', icon: 'check' },
  overdue: { label: 'Overdue', tone: 'warning', icon: 'clock-alert-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle-outline' },
};

export function JobsScreen(): ReactElement {
  const query = useJobStatuses();
  return (
    <Screen header={<ScreenHeader title="Scheduled jobs" />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={job => job.jobName}
        renderRow={job => <JobRow job={job} />}
        empty={
          <EmptyState
            icon="timer-alert-outline"
            tone="warning"
            title="No job has run yet"
            message="Start the worker and its scheduler. Until then no email or reminder is sent."
          />
        }
      />
    </Screen>
  );
}

function JobRow({ job }: { job: Schemas['JobStatus'] }): ReactElement {
  const { label, tone, icon } = HEALTH_STYLES[job.health];
  const age = formatDistanceStrict(job.finishedAt, useCurrentTime());
  const interval = formatDistanceStrict(0, job.intervalSeconds * 1000).replace(/^1 /, '');
  return (
    <ListRow
      title={formatJobName(job.jobName)}
      subtitle={`Ran ${age} ago\nEvery ${interval}`}
      leading={<IconCircle icon={icon} tone={tone} />}
      trailing={<Badge label={label} tone={tone} />}
    />
  );
}

/** "Deliver mail" for "deliver_mail". */
function formatJobName(jobName: string): string {
  return jobName.charAt(0).toUpperCase() + jobName.slice(1).replaceAll('_', ' ');
}
