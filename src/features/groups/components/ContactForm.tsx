import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { type InferType, object, string } from 'yup';

import { describeError } from '@/api/describeError';
import { hasErrorCode } from '@/api/errors';
import {
  Button,
  EMAIL_FIELD_PROPS,
  ErrorBanner,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createTextSchema, emailSchema } from '@/utils/validation';

const contactSchema = object({
  fullName: createTextSchema('Enter the candidate’s name'),
  email: emailSchema,
  phone: string().trim().defined(),
});

type Contact = InferType<typeof contactSchema>;

interface ContactFormProps {
  title: string;
  submitLabel: string;
  defaultValues: Contact;
  request: { isPending: boolean; error: Error | null };
  onSubmit(contact: Contact, onSuccess: () => void): void;
  children: ReactNode;
}

/** The screen that takes a candidate's name, email and phone. */
export function ContactForm({
  title,
  submitLabel,
  defaultValues,
  request,
  onSubmit,
  children,
}: ContactFormProps): ReactElement {
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: yupResolver(contactSchema),
    defaultValues,
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(contact => onSubmit(contact, () => leaveScreen()));
  const { error } = request;
  const emailError = hasErrorCode(error, 'duplicate_candidate') ? describeError(error) : undefined;
  const phoneError = hasErrorCode(error, 'invalid_phone') ? describeError(error) : undefined;

  return (
    <Screen
      header={<ScreenHeader title={title} backKind="close" />}
      footer={<Button label={submitLabel} isBusy={request.isPending} onPress={submitForm} />}
    >
      <ScrollBody>
        {!emailError && !phoneError && <ErrorBanner error={error} />}
        <FormTextField
          control={control}
          name="fullName"
          label="Full name"
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('email')}
        />
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_FIELD_PROPS}
          error={emailError}
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('phone')}
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone (optional)"
          icon="phone-outline"
          error={phoneError}
          inputMode="tel"
          autoComplete="off"
        />
        {children}
      </ScrollBody>
    </Screen>
  );
}
