import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { IconCircle, ListCard, ListRow } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Tone } from '@/theme/createTheme';
import { formatCount } from '@/utils/text';

interface HealthListProps {
  failedDeliveryCount: number;
  jobs: Schemas['JobStatus'][];
}

export function HealthList({ failedDeliveryCount, jobs }: HealthListProps): ReactElement {
  const navigation = useStackNavigation();
  const hasFailedDeliveries = failedDeliveryCount > 0;
  const jobSummary = summarizeJobs(jobs);
  return (
    <ListCard>
      <ListRow
        title="Email delivery"
        subtitle={
          hasFailedDeliveries
            ? `${formatCount(failedDeliveryCount, 'email')} not delivered`
            : 'No failures'
        }
        leading={
          hasFailedDeliveries ? (
            <IconCircle icon="email-alert-outline" tone="danger" />
          ) : (
            <IconCircle icon="email-check-outline" tone="success" />
          )
        }
        onPress={() => navigation.navigate('UndeliveredMail')}
      />
      <ListRow
        title="Scheduled jobs"
        subtitle={jobSummary.text}
        leading={<IconCircle icon="timer-cog-outline" tone={jobSummary.tone} />}
        onPress={() => navigation.navigate('Jobs')}
      />
    </ListCard>
  );
}

function summarizeJobs(jobs: Schemas['JobStatus'][]): { text: string; tone: Tone } {
  const unhealthyCount = jobs.filter(job => ['failed', 'overdue'].includes(job.health)).length;
  if (unhealthyCount > 0) {
    return { text: `${unhealthyCount} of ${jobs.length} failed or overdue`, tone: 'danger' };
  }
  const neverRunCount = jobs.filter(job => job.health === 'never_run').length;
  return neverRunCount > 0
    ? { text: `${neverRunCount} of ${jobs.length} not run yet`, tone: 'warning' }
    : { text: `${formatCount(jobs.length, 'job')} on time`, tone: 'success' };
}
