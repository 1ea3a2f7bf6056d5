import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Button, EqualRow } from '@/components';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useBranding } from '@/hooks/useBranding';
import { useServices } from '@/hooks/useRuntime';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { buildReceiptHtml } from '../receiptHtml';

export function ReceiptActions({ payment }: { payment: Schemas['PaymentView'] }): ReactElement {
  const navigation = useStackNavigation();
  const { sharing } = useServices();
  const { primaryColor } = useBranding();
  const shareReceipt = useApiMutation(
    () =>
      sharing.sharePdf({
        baseName: `Receipt ${payment.reference}`,
        html: buildReceiptHtml(payment, primaryColor),
      }),
    { isReadOnly: true },
  );
  return (
    <EqualRow>
      <Button
        label="Share receipt"
        variant="secondary"
        isBusy={shareReceipt.isPending}
        onPress={shareReceipt.mutate}
      />
      <Button label="Done" onPress={navigation.goBack} />
    </EqualRow>
  );
}
