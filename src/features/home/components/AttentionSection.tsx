import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { IconCircle, ListCard, ListRow, Section } from '@/components';
import { describePurchase } from '@/components/money/labels';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

export function AttentionSection({
  dashboard,
  pendingOrders,
}: {
  dashboard: Schemas['Dashboard'];
  pendingOrders: Schemas['PaymentView'][];
}): ReactElement | null {
  const navigation = useStackNavigation();
  const { lateSubmissionCount, failedDeliveryCount, drafts } = dashboard;
  if (lateSubmissionCount + failedDeliveryCount + drafts.length + pendingOrders.length === 0) {
    return null;
  }
  return (
    <Section title="Needs attention">
      <ListCard>
        {drafts.map(({ idempotencyKey, assignmentId, assessmentTitle, savedAt }) => (
          <ListRow
            key={idempotencyKey}
            title={`Draft: ${assessmentTitle}`}
            subtitle={`${assignmentId ? 'Candidates to add' : 'Not sent yet'} · saved ${formatDate(savedAt)}`}
            leading={<IconCircle icon="clipboard-edit-outline" />}
            onPress={() =>
              assignmentId
                ? navigation.navigate('AddAssignmentCandidates', { assignmentId })
                : navigation.navigate('AssignmentDraft', { idempotencyKey })
            }
          />
        ))}
        {pendingOrders.map(order => (
          <ListRow
            key={order.id}
            title={`Order: ${describePurchase(order)}`}
            subtitle="Usable once your payment is confirmed"
            leading={<IconCircle icon="clock-outline" tone="warning" />}
            onPress={() => navigation.navigate('PaymentDetail', { paymentId: order.id })}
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
