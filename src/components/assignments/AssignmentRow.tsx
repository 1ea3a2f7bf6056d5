import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { spacing } from '@/theme/tokens';
import { formatRelativeDay } from '@/utils/dates';
import { formatPercent } from '@/utils/text';

import { calculateCompletion, describeAssignment } from './assignmentText';
import { AssessmentIcon, getCategoryStyle } from '../common/AssessmentIcon';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Column, Row } from '../layout/Flex';
import { layout } from '../layout/styles';

export function AssignmentRow({
  assignment,
}: {
  assignment: Schemas['AssignmentSummary'];
}): ReactElement {
  const { navigate } = useStackNavigation();
  const currentTime = useCurrentTime();
  const { title, category } = assignment.assessment;
  const completion = calculateCompletion(assignment.counts);
  return (
    <Touchable onPress={() => navigate('AssignmentDetail', { assignmentId: assignment.id })}>
      <Row style={{ paddingHorizontal: 14, paddingVertical: spacing.md }}>
        <AssessmentIcon category={category} />
        <Column isFilling>
          <Row align="flex-start">
            <Text variant="subtitle" style={layout.fill}>
              {title}
            </Text>
            <Text variant="subtitle" isTabular>
              {formatPercent(completion)}
            </Text>
          </Row>
          <Text variant="caption" color="muted" style={{ marginBottom: spacing.sm }}>
            {describeAssignment(assignment, instant => formatRelativeDay(instant, currentTime))}
          </Text>
          <ProgressBar
            ratio={completion}
            label="Completed"
            color={getCategoryStyle(category).tone}
          />
        </Column>
      </Row>
    </Touchable>
  );
}
