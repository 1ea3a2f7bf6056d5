import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Column, layout, Row, StackedBar, Text, Touchable } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { spacing } from '@/theme/tokens';
import { formatNumber } from '@/utils/text';

import { getStageSegments } from './stageSegments';

interface GroupProgressRowProps {
  assignmentId: string;
  group: Schemas['GroupProgress'];
  /** Adds the parent's name, for a group that shares its own with another. */
  isNameAmbiguous: boolean;
}

export function GroupProgressRow({
  assignmentId,
  group,
  isNameAmbiguous,
}: GroupProgressRowProps): ReactElement {
  const navigation = useStackNavigation();
  const segments = getStageSegments(group.counts);
  const name =
    isNameAmbiguous && group.parentName ? `${group.parentName} / ${group.name}` : group.name;
  const countsText = segments
    .map(({ stage, value }) => `${formatNumber(value)} ${stage === 'completed' ? 'done' : stage}`)
    .join(' · ');
  return (
    <Touchable
      aria-label={`${name}: ${countsText}`}
      onPress={() => navigation.navigate('AssignmentPeople', { assignmentId, groupId: group.id })}
    >
      <Column gap="sm" style={{ paddingHorizontal: 14, paddingVertical: spacing.md }}>
        <Row gap="xs" justify="space-between" isWrapping style={{ columnGap: spacing.md }}>
          <Text variant="subtitle" style={layout.shrink}>
            {name}
          </Text>
          <Text variant="small" weight="regular" color="muted" style={layout.shrink}>
            {countsText}
          </Text>
        </Row>
        <StackedBar segments={segments} label={countsText} />
      </Column>
    </Touchable>
  );
}
