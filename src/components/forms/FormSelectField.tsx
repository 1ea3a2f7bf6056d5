import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import type { Option } from './OptionSheet';
import type { PickerFieldProps } from './PickerField';
import { SelectField } from './SelectField';

interface FormSelectFieldProps<Values extends FieldValues> extends Pick<
  PickerFieldProps,
  'label' | 'hint' | 'icon'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  options: readonly Option<string>[];
  onSelect?: (value: string) => void;
}

/** A SelectField bound to react-hook-form. */
export function FormSelectField<Values extends FieldValues>({
  control,
  name,
  onSelect,
  ...fieldProps
}: FormSelectFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField<string>
      {...fieldProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={value => {
        field.onChange(value);
        onSelect?.(value);
      }}
    />
  );
}
