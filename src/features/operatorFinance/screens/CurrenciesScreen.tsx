import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import {
  Badge,
  EmptyState,
  FloatingButton,
  ListRow,
  OptionSheet,
  PagedList,
  Screen,
  ScreenHeader,
  Text,
  TintedCircle,
} from '@/components';
import { useRegionOptions } from '@/hooks/api/useInstitutionSettings';
import { useCurrencySettings } from '@/hooks/api/useOperatorFinance';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatCount } from '@/utils/text';

export function CurrenciesScreen(): ReactElement {
  const navigation = useStackNavigation();
  const query = useCurrencySettings();
  const allCurrencies = useRegionOptions().data?.currencies ?? [];
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: 'Add a currency', onPress: () => setIsAdding(true) };

  function openEditor(currencyCode: string): void {
    navigation.navigate('CurrencyEditor', { currencyCode });
  }

  return (
    <Screen header={<ScreenHeader title="Currencies" />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={currency => currency.code}
        renderRow={currency => (
          <CurrencyRow currency={currency} onPress={() => openEditor(currency.code)} />
        )}
        hasFloatingButton
        empty={
          <EmptyState
            icon="swap-horizontal"
            title="No currencies yet"
            message="An institution can be approved once its currency has a rate and payment instructions."
            action={addAction}
          />
        }
      />
      {!!query.data?.length && <FloatingButton {...addAction} />}
      {isAdding && (
        <OptionSheet
          title="Add a currency"
          options={allCurrencies.map(({ code, name }) => ({
            value: code,
            label: code,
            description: name,
          }))}
          value={undefined}
          onSelect={openEditor}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

function CurrencyRow({
  currency,
  onPress,
}: {
  currency: Schemas['CurrencyUsage'];
  onPress(): void;
}): ReactElement {
  const { code, name, setting, institutionCount } = currency;
  const tone = setting ? 'brand' : 'warning';
  const usage = formatCount(institutionCount, 'institution');
  return (
    <ListRow
      title={name}
      subtitle={setting ? `${setting.unitsPerUsd} per USD · ${usage}` : usage}
      leading={
        <TintedCircle tone={tone} size={44}>
          <Text variant="small" weight="bold" color={tone} allowFontScaling={false}>
            {code}
          </Text>
        </TintedCircle>
      }
      trailing={setting ? undefined : <Badge label="Set up" tone="warning" />}
      onPress={onPress}
    />
  );
}
