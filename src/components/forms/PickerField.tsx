import type { ReactElement } from 'react';

import { Field, type FieldProps, useFieldBoxStyle } from './Field';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { layout } from '../layout/styles';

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
        <Text color={valueText ? 'text' : 'muted'} numberOfLines={2} style={layout.fill}>
          {valueText || placeholder}
        </Text>
        <Icon name="chevron-down" size={20} color="muted" />
      </Touchable>
    </Field>
  );
}
