import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { boolean, type InferType, object } from 'yup';

import {
  Button,
  ChoiceTiles,
  EMAIL_FIELD_PROPS,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { PasswordField } from '@/components/passwords/PasswordField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { newPasswordSchema } from '@/utils/passwords';
import { createTextSchema, emailSchema } from '@/utils/validation';

import { AuthErrorBanner } from './AuthErrorBanner';
import { StepIntro } from './StepIntro';

const registrationSchema = object({
  isFounder: boolean().defined(),
  fullName: createTextSchema('Enter your name'),
  email: emailSchema,
  password: newPasswordSchema,
});

export type Registration = InferType<typeof registrationSchema>;

const PURPOSE_OPTIONS = [
  { value: true, label: 'Set up a career center', icon: 'office-building-outline' },
  { value: false, label: 'Join an institution', icon: 'account-school-outline' },
] as const;

interface RegistrationFormProps {
  defaultValues: Registration;
  canFound: boolean;
  submission: { isPending: boolean; error: Error | null };
  onSubmit(registration: Registration): void;
}

export function RegistrationForm({
  defaultValues,
  canFound,
  submission,
  onSubmit,
}: RegistrationFormProps): ReactElement {
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(registrationSchema),
    defaultValues,
  });
  const { field: purpose } = useController({ control, name: 'isFounder' });
  const submitForm = handleSubmit(values => onSubmit(values));
  useDiscardGuard(formState.isDirty);

  return (
    <Screen
      header={<ScreenHeader title="Create an account" />}
      footer={<Button label="Continue" isBusy={submission.isPending} onPress={submitForm} />}
    >
      <ScrollBody>
        <StepIntro
          icon="account-plus-outline"
          title="Tell us who you are"
          message="We will confirm your email with a code."
        />
        {canFound && (
          <ChoiceTiles
            label="I am here to"
            options={PURPOSE_OPTIONS}
            value={purpose.value}
            onChange={purpose.onChange}
          />
        )}
        <FormTextField
          control={control}
          name="fullName"
          label="Full name"
          icon="account-outline"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('email')}
        />
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_FIELD_PROPS}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField control={control} name="password" isNew onSubmitEditing={submitForm} />
        <AuthErrorBanner error={submission.error} onRetry={submitForm} />
      </ScrollBody>
    </Screen>
  );
}
