import type { ReactElement } from 'react';

import { EmptyState } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function NoScalesState({ assessmentId }: { assessmentId: string }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="chart-bar"
      title="Start with a scale"
      message="A scale is one thing that the assessment measures. Every question counts toward one."
      action={{
        label: 'Add a scale',
        onPress: () => navigation.navigate('ScaleEditor', { assessmentId, scaleIndex: 0 }),
      }}
    />
  );
}
