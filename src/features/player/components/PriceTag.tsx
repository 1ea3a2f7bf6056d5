import type { ReactElement } from 'react';

import { Text } from '@/components';
import { useInstitution } from '@/hooks/useSession';
import { formatMoney } from '@/utils/money';

export function PriceTag({ amountMinor }: { amountMinor: number | null }): ReactElement {
  const { currency } = useInstitution();
  return (
    <Text variant="subtitle" color="brand" isTabular maxFontSizeMultiplier={1.4}>
      {amountMinor ? formatMoney(amountMinor, currency) : 'Free'}
    </Text>
  );
}
