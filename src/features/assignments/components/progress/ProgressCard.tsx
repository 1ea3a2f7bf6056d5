import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, Column, Divider, layout, ProgressBar, Row, Text, Touchable } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_SIZE, radius } from '@/theme/tokens';
import { calculateRatio, formatCount, formatNumber } from '@/utils/text';

import { CompletionDonut } from './CompletionDonut';
import { getStageSegments, type StageSegment } from './stageSegments';
import { STAGE_LABELS } from '../../labels';

const MIN_LEGEND_WIDTH = 150;

export function ProgressCard({
  assignment,
}: {
  assignment: Schemas['AssignmentSummary'];
}): ReactElement {
  const { counts } = assignment;
  const { fontScale } = useWindowDimensions();
  const totalItemCount = counts.total * assignment.assessment.itemCount;
  return (
    <Card>
      <Row gap="lg" justify="center" isWrapping>
        <CompletionDonut counts={counts} />
        <Column style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          {getStageSegments(counts).map(segment => (
            <StageCount key={segment.stage} assignmentId={assignment.id} segment={segment} />
          ))}
        </Column>
      </Row>
      <Divider />
      <Column gap="sm">
        <Text variant="caption" color="muted" isTabular>
          {`${formatNumber(counts.answeredItems)} of ${formatCount(totalItemCount, 'question')} answered`}
        </Text>
        <ProgressBar
          ratio={calculateRatio(counts.answeredItems, totalItemCount)}
          label="Questions answered"
        />
      </Column>
    </Card>
  );
}

function StageCount({
  assignmentId,
  segment,
}: {
  assignmentId: string;
  segment: StageSegment;
}): ReactElement {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const { stage, value, color } = segment;
  const dotColor = color === 'track' ? colors.fieldBorder : colors[color];
  return (
    <Touchable
      aria-label={`${STAGE_LABELS[stage]}: ${value}`}
      onPress={() => navigation.navigate('AssignmentPeople', { assignmentId, stage })}
    >
      <Row gap="sm" style={styles.count}>
        <View style={[styles.dot, { backgroundColor: dotColor }]} />
        <Text style={layout.fill}>{STAGE_LABELS[stage]}</Text>
        <Text variant="title" isTabular>
          {formatNumber(value)}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 1 },
  count: { minHeight: MIN_TOUCH_SIZE },
  dot: { borderRadius: radius.round, height: 10, width: 10 },
});
