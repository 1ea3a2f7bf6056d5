import { type ReactElement, useState } from 'react';

import { HeroCard, HeroStats, Icon, layout, OptionSheet, Row, Text, Touchable } from '@/components';

import { type AssessmentChoice, createAssessmentOptions } from './AssessmentFilter';
import type { ReportDocument } from '../document/types';

export function GroupHero({
  document,
  assessments,
  assessmentId,
  onChangeAssessment,
}: AssessmentChoice & { document: ReportDocument }): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasAlternatives = assessments.length > 1;
  return (
    <HeroCard>
      <Touchable
        accessibilityHint="Changes the assessment"
        disabled={!hasAlternatives}
        onPress={() => setIsPickerOpen(true)}
      >
        <Row gap="xs">
          <Text variant="caption" color="onPrimary" style={layout.fill}>
            {document.assessmentTitle} · {document.headlineLabel.toLowerCase()}
          </Text>
          {hasAlternatives && <Icon name="chevron-down" size={20} color="onPrimary" />}
        </Row>
        <Text variant="figure" color="onPrimary">
          {document.headline}
        </Text>
      </Touchable>
      <HeroStats stats={document.stats} />
      {isPickerOpen && (
        <OptionSheet
          title="Choose an assessment"
          options={createAssessmentOptions(assessments)}
          value={assessmentId}
          onSelect={onChangeAssessment}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </HeroCard>
  );
}
