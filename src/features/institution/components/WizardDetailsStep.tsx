import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { ChoiceTiles, FormTextField } from '@/components';
import { FormSelectField } from '@/components/forms/FormSelectField';
import { INSTITUTION_TYPES } from '@/components/institution/institutionTypes';
import { getDeviceTimeZone } from '@/utils/dates';

import { CURRENCY_FIELD_PROPS, NAME_FIELD_PROPS, TIME_ZONE_FIELD_PROPS } from './detailFieldProps';
import type { FoundingDetails } from '../detailsSchemas';
import type { RegionChoices } from '../regionChoices';
import { suggestRegion } from '../regionDefaults';

interface WizardDetailsStepProps {
  form: UseFormReturn<FoundingDetails>;
  countries: Schemas['CountryOption'][];
  choices: RegionChoices;
}

export function WizardDetailsStep({
  form,
  countries,
  choices,
}: WizardDetailsStepProps): ReactElement {
  const { control } = form;
  const { field: typeField } = useController({ control, name: 'type' });

  function applyCountry(code: string): void {
    const region = suggestRegion(
      countries.find(country => country.code === code),
      getDeviceTimeZone(),
    );
    form.setValue('currency', region.currency);
    form.setValue('timeZone', region.timeZone);
    form.clearErrors(['currency', 'timeZone']);
  }

  return (
    <>
      <FormTextField control={control} {...NAME_FIELD_PROPS} />
      <ChoiceTiles
        label="Type"
        hint={
          typeField.value === 'individual'
            ? 'You will be its administrator and its mentor. Change roles with Switch institution in the menu.'
            : undefined
        }
        options={Object.values(INSTITUTION_TYPES)}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <FormSelectField
        control={control}
        name="country"
        label="Country"
        icon="earth"
        options={choices.country}
        onSelect={applyCountry}
      />
      <FormSelectField control={control} {...CURRENCY_FIELD_PROPS} options={choices.currency} />
      <FormSelectField control={control} {...TIME_ZONE_FIELD_PROPS} options={choices.timeZone} />
    </>
  );
}
