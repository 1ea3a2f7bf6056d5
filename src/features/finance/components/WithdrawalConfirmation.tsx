import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  Button,
  CODE_LENGTH,
  CodeInput,
  ErrorBanner,
  Field,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { DestinationCard } from '@/components/money/DestinationCard';
import { useRequestWithdrawal } from '@/hooks/api/useFinance';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useInstitution } from '@/hooks/useSession';
import { parseValidAmount } from '@/utils/money';

import { buildDestination, type WithdrawalValues } from '../withdrawalForm';

interface WithdrawalConfirmationProps {
  values: WithdrawalValues;
  onBack(): void;
  onRequested(): void;
}

export function WithdrawalConfirmation({
  values,
  onBack,
  onRequested,
}: WithdrawalConfirmationProps): ReactElement {
  const { currency } = useInstitution();
  const requestWithdrawal = useRequestWithdrawal();
  const [code, setCode] = useState('');
  const amount = parseValidAmount(values.amount, currency);
  const destination = buildDestination(values);
  useHardwareBack(useIsFocused() ? onBack : undefined);

  function submitRequest(): void {
    requestWithdrawal.mutate(
      { amount, destination, code },
      { onSuccess: onRequested, onError: () => setCode('') },
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Check and confirm" onBack={onBack} />}
      footer={
        <Button
          label="Request withdrawal"
          isDisabled={code.length < CODE_LENGTH}
          isBusy={requestWithdrawal.isPending}
          onPress={submitRequest}
        />
      }
    >
      <ScrollBody>
        <DestinationCard destination={destination} amount={amount} currency={currency} />
        <Field
          label="Code from your authenticator app"
          hint="The amount leaves your balance now, and every administrator is told."
        >
          <CodeInput value={code} onChange={setCode} />
        </Field>
        <ErrorBanner error={requestWithdrawal.error} />
      </ScrollBody>
    </Screen>
  );
}
