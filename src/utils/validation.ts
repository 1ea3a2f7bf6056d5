import { string, type StringSchema } from 'yup';

import { type Currency, parseAmount } from './money';

export const MAX_NAME_LENGTH = 120;
export const MAX_LONG_TEXT_LENGTH = 4000;

export const emailSchema = string()
  .trim()
  .required('Enter an email address')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: 'This is not an email address',
    excludeEmptyString: true,
  });

export function createTextSchema(
  requiredMessage: string,
  maxLength = MAX_NAME_LENGTH,
): StringSchema<string> {
  return string()
    .trim()
    .required(requiredMessage)
    .max(maxLength, `Use at most ${maxLength} characters`);
}

export function createAmountSchema(currency: Currency): StringSchema<string> {
  const formatMessage =
    currency.exponent === 0
      ? `Enter a whole amount in digits only: ${currency.code} has no decimals`
      : `Enter an amount with at most ${currency.exponent} decimals and no thousands separator`;
  return string()
    .required('Enter an amount')
    .test('amount', formatMessage, text => !text || parseAmount(text, currency) !== null);
}
