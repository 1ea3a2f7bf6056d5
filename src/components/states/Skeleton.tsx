import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

import { Card } from '../common/Card';
import { Column, Row } from '../layout/Flex';
import { ListCard } from '../lists/ListCard';

/** Pulses the SkeletonBlocks inside it. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }), [opacity]);
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: 800 }), -1, true);
    return () => cancelAnimation(opacity);
  }, [opacity]);
  return (
    <Animated.View
      accessible
      aria-busy
      aria-label="Loading"
      style={[{ gap: spacing.lg }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width = '100%', height = 12 }: SkeletonBlockProps): ReactElement {
  const borderRadius = width === height ? radius.round : radius.field;
  return (
    <View style={{ width, height, borderRadius, backgroundColor: useTheme().colors.border }} />
  );
}

function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={{ padding: spacing.md }}>
          <SkeletonBlock width={40} height={40} />
          <Column gap="sm" isFilling>
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="80%" height={10} />
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}

export function FormSkeleton({ fieldCount = 4 }: { fieldCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: fieldCount }, (_, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="30%" />
          <SkeletonBlock height={48} />
        </Column>
      ))}
    </Skeleton>
  );
}

export function ConversationSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[64, 44, 88, 44].map((height, index) => (
        <Column key={index} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <SkeletonBlock width="70%" height={height} />
        </Column>
      ))}
    </Skeleton>
  );
}

/** A summary card above a short list. */
export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="50%" height={20} />
        <SkeletonBlock width="75%" />
        <SkeletonBlock height={120} />
      </Card>
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
