import { type ReactElement, type ReactNode, useState } from 'react';

import type { Schemas } from '@/api/types';
import {
  Banner,
  Button,
  IconCircle,
  ListCard,
  ListRow,
  QueryBody,
  Screen,
  ScreenHeader,
  Section,
  SelectionMark,
} from '@/components';
import { PAYMENT_METHODS } from '@/components/money/labels';
import type { Query } from '@/hooks/api/useApiQuery';
import { useCreatePayment } from '@/hooks/api/usePayments';
import { useInstitution } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatMoney } from '@/utils/money';

interface CheckoutFormProps<Checkout> {
  query: Query<Checkout>;
  /** Null while the amount on screen is not the price of what the user has entered. */
  product: Omit<Schemas['PaymentCreate'], 'method'> | null;
  /** Describes what is bought. */
  children(checkout: Checkout): ReactNode;
}

export function CheckoutForm<
  Checkout extends Pick<Schemas['AttemptCheckout'], 'amount' | 'options'>,
>({ query, product, children }: CheckoutFormProps<Checkout>): ReactElement {
  const navigation = useStackNavigation();
  const { currency, status } = useInstitution();
  const createPayment = useCreatePayment();
  const [chosenMethod, setChosenMethod] = useState<Schemas['PaymentMethod']>();
  const method = chosenMethod ?? query.data?.options[0]?.method;

  function submitPayment(): void {
    if (product && method) {
      createPayment.mutate(
        { ...product, method },
        { onSuccess: ({ id }) => navigation.replace('PaymentProgress', { paymentId: id }) },
      );
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Checkout" backKind="close" />}
      footer={
        query.data && (
          <Button
            label={product ? `Pay ${formatMoney(query.data.amount, currency)}` : 'Pay'}
            icon="lock-outline"
            isBusy={createPayment.isPending}
            isDisabled={!product || !method || status !== 'active'}
            onPress={submitPayment}
          />
        )
      }
    >
      <QueryBody query={query}>
        {checkout => (
          <>
            {status !== 'active' && (
              <Banner
                tone="warning"
                message={
                  status === 'pending'
                    ? 'You can pay once your institution is approved.'
                    : 'Payments are paused while this institution is suspended.'
                }
              />
            )}
            {children(checkout)}
            {checkout.options.length === 0 ? (
              <Banner tone="warning" message={`No way to pay in ${currency.code} is set up yet.`} />
            ) : (
              <Section title="Pay with">
                <ListCard>
                  {checkout.options.map(option => (
                    <ListRow
                      key={option.method}
                      title={PAYMENT_METHODS[option.method].label}
                      leading={<IconCircle icon={PAYMENT_METHODS[option.method].icon} size={36} />}
                      trailing={<SelectionMark isChecked={option.method === method} />}
                      selection={{ role: 'radio', isChecked: option.method === method }}
                      onPress={() => setChosenMethod(option.method)}
                    />
                  ))}
                </ListCard>
              </Section>
            )}
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
