import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import {
  Button,
  EmptyState,
  FormSkeleton,
  QueryBody,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { useFinanceSummary } from '@/hooks/api/useFinance';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useInstitution } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatMoney } from '@/utils/money';

import { WithdrawalConfirmation } from '../components/WithdrawalConfirmation';
import { WithdrawalFields } from '../components/WithdrawalFields';
import { createWithdrawalSchema, EMPTY_WITHDRAWAL, type WithdrawalValues } from '../withdrawalForm';

type Summary = Schemas['FinanceSummary'];

export function WithdrawalRequestScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { status } = useInstitution();
  const query = useFinanceSummary();
  const refusalReason = query.data && findRefusalReason(query.data, status);
  if (query.data && !refusalReason) {
    return <WithdrawalForm summary={query.data} />;
  }
  return (
    <Screen header={<ScreenHeader title="Withdraw" backKind="close" />}>
      <QueryBody query={query} skeleton={<FormSkeleton />}>
        {() =>
          refusalReason && (
            <EmptyState
              icon="bank-transfer-out"
              {...refusalReason}
              action={{ label: 'See withdrawals', onPress: () => navigation.popTo('Withdrawals') }}
            />
          )
        }
      </QueryBody>
    </Screen>
  );
}

function findRefusalReason(
  summary: Summary,
  status: Schemas['InstitutionStatus'],
): { title: string; message: string } | null {
  const { balance, minimumWithdrawal, pendingWithdrawal, currency } = summary;
  if (status !== 'active') {
    return {
      title: 'Not available now',
      message: 'Withdrawals need an approved institution that is not suspended.',
    };
  }
  if (pendingWithdrawal) {
    return {
      title: 'One at a time',
      message: `Your withdrawal of ${formatMoney(pendingWithdrawal.amount, currency)} is in progress. You can request another once it is paid.`,
    };
  }
  if (balance < minimumWithdrawal) {
    return {
      title: 'Not enough to withdraw',
      message: `Your balance is ${formatMoney(balance, currency)}, and the smallest withdrawal is ${formatMoney(minimumWithdrawal, currency)}.`,
    };
  }
  return null;
}

function WithdrawalForm({ summary }: { summary: Summary }): ReactElement {
  const form = useForm<WithdrawalValues>({
    resolver: yupResolver(createWithdrawalSchema(summary)),
    defaultValues: EMPTY_WITHDRAWAL,
  });
  const [validValues, setValidValues] = useState<WithdrawalValues | null>(null);
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  if (validValues) {
    return (
      <WithdrawalConfirmation
        values={validValues}
        onBack={() => setValidValues(null)}
        onRequested={() => leaveScreen()}
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title="Withdraw" backKind="close" />}
      footer={<Button label="Continue" onPress={form.handleSubmit(setValidValues)} />}
    >
      <ScrollBody>
        <WithdrawalFields form={form} summary={summary} />
      </ScrollBody>
    </Screen>
  );
}
