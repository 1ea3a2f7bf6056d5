import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import type { Schemas } from '@/api/types';
import { Button, ErrorBanner, FormAmountField, FormTextField, Sheet } from '@/components';
import { useConfirmPayment } from '@/hooks/api/useOperatorPayments';
import { formatMoney, parseAmount, parseValidAmount } from '@/utils/money';
import { createAmountSchema, createTextSchema } from '@/utils/validation';

interface TransferSheetProps {
  payment: Schemas['PaymentView'];
  onClose(): void;
}

/** The amount starts empty, so that the operator reads it from the statement. */
export function TransferSheet({ payment, onClose }: TransferSheetProps): ReactElement {
  const { currency, isPayable } = payment;
  const confirmPayment = useConfirmPayment(payment.id);
  const schema = object({
    externalRef: createTextSchema('Enter the transaction ID'),
    amount: createAmountSchema(currency).test(
      'positive',
      'Enter an amount above zero',
      text => parseAmount(text, currency) !== 0,
    ),
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { externalRef: '', amount: '' },
  });

  const submitForm = handleSubmit(({ externalRef, amount }) =>
    confirmPayment.mutate(
      { externalRef, amount: parseValidAmount(amount, currency) },
      { onSuccess: onClose },
    ),
  );

  return (
    <Sheet title={`Money for ${payment.reference}`} onClose={onClose}>
      <FormTextField
        control={control}
        name="externalRef"
        label="Transaction ID"
        hint="Exactly as it is on the statement."
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('amount')}
      />
      <FormAmountField
        control={control}
        name="amount"
        label="Amount received"
        currency={currency}
        hint={
          isPayable
            ? `Anything but ${formatMoney(payment.amount, currency)} is listed for return.`
            : 'Nothing is due, so this money is listed for return.'
        }
      />
      <ErrorBanner error={confirmPayment.error} />
      <Button label="Record the money" isBusy={confirmPayment.isPending} onPress={submitForm} />
    </Sheet>
  );
}
