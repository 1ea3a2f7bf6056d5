import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { type InferType, object, string } from 'yup';

import type { Schemas } from '@/api/types';
import {
  Button,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollBody,
  Section,
  Text,
} from '@/components';
import { FormLoader } from '@/components/forms/FormLoader';
import { useCurrencySettings, useSaveCurrencySetting } from '@/hooks/api/useOperatorFinance';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRouteParams } from '@/hooks/useRouteParams';

const BASE_CURRENCY = 'USD';

const instructionsSchema = string().trim().defined().max(1000, 'Use at most 1000 characters');
const settingSchema = object({
  rate: string()
    .trim()
    .defined()
    .matches(
      /^(?=.*[1-9])\d{1,10}([.,]\d{1,8})?$/,
      'Enter a rate above zero, with no thousands separator',
    ),
  mobileMoney: instructionsSchema.test(
    'hasMethod',
    'Fill in at least one way to pay',
    (text, { parent }) => !!(text || parent.bank || parent.cardUrl),
  ),
  bank: instructionsSchema,
  cardUrl: string()
    .trim()
    .defined()
    .max(500, 'Use at most 500 characters')
    .matches(/^https:\/\/\S+$/, {
      message: 'Enter a link that starts with https://',
      excludeEmptyString: true,
    }),
});

type SettingValues = InferType<typeof settingSchema>;

function createValues(currencies: Schemas['CurrencyUsage'][], currencyCode: string): SettingValues {
  const setting = currencies.find(({ code }) => code === currencyCode)?.setting;
  return {
    rate: currencyCode === BASE_CURRENCY ? '1' : String(setting?.unitsPerUsd ?? ''),
    mobileMoney: setting?.mobileMoneyInstructions ?? '',
    bank: setting?.bankInstructions ?? '',
    cardUrl: setting?.cardPaymentUrl ?? '',
  };
}

export function CurrencyEditorScreen(): ReactElement {
  const { currencyCode } = useRouteParams<'CurrencyEditor'>();
  return (
    <FormLoader
      title={currencyCode}
      query={useCurrencySettings()}
      createDraft={currencies => createValues(currencies, currencyCode)}
    >
      {values => <CurrencyForm currency={currencyCode} defaultValues={values} />}
    </FormLoader>
  );
}

function CurrencyForm({
  currency,
  defaultValues,
}: {
  currency: string;
  defaultValues: SettingValues;
}): ReactElement {
  const saveSetting = useSaveCurrencySetting();
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: yupResolver(settingSchema),
    defaultValues,
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const unitsPerUsd = watch('rate').trim().replace(',', '.');

  const submitForm = handleSubmit(({ mobileMoney, bank, cardUrl }) =>
    saveSetting.mutate(
      {
        currency,
        unitsPerUsd,
        mobileMoneyInstructions: mobileMoney || null,
        bankInstructions: bank || null,
        cardPaymentUrl: cardUrl || null,
      },
      { onSuccess: () => leaveScreen() },
    ),
  );

  return (
    <Screen
      header={<ScreenHeader title={currency} backKind="close" />}
      footer={<Button label="Save" isBusy={saveSetting.isPending} onPress={submitForm} />}
    >
      <ScrollBody>
        {currency !== BASE_CURRENCY && (
          <FormTextField
            control={control}
            name="rate"
            label="Exchange rate"
            hint={`1 ${BASE_CURRENCY} = ${Number(unitsPerUsd) || '…'} ${currency}. A new rate applies to new orders and invitations only.`}
            inputMode="decimal"
          />
        )}
        <Section title="Payment instructions">
          <Text variant="caption" color="muted">
            Payers read these beside their amount and reference. An empty method is not offered.
          </Text>
        </Section>
        <FormTextField control={control} name="mobileMoney" label="Mobile money" multiline />
        <FormTextField control={control} name="bank" label="Bank transfer" multiline />
        <FormTextField
          control={control}
          name="cardUrl"
          label="Card payment link"
          icon="link-variant"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ScrollBody>
    </Screen>
  );
}
