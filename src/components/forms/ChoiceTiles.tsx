import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { useServices } from '@/hooks/useRuntime';
import { useHasLargeText } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { createTint } from '@/theme/colors';
import type { ThemeColors } from '@/theme/createTheme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Row } from '../layout/Flex';

interface ChoiceTilesProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** The fill and border of any tile or row that can be chosen. */
export function getChoiceColors(colors: ThemeColors, isSelected: boolean): ViewStyle {
  return isSelected
    ? { backgroundColor: createTint(colors.brand), borderColor: colors.brand }
    : { backgroundColor: colors.surface, borderColor: colors.border };
}

/** A segmented single choice, up to three to a row. */
export function ChoiceTiles<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceTilesProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const hasTwoColumns = useHasLargeText() || options.length === 4;
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} gap="sm" align="stretch" isWrapping>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              style={[
                styles.tile,
                hasTwoColumns && styles.halfTile,
                getChoiceColors(colors, isSelected),
              ]}
              onPress={() => {
                haptics.playFeedback('selection');
                onChange(option.value);
              }}
            >
              {option.icon && <Icon name={option.icon} color={isSelected ? 'brand' : 'muted'} />}
              <Text variant="label" align="center" maxFontSizeMultiplier={1.4}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    flexBasis: '30%',
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
  halfTile: { flexBasis: '45%' },
});
