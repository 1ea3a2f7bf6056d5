import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { ChoiceTiles, FormAmountField, FormTextField, Row, Text, TextLink } from '@/components';
import { PROVIDER_LABELS } from '@/components/money/DestinationCard';
import { PAYMENT_METHODS } from '@/components/money/labels';
import { formatAmountInput, formatMoney } from '@/utils/money';

import type { WithdrawalValues } from '../withdrawalForm';

const METHOD_OPTIONS = (['mobile_money', 'bank_transfer', 'card'] as const).map(value => ({
  value,
  ...PAYMENT_METHODS[value],
}));

interface WithdrawalFieldsProps {
  form: UseFormReturn<WithdrawalValues>;
  summary: Schemas['FinanceSummary'];
}

export function WithdrawalFields({ form, summary }: WithdrawalFieldsProps): ReactElement {
  const { control, setFocus, setValue } = form;
  const { balance, currency } = summary;
  const { field: method } = useController({ control, name: 'method' });
  return (
    <>
      <FormAmountField control={control} name="amount" label="Amount" currency={currency} />
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="muted">
          {formatMoney(balance, currency)} available
        </Text>
        <TextLink
          label="Use it all"
          onPress={() =>
            setValue('amount', formatAmountInput(balance, currency), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </Row>
      <ChoiceTiles
        label="Send it by"
        options={METHOD_OPTIONS}
        value={method.value}
        onChange={method.onChange}
      />
      <FormTextField
        control={control}
        name="holderName"
        label="Account holder"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('providerName')}
      />
      <FormTextField
        control={control}
        name="providerName"
        label={PROVIDER_LABELS[method.value]}
        autoCapitalize="words"
      />
      {method.value === 'mobile_money' && (
        <FormTextField
          control={control}
          name="phoneNumber"
          label="Mobile money number"
          inputMode="tel"
          autoComplete="tel"
        />
      )}
      {method.value === 'bank_transfer' && (
        <FormTextField
          control={control}
          name="accountNumber"
          label="Account number or IBAN"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {method.value === 'card' && (
        <>
          <FormTextField
            control={control}
            name="lastFour"
            label="Last four digits"
            hint="Never enter the full card number."
            inputMode="numeric"
            autoComplete="off"
          />
          <FormTextField
            control={control}
            name="recipientReference"
            label="Recipient reference"
            hint="The code that your issuer gives you for receiving money."
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </>
  );
}
