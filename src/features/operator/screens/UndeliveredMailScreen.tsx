import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  Badge,
  Column,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  Text,
} from '@/components';
import { usePlatformFailedDeliveries, useRetryDelivery } from '@/hooks/api/usePlatformHealth';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

const KIND_LABELS: Record<Schemas['NotificationKind'], string> = {
  invite: 'Invitation',
  reminder: 'Reminder',
  result: 'Result',
  late_submission: 'Late submission',
  payment: 'Payment',
  payout: 'Payout',
  mentoring: 'Mentoring',
  support: 'Support',
  account: 'Account notice',
  email_confirmation: 'Email confirmation',
  password_reset: 'Password reset',
};

export function UndeliveredMailScreen(): ReactElement {
  const query = usePlatformFailedDeliveries();
  return (
    <Screen header={<ScreenHeader title="Failed deliveries" />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={delivery => delivery.id}
        getSectionTitle={delivery => formatDate(delivery.createdAt)}
        renderRow={delivery => <DeliveryRow delivery={delivery} />}
        empty={
          <EmptyState
            icon="email-check-outline"
            tone="success"
            title="No failed deliveries"
            message="An email that the mail server refuses appears here, with the reason."
          />
        }
      />
    </Screen>
  );
}

function DeliveryRow({ delivery }: { delivery: Schemas['FailedDelivery'] }): ReactElement {
  const retryDelivery = useRetryDelivery();
  const { id, kind, recipientEmail, institutionName, isRetrying, failureCount } = delivery;
  const tries = formatCount(failureCount, 'try', 'tries');
  return (
    <ListRow
      subtitle={recipientEmail}
      title={[KIND_LABELS[kind], institutionName].filter(Boolean).join(' · ')}
      accessory={
        <IconButton
          icon="refresh"
          label={`Send again to ${recipientEmail}`}
          color="brand"
          isDisabled={retryDelivery.isPending}
          onPress={() => retryDelivery.mutate(id)}
        />
      }
    >
      <Column gap="sm" align="flex-start">
        <Text variant="caption" selectable>
          {delivery.failureReason}
        </Text>
        {isRetrying ? (
          <Badge label={`Still trying after ${tries}`} tone="warning" />
        ) : (
          <Badge label={`Stopped after ${tries}`} tone="danger" />
        )}
      </Column>
    </ListRow>
  );
}
