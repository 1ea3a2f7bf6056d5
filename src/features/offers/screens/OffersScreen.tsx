import { type ReactElement, useState } from 'react';

import { hasErrorCode } from '@/api/errors';
import {
  Card,
  Column,
  EmptyState,
  FilterChips,
  IconCircle,
  PagedList,
  Row,
  Screen,
  ScrollBody,
  SearchField,
  TabHeader,
  Text,
} from '@/components';
import { type OfferFilter, useOfferFacets, useOffers } from '@/hooks/api/useOffers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { OfferRow } from '../components/OfferRow';
import { PricesNotReady } from '../components/PricesNotReady';

function listFilterOptions(
  categories: string[],
): { value: string; label: string; filter: OfferFilter }[] {
  return [
    { value: 'all', label: 'All', filter: {} },
    { value: 'subscribed', label: 'Subscribed', filter: { isSubscribed: true } },
    ...categories.map(category => ({
      value: `category:${category}`,
      label: category,
      filter: { category },
    })),
  ];
}

export function OffersScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [filterValue, setFilterValue] = useState('all');
  const facets = useOfferFacets().data;
  const options = listFilterOptions(facets?.categories ?? []);
  const query = useOffers({
    ...options.find(option => option.value === filterValue)?.filter,
    search: useDebouncedValue(search),
  });

  function clearFilters(): void {
    setSearch('');
    setFilterValue('all');
  }

  const header = <TabHeader title="Catalog" />;
  if (hasErrorCode(query.error, 'currency_not_configured')) {
    return (
      <Screen header={header}>
        <ScrollBody onRefresh={query.refetch}>
          <PricesNotReady />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        items={query.data}
        getKey={offer => offer.id}
        getSectionTitle={offer => (offer.subscription ? 'Your assessments' : 'Available')}
        renderRow={offer => <OfferRow offer={offer} />}
        header={
          <>
            {facets?.subscriptionCount === 0 && <FirstSubscriptionPrompt />}
            <SearchField label="Search assessments" value={search} onChange={setSearch} />
            <FilterChips options={options} value={filterValue} onChange={setFilterValue} />
          </>
        }
        empty={
          search || filterValue !== 'all' ? (
            <EmptyState
              icon="magnify"
              title="Nothing matches"
              message="Try another word or category."
              action={{ label: 'Show all assessments', onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              icon="view-grid-outline"
              title="The catalog is empty"
              message="Assessments appear here as soon as they are published."
            />
          )
        }
      />
    </Screen>
  );
}

function FirstSubscriptionPrompt(): ReactElement {
  return (
    <Card>
      <Row>
        <IconCircle icon="star-four-points-outline" tone="accent" size={44} />
        <Column isFilling>
          <Text variant="subtitle">Subscribe to your first assessment.</Text>
          <Text variant="caption" color="muted">
            Choose one below and set your price. Subscribing costs nothing.
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
