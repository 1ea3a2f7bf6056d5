import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, Row, Touchable } from '@/components';
import { useServices } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import type { BrandColors } from '@/theme/createTheme';
import { MIN_TOUCH_SIZE, PLATFORM_COLORS, radius } from '@/theme/tokens';

const SWATCHES: Record<string, BrandColors> = {
  Blue: { primaryColor: '#1A5E9A', secondaryColor: '#0F766E' },
  Green: PLATFORM_COLORS,
  Purple: { primaryColor: '#86198F', secondaryColor: '#BE185D' },
  Red: { primaryColor: '#B91C1C', secondaryColor: '#881337' },
  Yellow: { primaryColor: '#EAB308', secondaryColor: '#F59E0B' },
  Slate: { primaryColor: '#334155', secondaryColor: '#1E3A8A' },
};

interface ColorSwatchesProps {
  value: BrandColors;
  onChange(colors: BrandColors): void;
}

export function ColorSwatches({ value, onChange }: ColorSwatchesProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  return (
    <Row role="radiogroup" aria-label="Suggested colors" style={styles.row}>
      {Object.entries(SWATCHES).map(([label, swatch]) => {
        const isSelected = swatch.primaryColor === value.primaryColor;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={[layout.center, styles.ring, isSelected && { borderColor: colors.brand }]}
            onPress={() => {
              haptics.playFeedback('selection');
              onChange(swatch);
            }}
          >
            <View style={[styles.swatch, { backgroundColor: swatch.primaryColor }]} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, justifyContent: 'space-between' },
  ring: {
    borderColor: 'transparent',
    borderRadius: radius.round,
    borderWidth: 2,
    height: MIN_TOUCH_SIZE,
    width: MIN_TOUCH_SIZE,
  },
  swatch: { borderRadius: radius.round, height: 36, width: 36 },
});
