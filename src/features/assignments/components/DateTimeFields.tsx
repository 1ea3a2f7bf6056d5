import type { ReactElement } from 'react';

import { DateField, EqualRow, Field, type FieldProps } from '@/components';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useInstitution } from '@/hooks/useSession';

interface DateTimeFieldsProps extends FieldProps {
  value: Date;
  onChange(value: Date): void;
}

/** A date and a time of day in the institution's time zone. */
export function DateTimeFields({
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldsProps): ReactElement {
  const { timeZone } = useInstitution();
  const minimumDate = new Date(useCurrentTime());
  const sharedProps = { value, onChange, timeZone, isLabelHidden: true };
  return (
    <Field {...fieldProps}>
      <EqualRow>
        <DateField
          {...sharedProps}
          label={`${fieldProps.label} on`}
          mode="date"
          minimumDate={minimumDate}
        />
        <DateField {...sharedProps} label={`${fieldProps.label} at`} mode="time" />
      </EqualRow>
    </Field>
  );
}
