import { getNumberFormatter } from './formatters';

export interface Currency {
  code: string;
  exponent: number;
}

const AMOUNT_PATTERN = /^(\d{0,9})(?:[.,](\d*))?$/;

function formatMinorUnits(
  amountMinor: number,
  currency: Currency,
  options: Intl.NumberFormatOptions,
): string {
  const magnitude = getNumberFormatter({
    minimumFractionDigits: currency.exponent,
    maximumFractionDigits: currency.exponent,
    ...options,
  }).format(Math.abs(amountMinor) / 10 ** currency.exponent);
  return amountMinor < 0 ? `−${magnitude}` : magnitude;
}

/** With the currency symbol: "$1,250.00". */
export function formatMoney(amountMinor: number, currency: Currency): string {
  return formatMinorUnits(amountMinor, currency, { style: 'currency', currency: currency.code });
}

/** Without the currency symbol: "1,250.00". */
export function formatAmount(amountMinor: number, currency: Currency): string {
  return formatMinorUnits(amountMinor, currency, {});
}

/** As a change of balance: "+15.00" or "−2.00". */
export function formatSignedAmount(amountMinor: number, currency: Currency): string {
  return (amountMinor > 0 ? '+' : '') + formatAmount(amountMinor, currency);
}

/** As a person would type it, which `parseAmount` reads back: "5" or "12.50". */
export function formatAmountInput(amountMinor: number, currency: Currency): string {
  const amount = amountMinor / 10 ** currency.exponent;
  return amount.toFixed(Number.isInteger(amount) ? 0 : currency.exponent);
}

/** Returns minor units, or null for text that is not an amount or has excess precision. */
export function parseAmount(text: string, currency: Currency): number | null {
  const [, whole = '', fraction = ''] = AMOUNT_PATTERN.exec(text.replace(/\s/g, '')) ?? [];
  if ((!whole && !fraction) || fraction.length > currency.exponent) {
    return null;
  }
  return Number(whole + fraction.padEnd(currency.exponent, '0'));
}

/** For `text` that `createAmountSchema` has accepted. */
export function parseValidAmount(text: string, currency: Currency): number {
  const amountMinor = parseAmount(text, currency);
  if (amountMinor === null) {
    throw new Error(`text ${JSON.stringify(text)} is not an amount of ${currency.code}`);
  }
  return amountMinor;
}
