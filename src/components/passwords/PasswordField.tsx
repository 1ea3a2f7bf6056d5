import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { MIN_PASSWORD_LENGTH } from '@/utils/passwords';

import { FormTextField } from '../forms/FormTextField';
import type { TextFieldProps } from '../forms/TextField';

interface PasswordFieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Shows the rule, and lets the password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      label="Password"
      icon="lock-outline"
      hint={
        isNew ? `At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.` : undefined
      }
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      {...fieldProps}
    />
  );
}
