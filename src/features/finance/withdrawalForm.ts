import { object, type ObjectSchema, string, type StringSchema } from 'yup';

import type { Schemas } from '@/api/types';
import { formatMoney, parseAmount } from '@/utils/money';
import { createAmountSchema, createTextSchema } from '@/utils/validation';

type PayoutMethod = Schemas['PayoutMethod'];

export const EMPTY_WITHDRAWAL = {
  amount: '',
  method: 'mobile_money' as PayoutMethod,
  holderName: '',
  providerName: '',
  phoneNumber: '',
  accountNumber: '',
  lastFour: '',
  recipientReference: '',
};

export type WithdrawalValues = typeof EMPTY_WITHDRAWAL;

function requireForMethod(method: PayoutMethod, schema: StringSchema): StringSchema<string> {
  return string()
    .defined()
    .when('method', { is: method, then: () => schema });
}

export function createWithdrawalSchema({
  balance,
  minimumWithdrawal,
  currency,
}: Schemas['FinanceSummary']): ObjectSchema<WithdrawalValues> {
  return object({
    amount: createAmountSchema(currency)
      .test(
        'minimum',
        `The smallest withdrawal is ${formatMoney(minimumWithdrawal, currency)}`,
        text => (parseAmount(text, currency) ?? minimumWithdrawal) >= minimumWithdrawal,
      )
      .test(
        'maximum',
        `This is more than your balance of ${formatMoney(balance, currency)}`,
        text => (parseAmount(text, currency) ?? balance) <= balance,
      ),
    method: string<PayoutMethod>().required(),
    holderName: createTextSchema('Enter the name on the account'),
    providerName: createTextSchema('Enter the name of the provider'),
    phoneNumber: requireForMethod(
      'mobile_money',
      string()
        .trim()
        .matches(/^\+?([ ()-]*\d){7,15}$/, 'Enter the whole phone number'),
    ),
    accountNumber: requireForMethod(
      'bank_transfer',
      string()
        .trim()
        .matches(/^([ -]?[0-9a-z]){6,34}$/i, 'Enter an account number or IBAN'),
    ),
    lastFour: requireForMethod(
      'card',
      string()
        .trim()
        .matches(/^\d{4}$/, 'Enter only the last four digits'),
    ),
    recipientReference: requireForMethod('card', createTextSchema('Enter the recipient reference')),
  });
}

export function buildDestination(
  values: WithdrawalValues,
): Schemas['WithdrawalCreate']['destination'] {
  const {
    method,
    holderName,
    providerName,
    phoneNumber,
    accountNumber,
    lastFour,
    recipientReference,
  } = values;
  switch (method) {
    case 'mobile_money':
      return { method, holderName, providerName, phoneNumber };
    case 'bank_transfer':
      return { method, holderName, providerName, accountNumber };
    case 'card':
      return { method, holderName, providerName, lastFour, recipientReference };
  }
}
