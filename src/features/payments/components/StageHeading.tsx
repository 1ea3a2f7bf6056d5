import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Column, IconCircle, type IconName, Text, TintedCircle } from '@/components';
import { useTheme } from '@/hooks/useTheme';
import type { Tone } from '@/theme/createTheme';
import { spacing } from '@/theme/tokens';

import type { PaymentStage } from '../paymentStage';

const ICON_SIZE = 72;

const HEADINGS: Record<
  PaymentStage,
  { icon?: IconName; tone: Tone; title: string; message: string }
> = {
  processing: {
    tone: 'brand',
    title: 'Processing your payment',
    message: 'This takes a few seconds.',
  },
  hanging: {
    icon: 'timer-sand',
    tone: 'warning',
    title: 'Taking longer than usual',
    message: 'Check the payment now, or come back later. You will not be charged twice.',
  },
  pending: {
    icon: 'clock-outline',
    tone: 'warning',
    title: 'Waiting for your payment',
    message: 'This screen updates when the money is confirmed. You can leave: we also email you.',
  },
  succeeded: {
    icon: 'check',
    tone: 'success',
    title: 'Payment received',
    message: 'The receipt stays under Payments in the menu.',
  },
  failed: {
    icon: 'close',
    tone: 'danger',
    title: 'Payment not completed',
    message: 'It was declined or cancelled, and nothing was charged.',
  },
  refunded: {
    icon: 'cash-refund',
    tone: 'accent',
    title: 'Payment refunded',
    message: 'The whole amount goes back to the payer.',
  },
  closed: {
    icon: 'calendar-remove-outline',
    tone: 'muted',
    title: 'No longer payable',
    message: 'The assessment was closed or cancelled. Money that still arrives is returned.',
  },
};

export function StageHeading({ stage }: { stage: PaymentStage }): ReactElement {
  const { icon, tone, title, message } = HEADINGS[stage];
  const { colors } = useTheme();
  return (
    <Column aria-live="polite" gap="sm" align="center" style={{ padding: spacing.sm }}>
      {icon ? (
        <IconCircle icon={icon} tone={tone} size={ICON_SIZE} />
      ) : (
        <TintedCircle tone={tone} size={ICON_SIZE}>
          <ActivityIndicator size="large" color={colors[tone]} />
        </TintedCircle>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </Column>
  );
}
