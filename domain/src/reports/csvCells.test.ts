import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, instantAt } from '../time.ts';
import { spreadsheetsMisread, textCell, timeCellsIn } from './csvCells.ts';

test.each([
  ['Saltillo', 'Saltillo'],
  ['Muñoz, "Norte"', '"Muñoz, ""Norte"""'],
  ['a;b', '"a;b"'],
  ['=1+1', "'=1+1"],
  ['+52 81 5550', "'+52 81 5550"],
  ['-A1', "'-A1"],
  ['@SUM(A1,A2)', `"'@SUM(A1,A2)"`],
  ['call first;=1+1', `"call first;'=1+1"`],
  ['call first; "=1+1', `"call first; ""'=1+1"`],
  ['Gate 2\r\n@SUM(A1)\t-1', `"Gate 2\r\n'@SUM(A1)\t'-1"`],
  ['ABC-123 + 1=2', 'ABC-123 + 1=2'],
  [null, ''],
])('%s is written as %s', (text, cell) => {
  expect(textCell(text)).toBe(cell);
});

test('knows which texts a spreadsheet would turn into other numbers or dates', () => {
  const misread = ['00417', '123456789012', '12E3', '12-3', '3/4', 'MAR-2027', '1.50'];
  const safe = ['417', 'S-00417', 'ABC-123', 'May', 'Saltillo', ''];
  expect([...misread, ...safe].filter(spreadsheetsMisread)).toEqual(misread);
});

test.each([
  ['America/Tijuana', '2027-03-13'],
  ['America/Tijuana', '2027-11-06'],
  ['Australia/Lord_Howe', '2027-04-02'],
  ['Asia/Kathmandu', '2026-12-30'],
])('times in %s from %s are those on its clocks', (timeZone, day) => {
  const timeCell = timeCellsIn(timeZone);
  // Swedish writes times as the file does.
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const agrees = fc.property(fc.nat(3 * DAY), (elapsed) => {
    const time = Date.parse(day) + elapsed;
    expect(timeCell(instantAt(time))).toBe(clock.format(time));
  });
  fc.assert(agrees, { seed: 1, numRuns: 500 });
});
