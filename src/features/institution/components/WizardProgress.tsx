import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components';
import { useTheme } from '@/hooks/useTheme';
import { radius } from '@/theme/tokens';

interface WizardProgressProps {
  title: string;
  stepIndex: number;
  stepCount: number;
}

export function WizardProgress({ title, stepIndex, stepCount }: WizardProgressProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Row aria-hidden style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? colors.brand : colors.track },
            ]}
          />
        ))}
      </Row>
      <Column aria-live="polite">
        <Text variant="small" weight="regular" color="muted">
          Step {stepIndex + 1} of {stepCount}
        </Text>
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  segments: { gap: 6 },
  segment: { borderRadius: radius.round, flex: 1, height: 6 },
});
