import type { Schemas } from '@/api/types';
import type { IconName } from '@/components';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Tone } from '@/theme/createTheme';

export interface AttentionItem {
  title: string;
  subtitle: string;
  count: number;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

/** Missing set-up, and the queues that are not empty. Undefined until both sources have loaded. */
export function useAttentionItems(
  overview: Schemas['PlatformOverview'] | undefined,
  queues: Schemas['OperatorQueues'] | undefined,
): AttentionItem[] | undefined {
  const { navigate } = useStackNavigation();
  const openTab = useOpenTab();
  if (!overview || !queues) {
    return undefined;
  }
  const items: AttentionItem[] = [
    {
      title: 'Add a currency',
      subtitle: 'An institution needs one to be approved',
      count: overview.currencyCount === 0 ? 1 : 0,
      icon: 'swap-horizontal',
      tone: 'warning',
      onPress: () => navigate('Currencies'),
    },
    {
      title: 'Publish an assessment',
      subtitle: 'Institutions see an empty catalog',
      count: overview.publishedAssessmentCount === 0 ? 1 : 0,
      icon: 'clipboard-plus-outline',
      tone: 'warning',
      onPress: () => openTab('Catalog'),
    },
    {
      title: 'Institutions to approve',
      subtitle: 'Their invitations are on hold',
      count: overview.pendingInstitutionCount,
      icon: 'office-building-plus-outline',
      tone: 'brand',
      onPress: () => navigate('InstitutionQueue', { filter: 'pending' }),
    },
    {
      title: 'Payments to confirm',
      subtitle: 'Match them to a statement',
      count: queues.pendingPaymentCount,
      icon: 'receipt-text-check-outline',
      tone: 'warning',
      onPress: () => navigate('PendingPayments'),
    },
    {
      title: 'Payouts to send',
      subtitle: 'Requested or approved',
      count: queues.payoutCount,
      icon: 'bank-transfer-out',
      tone: 'accent',
      onPress: () => navigate('PayoutQueue'),
    },
    {
      title: 'Money to return',
      subtitle: 'Transfers that paid for nothing',
      count: queues.returnCount,
      icon: 'cash-refund',
      tone: 'danger',
      onPress: () => navigate('MoneyToReturn'),
    },
    {
      title: 'Open tickets',
      subtitle: 'Waiting for your answer',
      count: overview.openTicketCount,
      icon: 'lifebuoy',
      tone: 'brand',
      onPress: () => openTab('Tickets'),
    },
    {
      title: 'Admins to appoint',
      subtitle: 'Institutions that nobody manages',
      count: overview.withoutAdminCount,
      icon: 'account-alert-outline',
      tone: 'danger',
      onPress: () => navigate('InstitutionQueue', { filter: 'without_admin' }),
    },
  ];
  return items.filter(item => item.count > 0);
}
