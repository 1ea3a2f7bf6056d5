import { type ReactElement, useState } from 'react';

import {
  Card,
  Column,
  EmptyState,
  FilterChips,
  IconCircle,
  PagedList,
  Row,
  Screen,
  SearchField,
  TabHeader,
  Text,
} from '@/components';
import { type OfferFilter, useOfferFacets, useOffers } from '@/hooks/api/useOffers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { OfferRow } from '../components/OfferRow';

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

  return (
    <Screen header={<TabHeader title="Catalog" />}>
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
