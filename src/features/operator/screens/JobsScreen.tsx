import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  Badge,
  type BadgeProps,
  Banner,
  IconCircle,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryBody,
  Screen,
  ScreenHeader,
} from '@/components';
import { useJobStatuses } from '@/hooks/api/usePlatformHealth';
import { useCurrentTime } from '@/hooks/useCurrentTime';

const HEALTH_STYLES: Record<Schemas['JobHealth'], Required<BadgeProps>> = {
  healthy: { label: 'On time', tone: 'success', icon: 'check' },
  overdue: { label: 'Overdue', tone: 'warning', icon: 'clock-alert-outline' },
  never_run: { label: 'Not run yet', tone: 'warning', icon: 'timer-sand' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle-outline' },
};

export function JobsScreen(): ReactElement {
  const query = useJobStatuses();
  return (
    <Screen header={<ScreenHeader title="Scheduled jobs" />}>
      <QueryBody query={query} skeleton={<ListSkeleton />}>
        {jobs => (
          <>
            {jobs.some(job => job.health === 'never_run' || job.health === 'overdue') && (
              <Banner
                tone="warning"
                message="A job first runs one interval after the scheduler starts. If it takes longer, check the worker and its scheduler."
              />
            )}
            <ListCard>
              {jobs.map(job => (
                <JobRow key={job.jobName} job={job} />
              ))}
            </ListCard>
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

function JobRow({ job }: { job: Schemas['JobStatus'] }): ReactElement {
  const { label, tone, icon } = HEALTH_STYLES[job.health];
  const currentTime = useCurrentTime();
  const lastRun = job.finishedAt
    ? `Ran ${formatDistanceStrict(job.finishedAt, currentTime)} ago\n`
    : '';
  const interval = formatDistanceStrict(0, job.intervalSeconds * 1000).replace(/^1 /, '');
  return (
    <ListRow
      title={formatJobName(job.jobName)}
      subtitle={`${lastRun}Every ${interval}`}
      leading={<IconCircle icon={icon} tone={tone} />}
      trailing={<Badge label={label} tone={tone} />}
    />
  );
}

/** "Deliver mail" for "deliver_mail". */
function formatJobName(jobName: string): string {
  return jobName.charAt(0).toUpperCase() + jobName.slice(1).replaceAll('_', ' ');
}
