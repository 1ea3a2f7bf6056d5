import type { ReactElement } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';

import { SwitchRow } from '@/components';

export function FormSwitchRow<Values extends FieldValues>({
  title,
  subtitle,
  ...controllerProps
}: UseControllerProps<Values> & { title: string; subtitle: string }): ReactElement {
  const { field } = useController(controllerProps);
  return (
    <SwitchRow title={title} subtitle={subtitle} value={field.value} onChange={field.onChange} />
  );
}
