import type { ReactElement } from 'react';

import { Column, DateField, Field, type FieldProps, Row } from '@/components';
import { useServices } from '@/hooks/useRuntime';
import { useHasLargeText } from '@/hooks/useScreenLayout';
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
  const minimumDate = new Date(useServices().clock.getCurrentTime());
  const flexBasis = useHasLargeText() ? '100%' : 0;
  const sharedProps = { value, onChange, timeZone, isLabelHidden: true };
  return (
    <Field {...fieldProps}>
      <Row gap="sm" align="stretch" isWrapping>
        <Column style={{ flexBasis, flexGrow: 5 }}>
          <DateField
            {...sharedProps}
            label={`${fieldProps.label} on`}
            mode="date"
            minimumDate={minimumDate}
          />
        </Column>
        <Column style={{ flexBasis, flexGrow: 4 }}>
          <DateField {...sharedProps} label={`${fieldProps.label} at`} mode="time" />
        </Column>
      </Row>
    </Field>
  );
}
