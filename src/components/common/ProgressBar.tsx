import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/theme/colors';
import type { ThemeColors } from '@/theme/createTheme';
import { radius } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  color?: keyof ThemeColors;
}

export function ProgressBar({ ratio, label, color = 'brand' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(ratio, 0), 1) * 100;
  const fillStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percent}%` as const) }),
    [percent],
  );
  const trackColor = color === 'onPrimary' ? applyOpacity(colors.onPrimary, 0.28) : colors.track;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      <Animated.View style={[{ backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

interface StackedBarProps {
  segments: readonly { value: number; color: keyof ThemeColors }[];
  /** The text equivalent of the segments. */
  label: string;
}

export function StackedBar({ segments, label }: StackedBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {segments.map(({ value, color }, index) => (
        <View
          key={index}
          style={{ flexGrow: Math.max(value, 0), backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, flexDirection: 'row', height: 6, overflow: 'hidden' },
});
