import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Field, ListCard, ListRow, SelectionMark } from '@/components';
import { toggleItem } from '@/utils/selection';

import type { ProfileValues } from '../profileForm';

const INTEREST_OPTIONS = [
  { value: 'realistic', title: 'Realistic', subtitle: 'Trades, engineering, farming' },
  { value: 'investigative', title: 'Investigative', subtitle: 'Science, medicine, software' },
  { value: 'artistic', title: 'Artistic', subtitle: 'Design, writing, performing' },
  { value: 'social', title: 'Social', subtitle: 'Teaching, nursing, counselling' },
  { value: 'enterprising', title: 'Enterprising', subtitle: 'Business, law, leadership' },
  { value: 'conventional', title: 'Conventional', subtitle: 'Finance, logistics, records' },
] as const;

export function InterestAreasField({ control }: { control: Control<ProfileValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'interestAreas' });
  return (
    <Field label="Interest areas" hint="Choose up to 3. Candidates who share them see you first." error={fieldState.error?.message}>
      <ListCard>
        {INTEREST_OPTIONS.map(({ value, ...texts }) => {
          const isChecked = field.value.includes(value);
          return (
            <ListRow key={value} {...texts} selection={{ role: 'checkbox', isChecked }} trailing={<SelectionMark isChecked={isChecked} />} onPress={() => field.onChange(toggleItem(field.value, value))} />
          );
        })}
      </ListCard>
    </Field>
  );
}
