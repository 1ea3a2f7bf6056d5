import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  useController,
  useFormState,
} from 'react-hook-form';

import type { AssignmentValues } from '../../assignmentForm';

interface BoundFieldProps<Value> {
  value: Value;
  error: string | undefined;
  onChange(value: Value): void;
}

/** Binds a picker to the form field `name`. A change also revalidates `dependentName`. */
export function useFieldProps<Name extends FieldPath<AssignmentValues>>(
  control: Control<AssignmentValues>,
  name: Name,
  dependentName?: FieldPath<AssignmentValues>,
): BoundFieldProps<FieldPathValue<AssignmentValues, Name>> {
  const { isSubmitted } = useFormState({ control });
  const rules = { deps: isSubmitted ? dependentName : undefined };
  const { field, fieldState } = useController({ control, name, rules });
  return { value: field.value, error: fieldState.error?.message, onChange: field.onChange };
}
