import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { IconCircle, ListCard, ListRow, Section } from '@/components';
import type { OperatorAssessment } from '@/hooks/api/useOperatorAssessments';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatCount } from '@/utils/text';

import { getScaleName, PROBLEM_MESSAGES } from '../labels';

const MAX_VISIBLE_PROBLEMS = 10;

export function PublishProblems({
  assessment,
}: {
  assessment: OperatorAssessment;
}): ReactElement | null {
  const navigation = useStackNavigation();
  const { id: assessmentId, definition, publishProblems } = assessment;

  function getTitle({ itemNumber, scaleKey }: Schemas['PublishProblem']): string {
    if (itemNumber) {
      return `Question ${itemNumber}`;
    }
    return scaleKey ? `Scale “${getScaleName(definition, scaleKey)}”` : 'No questions yet';
  }

  function openEditor({ itemNumber, scaleKey }: Schemas['PublishProblem']): void {
    if (itemNumber) {
      navigation.navigate('ItemEditor', { assessmentId, itemIndex: itemNumber - 1 });
    } else if (scaleKey) {
      const scaleIndex = definition.scales.findIndex(scale => scale.key === scaleKey);
      navigation.navigate('ScaleEditor', { assessmentId, scaleIndex });
    } else if (definition.scales.length === 0) {
      navigation.navigate('ScaleEditor', { assessmentId, scaleIndex: 0 });
    } else {
      navigation.navigate('ItemEditor', { assessmentId, itemIndex: 0 });
    }
  }

  if (publishProblems.length === 0) {
    return null;
  }
  return (
    <Section title={`${formatCount(publishProblems.length, 'thing')} to fix before publishing`}>
      <ListCard>
        {publishProblems.slice(0, MAX_VISIBLE_PROBLEMS).map((problem, index) => (
          <ListRow
            key={index}
            title={getTitle(problem)}
            subtitle={PROBLEM_MESSAGES[problem.code]}
            leading={<IconCircle icon="alert-outline" tone="warning" size={36} />}
            onPress={() => openEditor(problem)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
