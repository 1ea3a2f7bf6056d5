import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { object } from 'yup';

import type { Schemas } from '@/api/types';
import { createTextSchema, emailSchema } from '@/utils/validation';

import { EMAIL_FIELD_PROPS, FormTextField } from '../forms/FormTextField';

type StaffContactForm = UseFormReturn<Schemas['StaffContact']>;

const contactSchema = object({
  fullName: createTextSchema('Enter their name'),
  email: emailSchema,
});

export function useStaffContactForm(): StaffContactForm {
  return useForm({
    resolver: yupResolver(contactSchema),
    defaultValues: { fullName: '', email: '' },
  });
}

export function StaffContactFields({ form }: { form: StaffContactForm }): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="fullName"
        label="Full name"
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        autoComplete="off"
        enterKeyHint="done"
      />
    </>
  );
}
