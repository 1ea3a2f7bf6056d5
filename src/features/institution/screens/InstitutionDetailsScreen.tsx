import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useMemo } from 'react';
import { useForm } from 'react-hook-form';

import {
  Banner,
  Button,
  FormSkeleton,
  FormTextField,
  QueryFallback,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { FormSelectField } from '@/components/forms/FormSelectField';
import {
  useChangeInstitutionSettings,
  useInstitutionSettings,
  useRegionOptions,
} from '@/hooks/api/useInstitutionSettings';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useInstitution } from '@/hooks/useSession';

import {
  CURRENCY_FIELD_PROPS,
  NAME_FIELD_PROPS,
  TIME_ZONE_FIELD_PROPS,
} from '../components/detailFieldProps';
import { detailsSchema } from '../detailsSchemas';
import { buildRegionChoices } from '../regionChoices';

export function InstitutionDetailsScreen(): ReactElement {
  const { name, timeZone, currency } = useInstitution();
  const isCurrencyLocked = useInstitutionSettings().data?.isCurrencyLocked;
  const regions = useRegionOptions();
  const choices = useMemo(() => regions.data && buildRegionChoices(regions.data), [regions.data]);
  const changeSettings = useChangeInstitutionSettings();
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(detailsSchema),
    defaultValues: { name, timeZone, currency: currency.code },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const saveDetails = handleSubmit(details =>
    changeSettings.mutate(details, { onSuccess: () => leaveScreen() }),
  );

  return (
    <Screen
      header={<ScreenHeader title="Center details" backKind="close" />}
      footer={
        <Button label="Save details" isBusy={changeSettings.isPending} onPress={saveDetails} />
      }
    >
      <ScrollBody>
        <FormTextField control={control} {...NAME_FIELD_PROPS} />
        {choices ? (
          <>
            <FormSelectField
              control={control}
              {...TIME_ZONE_FIELD_PROPS}
              options={choices.timeZone}
            />
            {isCurrencyLocked ? (
              <Banner
                tone="muted"
                icon="lock-outline"
                message={`Your currency stays ${currency.code}, because you have subscribed to an assessment.`}
              />
            ) : (
              <FormSelectField
                control={control}
                {...CURRENCY_FIELD_PROPS}
                options={choices.currency}
              />
            )}
          </>
        ) : (
          <QueryFallback query={regions} skeleton={<FormSkeleton fieldCount={2} />} isInline />
        )}
      </ScrollBody>
    </Screen>
  );
}
