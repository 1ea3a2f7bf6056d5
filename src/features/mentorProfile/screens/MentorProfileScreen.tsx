import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import {
  Button,
  ChoiceTiles,
  FormSkeleton,
  FormTextField,
  QueryBody,
  Screen,
  ScreenHeader,
} from '@/components';
import { useMentorProfile, useSaveMentorProfile } from '@/hooks/api/useMentors';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { MAX_LONG_TEXT_LENGTH } from '@/utils/validation';

import { InterestAreasField } from '../components/InterestAreasField';
import {
  createProfileRequest,
  createProfileValues,
  profileSchema,
  type ProfileValues,
} from '../profileForm';

const SESSION_LENGTH_OPTIONS = [15, 20, 30, 45, 60, 90].map(value => ({
  value,
  label: `${value} min`,
}));

export function MentorProfileScreen(): ReactElement {
  const navigation = useStackNavigation();
  const query = useMentorProfile();
  const saveProfile = useSaveMentorProfile();
  const { control, formState, handleSubmit } = useForm<ProfileValues>({
    resolver: yupResolver(profileSchema),
    values: createProfileValues(query.data),
    resetOptions: { keepDirtyValues: true },
  });
  const leaveScreen = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);
  const isNew = query.data === null;

  const submitForm = handleSubmit(values =>
    saveProfile.mutate(createProfileRequest(values), {
      onSuccess: () =>
        leaveScreen(isNew ? () => navigation.replace('MentorAvailability') : undefined),
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title="Mentor profile" backKind="close" />}
      footer={
        query.data !== undefined && (
          <Button
            label={isNew ? 'Save and set your hours' : 'Save profile'}
            isBusy={saveProfile.isPending}
            onPress={submitForm}
          />
        )
      }
    >
      <QueryBody query={query} skeleton={<FormSkeleton />}>
        {() => (
          <>
            <FormTextField
              control={control}
              name="headline"
              label="Headline"
              placeholder="Your job, in a few words"
            />
            <FormTextField
              control={control}
              name="about"
              label="About you"
              placeholder="Your path so far, and what you can help with"
              multiline
              maxLength={MAX_LONG_TEXT_LENGTH}
            />
            <FormTextField
              control={control}
              name="languages"
              label="Languages"
              hint="Separate them with commas."
              icon="translate"
              autoCapitalize="words"
            />
            <InterestAreasField control={control} />
            <Controller
              control={control}
              name="sessionLengthMin"
              render={({ field }) => (
                <ChoiceTiles
                  label="Session length"
                  options={SESSION_LENGTH_OPTIONS}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            <FormTextField
              control={control}
              name="location"
              label="Location or link"
              hint="A candidate sees this only after you accept their request."
              icon="map-marker-outline"
              autoCapitalize="none"
            />
            <FormTextField
              control={control}
              name="menteeLimit"
              label="Most candidates at a time"
              hint="At this number, new candidates can no longer request you."
              icon="account-group-outline"
              inputMode="numeric"
              maxLength={3}
            />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
