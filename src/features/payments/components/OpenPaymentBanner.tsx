import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';

interface OpenPaymentBannerProps {
  paymentId: string | null;
  message: string;
}

export function OpenPaymentBanner({
  paymentId,
  message,
}: OpenPaymentBannerProps): ReactElement | null {
  const navigation = useStackNavigation();
  if (!paymentId) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="clock-outline"
      message={message}
      action={{
        label: 'See status',
        onPress: () => navigation.replace('PaymentProgress', { paymentId }),
      }}
    />
  );
}
