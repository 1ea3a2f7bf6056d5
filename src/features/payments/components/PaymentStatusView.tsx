import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Banner, QueryBody, Screen, ScreenHeader } from '@/components';
import { PaymentDetails } from '@/components/money/PaymentDetails';
import type { Query } from '@/hooks/api/useApiQuery';
import { useIdentity } from '@/hooks/useSession';

import { PayerActions } from './PayerActions';
import { PaymentInstructions } from './PaymentInstructions';
import { ReceiptActions } from './ReceiptActions';
import { StageHeading } from './StageHeading';
import { type BillingProgress, getPaymentStage } from '../paymentStage';

type Payment = Schemas['PaymentDetail'];

interface PaymentStatusViewProps {
  query: Query<Payment>;
  billingProgress: BillingProgress;
  backKind: 'back' | 'close';
}

export function PaymentStatusView({
  query,
  billingProgress,
  backKind,
}: PaymentStatusViewProps): ReactElement {
  const { role } = useIdentity();

  function isOwnPayment(payment: Payment): boolean {
    return role === 'candidate' || payment.purpose !== 'attempt';
  }

  function renderFooter(payment: Payment): ReactElement | null {
    if (payment.paidAt) {
      return <ReceiptActions payment={payment} />;
    }
    const stage = getPaymentStage(payment, billingProgress);
    const canAct = isOwnPayment(payment) && stage !== 'processing' && stage !== 'closed';
    return canAct ? <PayerActions payment={payment} /> : null;
  }

  function renderContent(payment: Payment): ReactElement {
    const stage = getPaymentStage(payment, billingProgress);
    if (stage === 'pending' && !isOwnPayment(payment)) {
      return (
        <>
          <Banner
            tone="warning"
            icon="clock-outline"
            message="This candidate’s money is not confirmed yet."
          />
          <PaymentDetails payment={payment} />
        </>
      );
    }
    return (
      <>
        <StageHeading stage={stage} />
        {stage === 'pending' ? (
          <PaymentInstructions payment={payment} />
        ) : (
          <PaymentDetails payment={payment} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Payment" backKind={backKind} />}
      footer={query.data && renderFooter(query.data)}
    >
      <QueryBody query={query}>{renderContent}</QueryBody>
    </Screen>
  );
}
