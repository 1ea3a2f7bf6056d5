import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import type { Schemas } from '@/api/types';
import { Button, Chip, ErrorBanner, FormTextField, Row, Sheet } from '@/components';
import { useSetExtraTime } from '@/hooks/api/useAssignments';

const MAX_EXTRA_TIME_MIN = 600;
const PRESET_PERCENTS = [25, 50, 100];

const extraTimeSchema = object({
  minutes: string()
    .defined()
    .test(
      'minutes',
      `Enter a number from 0 to ${MAX_EXTRA_TIME_MIN}`,
      text => /^\d+$/.test(text) && Number(text) <= MAX_EXTRA_TIME_MIN,
    ),
});

interface ExtraTimeSheetProps {
  participant: Schemas['Participant'];
  durationMin: number;
  onClose(): void;
}

export function ExtraTimeSheet({
  participant,
  durationMin,
  onClose,
}: ExtraTimeSheetProps): ReactElement {
  const setExtraTime = useSetExtraTime(participant.attemptId);
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(extraTimeSchema),
    defaultValues: { minutes: String(participant.extraTimeMin) },
  });
  const submitForm = handleSubmit(({ minutes }) =>
    setExtraTime.mutate({ extraTimeMin: Number(minutes) }, { onSuccess: onClose }),
  );
  return (
    <Sheet title={`Extra time for ${participant.fullName}`} onClose={onClose}>
      <FormTextField
        control={control}
        name="minutes"
        label="Extra minutes"
        hint={`Added to the usual ${durationMin} minutes. The closing time still applies.`}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Row gap="sm" isWrapping>
        {PRESET_PERCENTS.map(percent => (
          <Chip
            key={percent}
            label={`+${percent}%`}
            onPress={() =>
              setValue('minutes', String(Math.ceil((durationMin * percent) / 100)), {
                shouldValidate: true,
              })
            }
          />
        ))}
      </Row>
      <ErrorBanner error={setExtraTime.error} />
      <Button label="Save" isBusy={setExtraTime.isPending} onPress={submitForm} />
    </Sheet>
  );
}
