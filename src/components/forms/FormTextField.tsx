import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { fonts } from '@/theme/tokens';
import type { Currency } from '@/utils/money';

import { TextField, type TextFieldProps } from './TextField';
import { Text } from '../common/Text';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export const EMAIL_FIELD_PROPS = {
  label: 'Email',
  icon: 'email-outline',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextFieldProps;

/** A TextField bound to react-hook-form, so `setFocus(name)` and errors reach it. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      inputRef={field.ref}
      value={field.value}
      error={fieldState.error?.message ?? fieldProps.error}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}

/** Holds the text as typed. Validate it with `createAmountSchema`, read it with `parseAmount`. */
export function FormAmountField<Values extends FieldValues>({
  currency,
  ...fieldProps
}: FormTextFieldProps<Values> & { currency: Currency }): ReactElement {
  return (
    <FormTextField
      inputMode={currency.exponent === 0 ? 'numeric' : 'decimal'}
      placeholder={(0).toFixed(currency.exponent)}
      leading={
        <Text variant="subtitle" color="muted">
          {currency.code}
        </Text>
      }
      style={styles.amount}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  amount: { fontFamily: fonts.bold, fontSize: 22, fontVariant: ['tabular-nums'], minHeight: 52 },
});
