import {
  formatAmount,
  formatAmountInput,
  formatMoney,
  formatSignedAmount,
  parseAmount,
} from './money';

const UGX = { code: 'UGX', exponent: 0 };
const USD = { code: 'USD', exponent: 2 };
const KWD = { code: 'KWD', exponent: 3 };

test.each([
  ['12,50', USD, 1250],
  ['12.5', USD, 1250],
  ['19.99', USD, 1999],
  ['.5', USD, 50],
  [' 1 250 ', USD, 125_000],
  ['2505', UGX, 2505],
  ['1.005', KWD, 1005],
])('parseAmount reads %j in %j', (text, currency, expected) => {
  expect(parseAmount(text, currency)).toBe(expected);
});

test.each([
  ['2505.50', UGX],
  ['1,250', USD],
  ['1,250.00', USD],
  ['-5', USD],
  ['1e3', USD],
  ['.', USD],
  ['', USD],
])('parseAmount refuses %j in %j', (text, currency) => {
  expect(parseAmount(text, currency)).toBeNull();
});

test.each([
  [UGX, '1,254'],
  [USD, '12.54'],
  [KWD, '1.254'],
])('formatAmount shows the decimals of %j', (currency, expected) => {
  expect(formatAmount(1254, currency)).toBe(expected);
});

test('formatMoney puts the minus sign before the symbol', () => {
  expect(formatMoney(-50, USD)).toBe('−$0.50');
});

test('formatSignedAmount gives zero no sign', () => {
  expect([1500, 0, -200].map(amount => formatSignedAmount(amount, USD))).toEqual([
    '+15.00',
    '0.00',
    '−2.00',
  ]);
});

test.each([0, 1, 500, 1999, 999_999_999_999])('formatAmountInput of %d is read back', amount => {
  expect(parseAmount(formatAmountInput(amount, KWD), KWD)).toBe(amount);
});
