import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Field, type FieldProps, useFieldBoxStyle } from './Field';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText || placeholder}`}
        onPress={onPress}
        style={useFieldBoxStyle(!!fieldProps.error)}
      >
        {icon && <Icon name={icon} size={20} color="muted" />}
        <Text color={valueText ? 'text' : 'muted'} numberOfLines={2} style={styles.value}>
          {valueText || placeholder}
        </Text>
        <Icon name="chevron-down" size={20} color="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The chevron's glyph has its own margin. Without the gap, a date fits half of a small phone.
  value: { flex: 1, marginRight: -spacing.md, paddingVertical: spacing.xs },
});
