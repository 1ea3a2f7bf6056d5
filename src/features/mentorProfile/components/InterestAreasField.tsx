import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Field, IconCircle, ListCard, ListRow, SelectionMark } from '@/components';
import { INTERESTS } from '@/components/careers/careerLabels';
import { toggleId } from '@/utils/selection';

import type { ProfileValues } from '../profileForm';

const INTEREST_OPTIONS = [
  { value: 'realistic', examples: 'Trades, engineering, farming' },
  { value: 'investigative', examples: 'Science, medicine, software' },
  { value: 'artistic', examples: 'Design, writing, performing' },
  { value: 'social', examples: 'Teaching, nursing, counselling' },
  { value: 'enterprising', examples: 'Business, law, leadership' },
  { value: 'conventional', examples: 'Finance, logistics, records' },
] as const;

export function InterestAreasField({ control }: { control: Control<ProfileValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'interestAreas' });
  return (
    <Field
      label="Interest areas"
      hint="Choose up to 3. Candidates who share them see you first."
      error={fieldState.error?.message}
    >
      <ListCard>
        {INTEREST_OPTIONS.map(({ value, examples }) => {
          const { name, icon, tone } = INTERESTS[value];
          const isChecked = field.value.includes(value);
          return (
            <ListRow
              key={value}
              title={name}
              subtitle={examples}
              leading={<IconCircle icon={icon} tone={tone} size={36} />}
              selection={{ role: 'checkbox', isChecked }}
              trailing={<SelectionMark isChecked={isChecked} />}
              onPress={() => field.onChange(toggleId(field.value, value))}
            />
          );
        })}
      </ListCard>
    </Field>
  );
}
