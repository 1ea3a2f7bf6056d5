import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { hasErrorCode } from '@/api/errors';
import { Banner, Button, ErrorBanner, Screen, ScreenHeader, ScrollBody } from '@/components';
import { PasswordField } from '@/components/passwords/PasswordField';
import { useChangePassword } from '@/hooks/api/useProfile';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { currentPasswordSchema, newPasswordSchema } from '@/utils/passwords';

const passwordChangeSchema = object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactElement {
  const changePassword = useChangePassword();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(values =>
    changePassword.mutate(values, { onSuccess: () => leaveScreen() }),
  );
  const isPasswordWrong = hasErrorCode(changePassword.error, 'invalid_credentials');

  return (
    <Screen
      header={<ScreenHeader title="Change password" backKind="close" />}
      footer={
        <Button label="Save password" isBusy={changePassword.isPending} onPress={submitForm} />
      }
    >
      <ScrollBody>
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          error={isPasswordWrong ? 'This is not your current password' : undefined}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label="New password"
          isNew
          onSubmitEditing={submitForm}
        />
        {!isPasswordWrong && <ErrorBanner error={changePassword.error} />}
        <Banner
          tone="muted"
          message="You stay signed in here. Your other devices are signed out."
        />
      </ScrollBody>
    </Screen>
  );
}
