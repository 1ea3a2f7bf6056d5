import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getAccessibleData } from '@/hooks/api/getAccessibleData';
import { loadNextPage } from '@/hooks/api/loadNextPage';
import type { PagedQuery, Query } from '@/hooks/api/useApiQuery';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme/tokens';

import { CardList, type CardRowsProps } from './CardList';
import { useRefreshControl } from '../layout/useRefreshControl';
import { QueryFallback } from '../states/QueryFallback';
import { StaleDataBanner } from '../states/StaleDataBanner';

interface PagedListProps<Item> extends CardRowsProps<Item> {
  query: PagedQuery<unknown> | Query<unknown>;
  /** Usually `query.data`. Undefined while there is nothing to show yet. */
  items: readonly Item[] | undefined;
  /** Scrolls with the list, and stays while it loads: filters, search, a summary. */
  header?: ReactNode;
  /** An EmptyState. */
  empty: ReactElement;
}

/** A CardList with every query state and pull to refresh. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { query, header, empty, ...rowProps } = props;
  const items = getAccessibleData<unknown>(query) === undefined ? undefined : props.items;
  const { colors } = useTheme();
  const pagedQuery = 'fetchNextPage' in query ? query : null;

  return (
    <CardList
      {...rowProps}
      items={items ?? []}
      onEndReached={() => pagedQuery && loadNextPage(pagedQuery)}
      refreshControl={useRefreshControl(query.refetch)}
      ListHeaderComponent={
        <>
          <StaleDataBanner query={query} style={styles.header} />
          {header ? <View style={styles.header}>{header}</View> : null}
        </>
      }
      ListEmptyComponent={items ? empty : <QueryFallback query={query} />}
      ListFooterComponent={
        pagedQuery?.isFetchingNextPage ? (
          <ActivityIndicator
            aria-label="Loading more"
            color={colors.brand}
            style={styles.spinner}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.lg },
  spinner: { marginTop: spacing.lg },
});
