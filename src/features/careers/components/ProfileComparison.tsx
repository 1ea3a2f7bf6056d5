import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Card, Section, Text } from '@/components';
import { describeActivities, INTERESTS } from '@/components/careers/careerLabels';
import { RadarChart } from '@/components/charts/RadarChart';
import { formatPercent } from '@/utils/text';

interface ProfileComparisonProps {
  career: Schemas['CareerDetail'];
  isOwn: boolean;
}

export function ProfileComparison({ career, isOwn }: ProfileComparisonProps): ReactElement {
  const { comparisons } = career;
  const hasProfile = comparisons.some(({ candidateRatio }) => candidateRatio !== null);
  const candidateLabel = isOwn ? 'you' : 'the candidate';
  const descriptions = comparisons.map(({ interest, occupationRatio, candidateRatio }) => {
    const candidateValue =
      candidateRatio === null ? '' : `, ${candidateLabel} ${formatPercent(candidateRatio)}`;
    return `${INTERESTS[interest].name}: this career ${formatPercent(occupationRatio)}${candidateValue}`;
  });
  return (
    <Section title={hasProfile ? 'How it fits' : 'Interests it calls for'}>
      <Card>
        <RadarChart
          description={descriptions.join('. ')}
          axes={comparisons.map(({ interest, candidateRatio, occupationRatio }) => ({
            label: INTERESTS[interest].name,
            ratio: candidateRatio ?? occupationRatio,
          }))}
          comparisonRatios={
            hasProfile ? comparisons.map(({ occupationRatio }) => occupationRatio) : undefined
          }
          legend={hasProfile ? `Solid: ${candidateLabel} · Dashed: this career` : undefined}
        />
        <Text>{explainFit(career, isOwn)}</Text>
      </Card>
    </Section>
  );
}

function explainFit(
  { topInterests, sharedInterests }: Schemas['CareerDetail'],
  isOwn: boolean,
): string {
  const audience = `This work suits people who like ${describeActivities(topInterests) || 'a bit of everything'}.`;
  if (sharedInterests.length === 0) {
    return audience;
  }
  if (sharedInterests.length === topInterests.length) {
    return `${audience} ${isOwn ? 'So do you.' : 'So does this candidate.'}`;
  }
  return `${audience} ${isOwn ? 'You like' : 'This candidate likes'} ${describeActivities(sharedInterests)} too.`;
}
