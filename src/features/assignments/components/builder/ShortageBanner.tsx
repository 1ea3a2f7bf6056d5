import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components';
import { useIdentity } from '@/hooks/useSession';
import { formatCount } from '@/utils/text';

import type { PurchaseParams } from '../../usePurchasePrompt';

interface ShortageBannerProps {
  subscriptionId: string;
  preview: Schemas['AssignmentPreview'];
  onPurchase(params: PurchaseParams): void;
}

export function ShortageBanner({
  subscriptionId,
  preview,
  onPurchase,
}: ShortageBannerProps): ReactElement | null {
  const { role } = useIdentity();
  const message = describeShortage(preview);
  if (!message) {
    return null;
  }
  if (role !== 'admin') {
    return <Banner tone="warning" message={`${message} Ask an administrator to buy more.`} />;
  }
  const missingSeatCount = preview.missingSeatCount || undefined;
  return (
    <Banner
      tone="warning"
      message={message}
      action={{
        label: preview.isSubscriptionExpired ? 'Renew now' : 'Buy seats',
        onPress: () => onPurchase({ subscriptionId, missingSeatCount }),
      }}
    />
  );
}

function describeShortage(preview: Schemas['AssignmentPreview']): string | null {
  if (preview.isSubscriptionExpired) {
    return 'The subscription to this assessment is not active.';
  }
  if (preview.missingSeatCount > 0) {
    return `You need ${formatCount(preview.missingSeatCount, 'more seat')}.`;
  }
  return preview.needsSeats && preview.seatsRemaining === 0
    ? 'There are no seats left, so nobody could join.'
    : null;
}
