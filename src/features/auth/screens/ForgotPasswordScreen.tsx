import { yupResolver } from '@hookform/resolvers/yup';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { type InferType, object } from 'yup';

import {
  Button,
  EMAIL_FIELD_PROPS,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { PasswordField } from '@/components/passwords/PasswordField';
import { useRequestPasswordReset, useResetPassword } from '@/hooks/api/useAuth';
import { useRouteParams } from '@/hooks/useRouteParams';
import { newPasswordSchema } from '@/utils/passwords';
import { emailSchema } from '@/utils/validation';

import { AuthErrorBanner } from '../components/AuthErrorBanner';
import { ResendCode } from '../components/ResendCode';
import { SixDigitCodeStep } from '../components/SixDigitCodeStep';
import { StepIntro } from '../components/StepIntro';

const TITLE = 'Reset password';

const resetSchema = object({ email: emailSchema, newPassword: newPasswordSchema });

type ResetValues = InferType<typeof resetSchema>;

export function ForgotPasswordScreen(): ReactElement {
  const { email, nextLinkPath } = useRouteParams<'ForgotPassword'>();
  const requestReset = useRequestPasswordReset();
  const resetPassword = useResetPassword(nextLinkPath);
  const [sentValues, setSentValues] = useState<ResetValues | null>(null);
  const { control, handleSubmit, setFocus, setValue } = useForm({
    resolver: yupResolver(resetSchema),
    defaultValues: { email, newPassword: '' },
  });
  usePreventRemove(sentValues !== null && !resetPassword.isSuccess, returnToForm);

  function returnToForm(): void {
    // The next person on a shared phone could otherwise reveal the password.
    setValue('newPassword', '');
    setSentValues(null);
  }

  const sendCode = handleSubmit(values => {
    resetPassword.reset();
    requestReset.mutate(values, { onSuccess: () => setSentValues(values) });
  });

  if (sentValues) {
    return (
      <SixDigitCodeStep
        title={TITLE}
        submitLabel="Change password"
        submission={resetPassword}
        autoFocus
        alternative={<ResendCode request={requestReset} onResend={sendCode} />}
        onSubmit={(code, onError) => resetPassword.mutate({ ...sentValues, code }, { onError })}
      >
        <StepIntro
          icon="email-check-outline"
          title="Check your mail"
          message={`If ${sentValues.email} has an account, we sent it a 6-digit code.`}
        />
      </SixDigitCodeStep>
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={TITLE} />}
      footer={<Button label="Send code" isBusy={requestReset.isPending} onPress={sendCode} />}
    >
      <ScrollBody>
        <StepIntro
          icon="lock-reset"
          title="Choose a new password"
          message="We will mail you a code to confirm it is you, then sign out your other devices."
        />
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_FIELD_PROPS}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label="New password"
          isNew
          onSubmitEditing={sendCode}
        />
        <AuthErrorBanner error={requestReset.error} onRetry={sendCode} />
      </ScrollBody>
    </Screen>
  );
}
