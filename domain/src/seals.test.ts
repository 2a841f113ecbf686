import { describe, expect, test } from 'vitest';
import { minute, tripUnderTest } from '../test/tripUnderTest.ts';
import { sealDiffers, withSealHidden } from './seals.ts';

test.each([
  ['KT-550913', "kt'550913"],
  ['KT-550913', 'KTß550913'],
  ['KT-550913', '\u202AKT\u2011550913\u200B\u202C'],
  ['KT-550913', 'KT/550913'],
  ['A-1, B-2', 'B-2, A-1'],
  ['A-1, B-2', 'b2/a1;'],
  ['A-1, B-2', 'A-1 B-2'],
])('%s and %s are one seal', (expected, outgoing) => {
  expect(sealDiffers(expected, outgoing)).toBe(false);
});

test.each([
  ['KT-550913', 'KT-550931'],
  ['KT-550913', '550913-KT'],
  ['A-1, B-2', 'A-1'],
  ['A-1, B-2', 'A-2, B-1'],
  ['A-1, A-1, B-2', 'A-1, B-2, B-2'],
  ['Ж-100', 'Д-100'],
])('%s and %s differ', (expected, outgoing) => {
  expect(sealDiffers(expected, outgoing)).toBe(true);
});

test('only the seal that is kept from someone is hidden, however it is spelt', () => {
  expect(
    ['s 100', 'S-99', null].map((seal_no) => withSealHidden({ seal_no }, 'S-100').seal_no),
  ).toEqual(['hidden until departure', 'S-99', null]);
  expect(withSealHidden({ seal_no: 'S-100' }, null).seal_no).toBe('S-100');
});

describe('a departure dated before a replacement', () => {
  const leavesWith = (seal_no, times) => {
    const trip = tripUnderTest().reach('billed');
    trip.at(30).add('seal_replaced', { seal_no: 'S-200' });
    trip.at(31).add('departure', { seal_no, ...times });
    return trip.trip;
  };

  test('is explained by it, if the replacement was entered first', () => {
    expect(leavesWith('S-200', { occurred_at: minute(20) })).toMatchObject({
      expected_seal: 'S-200',
      seal_mismatch: false,
    });
  });

  test('is not explained by one that was entered later, and only synced first', () => {
    expect(leavesWith('S-200', { captured_at: minute(20) }).seal_mismatch).toBe(true);
  });

  test('is right to have the earlier seal', () => {
    expect(leavesWith('S-100', { occurred_at: minute(20) }).seal_mismatch).toBe(false);
  });
});
