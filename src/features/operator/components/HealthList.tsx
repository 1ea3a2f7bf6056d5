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
  if (jobs.length === 0) {
    return { text: 'None has run yet', tone: 'warning' };
  }
  const unhealthyCount = jobs.filter(job => job.health !== 'healthy').length;
  return unhealthyCount > 0
    ? { text: `${unhealthyCount} of ${jobs.length} failed or overdue`, tone: 'danger' }
    : { text: `${formatCount(jobs.length, 'job')} on time`, tone: 'success' };
}
