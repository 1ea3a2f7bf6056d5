import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { describeError } from '@/api/describeError';
import { hasErrorCode } from '@/api/errors';
import {
  Banner,
  Button,
  ErrorBanner,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { useUpdateProfile } from '@/hooks/api/useProfile';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIdentity } from '@/hooks/useSession';
import { createTextSchema } from '@/utils/validation';

const MAX_PHONE_LENGTH = 40;

const profileSchema = object({
  fullName: createTextSchema('Enter your name'),
  phone: string().trim().defined(),
});

export function EditProfileScreen(): ReactElement {
  const { user } = useIdentity();
  const updateProfile = useUpdateProfile();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: { fullName: user.fullName, phone: user.phone ?? '' },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(values =>
    updateProfile.mutate(values, { onSuccess: () => leaveScreen() }),
  );
  const isPhoneRefused = hasErrorCode(updateProfile.error, 'invalid_phone');

  return (
    <Screen
      header={<ScreenHeader title="Edit details" backKind="close" />}
      footer={<Button label="Save" isBusy={updateProfile.isPending} onPress={submitForm} />}
    >
      <ScrollBody>
        <FormTextField
          control={control}
          name="fullName"
          label="Full name"
          hint="Staff see this name, and it appears on reports."
          icon="account-outline"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('phone')}
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          hint="Optional. Start with + and your country code."
          error={isPhoneRefused ? describeError(updateProfile.error) : undefined}
          icon="phone-outline"
          inputMode="tel"
          autoComplete="tel"
          maxLength={MAX_PHONE_LENGTH}
          onSubmitEditing={submitForm}
        />
        {!isPhoneRefused && <ErrorBanner error={updateProfile.error} />}
        <Banner
          tone="muted"
          icon="email-outline"
          message={`You sign in as ${user.email}. This cannot be changed.`}
        />
      </ScrollBody>
    </Screen>
  );
}
