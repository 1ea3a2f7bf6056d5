import type { ReactElement } from 'react';

import { Banner, Card, DetailRow, Section, Text } from '@/components';
import type { OperatorAssessment } from '@/hooks/api/useOperatorAssessments';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatMoney } from '@/utils/money';

export function AssessmentFacts({ assessment }: { assessment: OperatorAssessment }): ReactElement {
  const navigation = useStackNavigation();
  const { id: assessmentId, definition, currency } = assessment;
  const { yearlyPrice } = definition;
  const isDraft = assessment.status === 'draft';
  const editAction = {
    label: 'Edit details',
    onPress: () => navigation.navigate('AssessmentEditor', { assessmentId }),
  };
  return (
    <>
      <Section
        title="Prices"
        action={{
          label: 'Edit prices',
          onPress: () => navigation.navigate('AssessmentPrices', { assessmentId }),
        }}
      >
        <Card>
          <DetailRow
            label="Wholesale cost"
            value={formatMoney(definition.wholesaleCost, currency)}
          />
          <DetailRow
            label="Yearly price"
            value={yearlyPrice === null ? 'Not offered' : formatMoney(yearlyPrice, currency)}
          />
        </Card>
      </Section>
      <Section title="Details" action={isDraft ? editAction : undefined}>
        <Card>
          <DetailRow label="Category" value={definition.category} />
          <DetailRow
            label="Time"
            value={`${definition.durationMin} min, ${definition.isTimed ? 'timed' : 'no limit'}`}
          />
          <DetailRow label="Total score" value={definition.hasTotalScore ? 'Yes' : 'No'} />
          {definition.description ? <Text variant="caption">{definition.description}</Text> : null}
        </Card>
      </Section>
      {!isDraft && (
        <Banner
          tone="muted"
          icon="lock-outline"
          message="Questions, scales and scores are locked. To change them, duplicate this assessment."
        />
      )}
    </>
  );
}
