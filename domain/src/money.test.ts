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
