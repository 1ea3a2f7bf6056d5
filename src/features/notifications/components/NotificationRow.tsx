import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  Badge,
  Column,
  IconCircle,
  type IconName,
  layout,
  Row,
  Text,
  Touchable,
} from '@/components';
import type { Tone } from '@/theme/createTheme';
import { spacing } from '@/theme/tokens';
import { formatTime } from '@/utils/dates';

const KIND_STYLES: Record<Schemas['NotificationKind'], { icon: IconName; tone: Tone }> = {
  invite: { icon: 'email-open-outline', tone: 'brand' },
  reminder: { icon: 'bell-ring-outline', tone: 'warning' },
  result: { icon: 'chart-box-outline', tone: 'success' },
  late_submission: { icon: 'clock-alert-outline', tone: 'warning' },
  payment: { icon: 'receipt-text-outline', tone: 'success' },
  payout: { icon: 'bank-transfer-out', tone: 'accent' },
  mentoring: { icon: 'account-heart-outline', tone: 'accent' },
  support: { icon: 'lifebuoy', tone: 'brand' },
  account: { icon: 'shield-account-outline', tone: 'brand' },
  email_confirmation: { icon: 'email-check-outline', tone: 'muted' },
  password_reset: { icon: 'lock-reset', tone: 'muted' },
};

interface NotificationRowProps {
  notification: Schemas['NotificationEntry'];
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const isUnread = notification.readAt === null;
  return (
    <Touchable onPress={onPress}>
      <Row align="flex-start" style={{ padding: spacing.md }}>
        <IconCircle {...KIND_STYLES[notification.kind]} />
        <Column gap="xs" isFilling>
          <Row gap="sm" align="flex-start">
            <Text variant="subtitle" weight={isUnread ? 'bold' : 'medium'} style={layout.fill}>
              {notification.title}
            </Text>
            {isUnread && <Badge label="New" tone="brand" />}
          </Row>
          <Text variant="caption" color="muted">
            {notification.body}
          </Text>
          <Text variant="small" color="muted">
            {formatTime(notification.createdAt)}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}
