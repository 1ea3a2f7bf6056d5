import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { IconCircle, ListCard, ListRow, Section } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

export function AttentionSection({
  dashboard,
}: {
  dashboard: Schemas['Dashboard'];
}): ReactElement | null {
  const navigation = useStackNavigation();
  const { lateSubmissionCount, failedDeliveryCount, drafts } = dashboard;
  if (lateSubmissionCount === 0 && failedDeliveryCount === 0 && drafts.length === 0) {
    return null;
  }
  return (
    <Section title="Needs attention">
      <ListCard>
        {drafts.map(({ idempotencyKey, assessmentTitle, savedAt }) => (
          <ListRow
            key={idempotencyKey}
            title={`Draft: ${assessmentTitle}`}
            subtitle={`Not sent yet · saved ${formatDate(savedAt)}`}
            leading={<IconCircle icon="clipboard-edit-outline" />}
            onPress={() => navigation.navigate('AssignmentDraft', { idempotencyKey })}
          />
        ))}
        {lateSubmissionCount > 0 && (
          <ListRow
            title={formatCount(lateSubmissionCount, 'late submission')}
            subtitle="Saved, and scored once you accept"
            leading={<IconCircle icon="clock-alert-outline" tone="warning" />}
            onPress={() => navigation.navigate('LateSubmissions')}
          />
        )}
        {failedDeliveryCount > 0 && (
          <ListRow
            title={formatCount(failedDeliveryCount, 'failed delivery', 'failed deliveries')}
            subtitle="See whose mail did not arrive"
            leading={<IconCircle icon="email-alert-outline" tone="danger" />}
            onPress={() => navigation.navigate('FailedDeliveries')}
          />
        )}
      </ListCard>
    </Section>
  );
}
