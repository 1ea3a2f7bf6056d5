import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatRelativeDay } from '@/utils/dates';
import { formatPercent } from '@/utils/text';

import { calculateCompletion, describeAssignment } from './assignmentText';
import { AssessmentIcon, getCategoryStyle } from '../common/AssessmentIcon';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { ListRow } from '../lists/ListRow';

// Wide enough for "100%", so that the bars of a list end together.
const PERCENT_STYLE = { minWidth: 44 };

export function AssignmentRow({
  assignment,
}: {
  assignment: Schemas['AssignmentSummary'];
}): ReactElement {
  const navigation = useStackNavigation();
  const currentTime = useCurrentTime();
  const { title, category } = assignment.assessment;
  const completion = calculateCompletion(assignment.counts);
  return (
    <ListRow
      title={title}
      subtitle={describeAssignment(assignment, instant => formatRelativeDay(instant, currentTime))}
      leading={<AssessmentIcon category={category} />}
      trailing={
        <Text variant="subtitle" align="right" isTabular style={PERCENT_STYLE}>
          {formatPercent(completion)}
        </Text>
      }
      onPress={() => navigation.navigate('AssignmentDetail', { assignmentId: assignment.id })}
    >
      <ProgressBar ratio={completion} label="Completed" color={getCategoryStyle(category).tone} />
    </ListRow>
  );
}
