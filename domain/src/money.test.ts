import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountText, moneyText, readAmount } from './money.ts';

test.each(['1250', '1250.00', '1250,00', '1,250', '1,250.00', '1.250,00', '1 250,0', ' $1,250. '])(
  '"%s" is 1,250.00',
  (typed) => expect(readAmount(typed)).toEqual({ minor: 125000 }),
);

test.each([
  ['19.99', 1999],
  ['.5', 50],
  ['1.250.000', 125000000],
  ['1,25,000.50', 12500050],
])('"%s" is %i in minor units', (typed, minor) => expect(readAmount(typed)).toEqual({ minor }));

test.each([
  ['1.250', '1.250 is ambiguous. Type 1250 or 1.25'],
  ['', 'Amount is required'],
  ['0.00', 'Amount must be above 0'],
  ['-5', 'Amount must be above 0'],
  ['9'.repeat(15), 'Amount can be at most 90,071,992,547,409.91'],
  ...['12.3456', '0,250', '1,2,3', '1e3', 'ten'].map((typed) => [
    typed,
    'Amount must be a number with at most 2 decimals, like 1250.00',
  ]),
])('"%s" is refused', (typed, problem) => expect(readAmount(typed)).toEqual({ problem }));

test.each([
  ['$18,430.50 MXN', 'MXN', 1843050],
  ['$18,430.50 M.N.', 'MXN', 1843050],
  ['mxn $ 18430.5', 'MXN', 1843050],
  ['R$\u00A02.310,75', 'BRL', 231075],
  ['US$1,250', 'USD', 125000],
  ['1.250,00 €', 'EUR', 125000],
  ['S/. 1,250.00', 'PEN', 125000],
  ['Q1,250.00', 'GTQ', 125000],
  ['Rs.1,25,000', 'INR', 12500000],
  ["1'250.00", 'USD', 125000],
  ['1’250’000,50', 'EUR', 125000050],
  ["$1'250,000.50", 'MXN', 125000050],
  ['$ 1´250.000', 'COP', 125000000],
])('"%s" in %s is %i', (typed, currency, minor) => {
  expect(readAmount(typed, currency)).toEqual({ minor });
});

test.each([
  ['$1,250.00 USD', 'MXN', 'Amount is in USD, but the currency chosen is MXN'],
  ['R$ 2.310,75', 'MXN', 'Amount is in R$, but the currency chosen is MXN'],
  ['$1,250.00', 'EUR', 'Amount is in $, but the currency chosen is EUR'],
  ['€1.250 EUR', 'EUR', '1.250 is ambiguous. Type 1250 or 1.25'],
  ['12 USD 50', 'USD', 'Amount must be a number with at most 2 decimals, like 1250.00'],
  ["12'50", 'EUR', 'Amount must be a number with at most 2 decimals, like 1250.00'],
  ['MXN', 'MXN', 'Amount is required'],
])('"%s" in %s is refused', (typed, currency, problem) => {
  expect(readAmount(typed, currency)).toEqual({ problem });
});

test('any amount reads back from the way it is shown', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: Number.MAX_SAFE_INTEGER }), (minor) => {
      expect(readAmount(amountText(minor))).toEqual({ minor });
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test('every currency shows two decimals', () => {
  expect(moneyText(125000, 'COP')).toBe('1,250.00 COP');
});
