import type { ReactElement } from 'react';

import { EmptyState, FloatingButton, PagedList, Screen, ScreenHeader } from '@/components';
import { WithdrawalRow } from '@/components/money/WithdrawalRow';
import { useWithdrawals } from '@/hooks/api/useFinance';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function WithdrawalsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const query = useWithdrawals();
  const withdrawAction = {
    label: 'New withdrawal',
    onPress: () => navigation.navigate('WithdrawalRequest'),
  };
  return (
    <Screen header={<ScreenHeader title="Withdrawals" />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={withdrawal => withdrawal.id}
        renderRow={withdrawal => <WithdrawalRow withdrawal={withdrawal} />}
        hasFloatingButton
        empty={
          <EmptyState
            icon="bank-transfer-out"
            title="No withdrawals yet"
            message="Send your earnings to mobile money, a bank account or a card."
            action={withdrawAction}
          />
        }
      />
      {!!query.data?.length && <FloatingButton {...withdrawAction} />}
    </Screen>
  );
}
