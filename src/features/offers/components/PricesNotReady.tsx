import type { ReactElement } from 'react';

import { EmptyState } from '@/components';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useInstitution } from '@/hooks/useSession';

/** The catalog of a pending institution whose currency has no exchange rate yet. */
export function PricesNotReady(): ReactElement {
  const { currency } = useInstitution();
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon="cash-clock"
      title={`No prices in ${currency.code} yet`}
      message="We set up your currency before we approve your center. Until then, you can prepare your groups and candidates."
      action={{ label: 'Open groups', onPress: () => openTab('Groups') }}
    />
  );
}
