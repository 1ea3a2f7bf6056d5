import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, layout, Text, Touchable } from '@/components';
import { useTheme } from '@/hooks/useTheme';
import { createTint } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/text';

interface ReviewGridProps {
  /** Whether each item is answered, in order. */
  answeredFlags: readonly boolean[];
  isTimed: boolean;
  onSelect(itemIndex: number): void;
}

export function ReviewGrid({ answeredFlags, isTimed, onSelect }: ReviewGridProps): ReactElement {
  const { colors } = useTheme();
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  const columnCount = Math.floor(gridWidth / (MIN_TOUCH_SIZE + spacing.sm));
  const columnWidth = Math.floor((gridWidth + spacing.sm) / columnCount);
  const blankCount = answeredFlags.filter(isAnswered => !isAnswered).length;
  const blankRule = isTimed ? 'A blank earns no points.' : 'Answer them all to submit.';

  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {blankCount ? `${formatCount(blankCount, 'question')} still blank` : 'Ready to submit'}
        </Text>
        <Text color="muted">
          {blankCount
            ? `Blanks have a dashed outline. ${blankRule}`
            : 'Tap a number to change an answer. You cannot change it after you submit.'}
        </Text>
      </Column>
      <View style={styles.grid}>
        {answeredFlags.map((isAnswered, index) => (
          <View key={index} style={{ padding: spacing.xs, width: columnWidth }}>
            <Touchable
              aria-label={`Question ${index + 1}, ${isAnswered ? 'answered' : 'blank'}`}
              onPress={() => onSelect(index)}
              style={[
                layout.center,
                styles.cell,
                isAnswered
                  ? { backgroundColor: createTint(colors.brand) }
                  : [styles.blankCell, { borderColor: colors.warning }],
              ]}
            >
              <Text
                variant="subtitle"
                color={isAnswered ? 'brand' : 'warning'}
                maxFontSizeMultiplier={1.4}
              >
                {index + 1}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { borderRadius: radius.field, minHeight: MIN_TOUCH_SIZE },
  blankCell: { borderStyle: 'dashed', borderWidth: 1 },
});
