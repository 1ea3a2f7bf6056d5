import { FinanceScreen } from '@/features/finance/screens/FinanceScreen';
import { WithdrawalRequestScreen } from '@/features/finance/screens/WithdrawalRequestScreen';
import { WithdrawalsScreen } from '@/features/finance/screens/WithdrawalsScreen';
import { OfferDetailScreen } from '@/features/offers/screens/OfferDetailScreen';
import { OffersScreen } from '@/features/offers/screens/OffersScreen';
import { CurrenciesScreen } from '@/features/operatorFinance/screens/CurrenciesScreen';
import { CurrencyEditorScreen } from '@/features/operatorFinance/screens/CurrencyEditorScreen';
import { MoneyToReturnScreen } from '@/features/operatorFinance/screens/MoneyToReturnScreen';
import { OperatorFinanceScreen } from '@/features/operatorFinance/screens/OperatorFinanceScreen';
import { OperatorPaymentScreen } from '@/features/operatorFinance/screens/OperatorPaymentScreen';
import {
  PendingPaymentsScreen,
  RefundablePaymentsScreen,
} from '@/features/operatorFinance/screens/OperatorPaymentsScreen';
import { PayoutQueueScreen } from '@/features/operatorFinance/screens/PayoutQueueScreen';
import { StatementImportScreen } from '@/features/operatorFinance/screens/StatementImportScreen';
import { AttemptCheckoutScreen } from '@/features/payments/screens/AttemptCheckoutScreen';
import { InstitutionPurchaseScreen } from '@/features/payments/screens/InstitutionPurchaseScreen';
import { PaymentDetailScreen } from '@/features/payments/screens/PaymentDetailScreen';
import { PaymentHistoryScreen } from '@/features/payments/screens/PaymentHistoryScreen';
import { PaymentProgressScreen } from '@/features/payments/screens/PaymentProgressScreen';

import type { FeatureRoutes } from '../routeTypes';

const PAYERS = ['admin', 'candidate'] as const;

export const moneyRoutes: FeatureRoutes = {
  tabs: [
    { name: 'Catalog', component: OffersScreen, audiences: ['admin'] },
    { name: 'Finance', component: FinanceScreen, audiences: ['admin'] },
    { name: 'Finance', component: OperatorFinanceScreen, audiences: ['operator'] },
  ],
  screens: [
    {
      name: 'CatalogDetail',
      component: OfferDetailScreen,
      audiences: ['admin'],
      linkPath: 'catalog/:assessmentId',
    },
    {
      name: 'AttemptCheckout',
      component: AttemptCheckoutScreen,
      audiences: ['candidate'],
      isModal: true,
    },
    {
      name: 'InstitutionPurchase',
      component: InstitutionPurchaseScreen,
      audiences: ['admin'],
      isModal: true,
    },
    { name: 'PaymentProgress', component: PaymentProgressScreen, audiences: PAYERS, isModal: true },
    {
      name: 'PaymentDetail',
      component: PaymentDetailScreen,
      audiences: PAYERS,
      linkPath: 'payments/:paymentId',
    },
    {
      name: 'PaymentHistory',
      component: PaymentHistoryScreen,
      audiences: PAYERS,
      drawerItem: { label: 'Payments', icon: 'receipt-text-outline', order: 45 },
    },
    {
      name: 'Withdrawals',
      component: WithdrawalsScreen,
      audiences: ['admin'],
      linkPath: 'withdrawals',
    },
    {
      name: 'WithdrawalRequest',
      component: WithdrawalRequestScreen,
      audiences: ['admin'],
      isModal: true,
    },
    { name: 'PendingPayments', component: PendingPaymentsScreen, audiences: ['operator'] },
    { name: 'RefundablePayments', component: RefundablePaymentsScreen, audiences: ['operator'] },
    { name: 'OperatorPayment', component: OperatorPaymentScreen, audiences: ['operator'] },
    {
      name: 'StatementImport',
      component: StatementImportScreen,
      audiences: ['operator'],
      isModal: true,
    },
    { name: 'MoneyToReturn', component: MoneyToReturnScreen, audiences: ['operator'] },
    {
      name: 'PayoutQueue',
      component: PayoutQueueScreen,
      audiences: ['operator'],
      linkPath: 'payouts',
    },
    { name: 'Currencies', component: CurrenciesScreen, audiences: ['operator'] },
    {
      name: 'CurrencyEditor',
      component: CurrencyEditorScreen,
      audiences: ['operator'],
      isModal: true,
    },
  ],
};
