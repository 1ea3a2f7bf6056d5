import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getAccessibleData } from '@/hooks/api/getAccessibleData';
import type { PagedQuery, Query } from '@/hooks/api/useApiQuery';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

import { Text } from '../common/Text';
import { FLOATING_BUTTON_CLEARANCE } from '../layout/ScrollBody';
import { useRefreshControl } from '../layout/useRefreshControl';
import { QueryFallback } from '../states/QueryFallback';
import { StaleDataBanner } from '../states/StaleDataBanner';

interface PagedListProps<Item> {
  query: PagedQuery<unknown> | Query<unknown>;
  /** Usually `query.data`. Undefined while there is nothing to show yet. */
  items: readonly Item[] | undefined;
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** Scrolls with the list, and stays while it loads: filters, search, a summary. */
  header?: ReactNode;
  /** An EmptyState. */
  empty: ReactElement;
  /** Starts a new titled card wherever the value changes, as for days. */
  getSectionTitle?: (item: Item) => string;
  hasFloatingButton?: boolean;
}

/** A virtualized card of rows that fills a Screen, with every query state and pull to refresh. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { query, getKey, renderRow, header, empty, getSectionTitle, hasFloatingButton } = props;
  const items = getAccessibleData<unknown>(query) === undefined ? undefined : props.items;
  const { colors } = useTheme();
  const pagedQuery = 'fetchNextPage' in query ? query : null;

  function loadNextPage(): void {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetchingNextPage) {
      void pagedQuery.fetchNextPage();
    }
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionTitle = getSectionTitle?.(item);
    const [isFirst, isLast] = [items?.[index - 1], items?.[index + 1]].map(
      neighbor => neighbor === undefined || getSectionTitle?.(neighbor) !== sectionTitle,
    );
    return (
      <>
        {isFirst && sectionTitle ? (
          <Text
            role="heading"
            variant="label"
            color="muted"
            style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}
          >
            {sectionTitle}
          </Text>
        ) : null}
        <View
          style={[
            styles.row,
            isFirst && styles.firstRow,
            isLast && styles.lastRow,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          {renderRow(item)}
        </View>
      </>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      onEndReached={loadNextPage}
      refreshControl={useRefreshControl(query.refetch)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        padding: spacing.lg,
        paddingBottom: hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.lg,
      }}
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
  header: { gap: spacing.md, marginBottom: spacing.md },
  sectionTitle: { marginBottom: spacing.sm },
  laterSectionTitle: { marginTop: spacing.lg },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: 1,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  spinner: { marginTop: spacing.lg },
});
