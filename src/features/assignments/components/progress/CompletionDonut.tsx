import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Schemas } from '@/api/types';
import { layout, Text } from '@/components';
import { calculateCompletion } from '@/components/assignments/assignmentText';
import { useTheme } from '@/hooks/useTheme';
import { calculateRatio, formatPercent } from '@/utils/text';

import { getStageSegments } from './stageSegments';

const SIZE = 122;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: (SIZE - STROKE_WIDTH) / 2,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function CompletionDonut({ counts }: { counts: Schemas['ProgressCounts'] }): ReactElement {
  const { colors } = useTheme();
  const percentText = formatPercent(calculateCompletion(counts));
  const arcs: ReactElement[] = [];
  let arcStart = 0;
  for (const { stage, value, color } of getStageSegments(counts)) {
    const arcLength = calculateRatio(value, counts.total) * CIRCUMFERENCE;
    arcs.push(
      <Circle
        key={stage}
        {...RING}
        stroke={colors[color]}
        strokeDasharray={[0, arcStart, arcLength, CIRCUMFERENCE]}
      />,
    );
    arcStart += arcLength;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`${percentText} completed`}
      style={[layout.center, styles.donut]}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.track} />
          {arcs}
        </Svg>
      </View>
      <Text variant="heading" isTabular allowFontScaling={false}>
        {percentText}
      </Text>
      <Text variant="small" weight="regular" color="muted" allowFontScaling={false}>
        completed
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { height: SIZE, width: SIZE },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
