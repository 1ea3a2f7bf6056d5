import { type ReactElement, useState } from 'react';

import { Button, Column, IconCircle, ListCard, ListRow, Sheet, Text } from '@/components';
import type { OperatorAssessment, ScaleDefinition } from '@/hooks/api/useOperatorAssessments';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatCount } from '@/utils/text';

import { NoScalesState } from './NoScalesState';
import { MAX_SCALE_COUNT } from '../formSchemas';
import { BANDS } from '../labels';

export function ScaleList({ assessment }: { assessment: OperatorAssessment }): ReactElement {
  const navigation = useStackNavigation();
  const [openScale, setOpenScale] = useState<ScaleDefinition>();
  const { scales, items } = assessment.definition;
  const isDraft = assessment.status === 'draft';

  function openEditor(scaleIndex: number): void {
    navigation.navigate('ScaleEditor', { assessmentId: assessment.id, scaleIndex });
  }

  function describeScale({ key, minScore, maxScore }: ScaleDefinition): string {
    const itemCount = items.filter(item => item.scaleKey === key).length;
    return `${formatCount(itemCount, 'question')} · Scores ${minScore} to ${maxScore}`;
  }

  if (scales.length === 0) {
    return <NoScalesState assessmentId={assessment.id} />;
  }
  return (
    <>
      <ListCard>
        {scales.map((scale, index) => (
          <ListRow
            key={scale.key}
            title={scale.name}
            subtitle={describeScale(scale)}
            leading={<IconCircle icon="chart-bar" size={36} />}
            onPress={() => (isDraft ? openEditor(index) : setOpenScale(scale))}
          />
        ))}
      </ListCard>
      {isDraft && scales.length < MAX_SCALE_COUNT && (
        <Button
          label="Add a scale"
          icon="plus"
          variant="secondary"
          onPress={() => openEditor(scales.length)}
        />
      )}
      {openScale && (
        <Sheet title={openScale.name} onClose={() => setOpenScale(undefined)}>
          <Text>{openScale.description}</Text>
          {BANDS.map(band => (
            <Column key={band} gap="xs">
              <Text variant="label">For a {band} score</Text>
              <Text color="muted">{openScale.recommendations[band]}</Text>
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}
