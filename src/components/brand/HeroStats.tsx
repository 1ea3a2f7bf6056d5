import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Row } from '../layout/Flex';
import { layout } from '../layout/styles';

const MAX_STAT_FONT_SCALE = 1.3;

export interface HeroStat {
  value: string;
  label: string;
  onPress?: () => void;
}

/** Figures side by side on a BrandSurface. */
export function HeroStats({ stats }: { stats: readonly HeroStat[] }): ReactElement {
  const borderColor = applyOpacity(useTheme().colors.onPrimary, 0.3);
  const isNarrow = useIsNarrowScreen();
  return (
    <Row align="stretch">
      {stats.map(({ value, label, onPress }, index) => {
        const style = [
          styles.stat,
          isNarrow ? styles.contentWidth : layout.fill,
          index > 0 && styles.dividedStat,
          { borderColor },
        ];
        const content = (
          <>
            <Text
              variant="title"
              color="onPrimary"
              isTabular
              maxFontSizeMultiplier={MAX_STAT_FONT_SCALE}
            >
              {value}
            </Text>
            <Text
              variant="small"
              weight="regular"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_STAT_FONT_SCALE}
            >
              {label}
            </Text>
          </>
        );
        return onPress ? (
          <Touchable key={label} aria-label={`${label}: ${value}`} onPress={onPress} style={style}>
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible style={style}>
            {content}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { minHeight: MIN_TOUCH_SIZE, paddingRight: spacing.xs, paddingTop: 2 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  dividedStat: { borderLeftWidth: 1, paddingLeft: spacing.md },
});
