import { expect, test } from 'vitest';
import { minute, refusalOf, traffic, tripUnderTest } from '../../test/tripUnderTest.ts';

test('an edit records who changed what, and leaves alone what it does not name', () => {
  const trip = tripUnderTest().at(3);
  const edit = { version: 1, carrier: 'Sur', destination: 'Saltillo', driver_name: undefined };
  expect(trip.apply('editTrip', edit, traffic).change).toMatchObject({
    made_at: minute(3),
    made_by_name: 'Tere',
    fields: [{ field: 'carrier', from: 'Norte', to: 'Sur' }],
  });
  expect(trip.trip).toMatchObject({ carrier: 'Sur', driver_name: 'Luis', version: 2 });
  expect(refusalOf(() => trip.apply('editTrip', edit))).toMatch('version_mismatch');
  expect(trip.apply('editTrip', { ...edit, version: 2 }).changed).toBe(false);
});

test('correcting billing changes the figures, and no status, time or version', () => {
  const trip = tripUnderTest().reach('departed');
  const before = trip.trip;
  const { change } = trip
    .at(90)
    .apply('correctBilling', { amount_minor: 152000, reason: 'Typo' }, traffic);

  expect(change.fields).toEqual([{ field: 'amount_minor', from: 125000, to: 152000 }]);
  expect(trip.record.billing).toMatchObject({ amount_minor: 152000, document_no: 'F-1' });
  expect(trip.trip).toEqual({ ...before, revision: before.revision + 1, updated_at: minute(90) });
});
