import { expect, test } from 'vitest';
import { cancellationSchema, newTripSchema, tripEditSchema } from './trips.ts';

const typed = {
  center_id: '0B6F1C1E-6A0B-4C57-9D0A-3F0F6C1B2A11',
  code: ' mty-7a ',
  destination: ' Saltillo ',
  carrier: 'Norte',
  unit_plate: 'abc 123',
  trailer_no: ' ',
  driver_name: 'Luis',
  planned_load_at: '2027-01-07T10:00:00-06:00',
};

test('a trip is tidied as it is read', () => {
  expect(newTripSchema.parse(typed)).toEqual({
    ...typed,
    center_id: typed.center_id.toLowerCase(),
    code: 'MTY-7A',
    destination: 'Saltillo',
    unit_plate: 'ABC123',
    trailer_no: null,
    planned_load_at: '2027-01-07T16:00:00.000Z',
  });
});

test.each([
  '2027-01-07T16:00Z',
  '2027-01-07T10:00-06:00',
  '2027-01-07T10:00:00-06',
  '2027-01-07T21:30:00+0530',
  '2027-01-07T16:00:00.000400+00:00',
])('%s is an ISO 8601 time', (planned_load_at) => {
  expect(newTripSchema.parse({ ...typed, planned_load_at })).toEqual(newTripSchema.parse(typed));
});

test.each([
  [{ destination: '  ' }, 'Destination is required'],
  [{ carrier: undefined }, 'Carrier is required'],
  [{ carrier: 7 }, 'Carrier must be text'],
  [{ driver_name: 'x'.repeat(201) }, 'Driver name can have at most 200 characters'],
  [{ driver_name: 'Luis \ud83d' }, 'Driver name has a character that cannot be stored'],
  [{ unit_plate: 'AB 12' }, 'Plate must be 5 to 10 letters, digits or hyphens'],
  [{ unit_plate: 'ÑAB-123' }, 'Plate must be 5 to 10 letters, digits or hyphens'],
  [{ code: 'T-1' }, 'Trip code must be 4 to 20 characters'],
  [{ code: 'T'.repeat(21) }, 'Trip code must be 4 to 20 characters'],
  [{ planned_load_at: '2027-02-30T10:00:00Z' }, 'Planned loading time must be an ISO 8601 time'],
  [{ planned_load_at: '2027-01-07T10:00' }, 'Planned loading time must be an ISO 8601 time'],
  [{ planned_load_at: '0027-01-07T10:00:00Z' }, 'must be between the years 2000 and 2199'],
])('%j is refused', (fields, message) => {
  expect(newTripSchema.safeParse({ ...typed, ...fields }).error.issues[0].message).toMatch(message);
});

test('invisible marks are dropped from every text', () => {
  const pasted = (text) => `\u202A\u200B ${text.replace(/\w/, '$&\u00AD\u200D')}\u200C\u202C\x1D`;
  const fields = ['code', 'destination', 'carrier', 'unit_plate', 'driver_name'];
  const marked = Object.fromEntries(fields.map((field) => [field, pasted(typed[field])]));
  expect(newTripSchema.parse({ ...typed, ...marked })).toEqual(newTripSchema.parse(typed));
});

test.each([
  ['an emoji', '👩\u200D🔧 ❤\uFE0F\u200D🔥 1\uFE0F\u20E3'],
  ['Persian', 'می\u200Cرود'],
  ['Malayalam', 'അവന്\u200D'],
  ['lines and tabs', 'a\tb\r\nc'],
  ['nothing but a mark', '\u200B'],
])('%s is kept whole', (_, destination) => {
  expect(newTripSchema.parse({ ...typed, destination }).destination).toBe(destination);
});

test('limits count characters as people do', () => {
  expect(newTripSchema.safeParse({ ...typed, carrier: '🚚'.repeat(200) }).success).toBe(true);
});

test('an edit tells clearing a field from leaving it alone', () => {
  expect(tripEditSchema.parse({ version: 1, notes: '' })).toStrictEqual({
    version: 1,
    notes: null,
  });
});

test('a reason that is long enough only with its invisible marks keeps them', () => {
  const reason = '\u202Alate\u202C';
  expect(cancellationSchema.parse({ reason })).toEqual({ reason });
});

test('spaces do not count toward a reason for cancelling', () => {
  expect(cancellationSchema.safeParse({ reason: ' late ' }).error.issues[0].message).toBe(
    'Reason must be at least 5 characters',
  );
});
