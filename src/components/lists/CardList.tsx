import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

import { Text } from '../common/Text';
import { useContentStyle } from '../layout/useContentStyle';

const INITIAL_ROW_COUNT = 15;
const MOUNTED_VIEWPORT_COUNT = 5;

export interface CardRowsProps<Item> {
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** Starts a new titled card wherever the value changes, as for days. */
  getSectionTitle?: (item: Item) => string;
  hasFloatingButton?: boolean;
}

type CardListProps<Item> = CardRowsProps<Item> &
  Omit<FlatListProps<Item>, 'data' | 'renderItem'> & { items: readonly Item[] };

/** A virtualized card of rows that fills a Screen. For the rows of a query, use PagedList. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  getSectionTitle,
  hasFloatingButton,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const { colors } = useTheme();

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionTitle = getSectionTitle?.(item);
    const [isFirst, isLast] = [items[index - 1], items[index + 1]].map(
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
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      // On Android, clipping can take the focus from a search field in the header.
      removeClippedSubviews={false}
      contentContainerStyle={useContentStyle(hasFloatingButton)}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginBottom: spacing.sm },
  laterSectionTitle: { marginTop: spacing.lg },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: 1,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
