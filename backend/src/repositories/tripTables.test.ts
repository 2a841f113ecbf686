import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';
import { testYard } from '../../test/testTrips.ts';

const server = await startTestServer();
afterAll(server.close);
const { traffic, supervisor, addTrip, advance, recordOf } = await testYard(server);
const elsewhere = await testYard(server);

// A departed trip with a voided billing, a live one, a correction and a photo.
const { event: mistake } = await advance(await addTrip('loaded'));
const voiding = await supervisor.post(`/events/${mistake.id}/void`, { reason: 'Wrong trip' });
const { trip } = await advance((await advance(voiding.data.trip)).trip);
await traffic.patch(`/trips/${trip.id}/billing`, { amount_minor: 1, reason: 'Typo' });
const { events } = await recordOf(trip);

it.each([
  ...['trips', 'trip_events', 'billings', 'trip_changes', 'photos'].flatMap((table) => [
    `DELETE FROM ${table}`,
    `TRUNCATE ${table} CASCADE`,
  ]),
  `UPDATE trips SET code = 'OTHER'`,
  `UPDATE trip_events SET seal_no = 'S-999' WHERE type_key = 'departure'`,
  `UPDATE trip_events SET extra_fields = '{"added": true}' WHERE NOT voided`,
  `UPDATE trip_events SET occurred_at = occurred_at - interval '1 hour' WHERE NOT voided`,
  `UPDATE trip_events SET void_reason = 'Reworded' WHERE voided`,
  `UPDATE trip_events SET voided = false, void_reason = null, voided_at = null, voided_by = null,
     voided_by_name = null WHERE voided`,
  `UPDATE billings SET amount_minor = 5 WHERE voided`,
  `UPDATE trip_changes SET reason = 'Reworded'`,
  `UPDATE photos SET file = 'another'`,
])('keeps the record from: %s', async (sql) => {
  await expect(server.pool.query(sql)).rejects.toThrow('is a permanent record');
});

it.each([
  [`status = 'lost'`, 'trips_status_check'],
  [`status = 'cancelled'`, 'trips_cancellation_check'],
  [`unit_plate = 'abc'`, 'trips_unit_plate_check'],
  [`version = revision + 1`, 'trips_version_check'],
  [`carrier = ' '`, 'short_text_check'],
  [`dock_id = (SELECT id FROM docks WHERE center_id <> trips.center_id)`, 'dock_id_fkey'],
])('refuses a trip with %s', async (assignment, constraint) => {
  await expect(server.pool.query(`UPDATE trips SET ${assignment}`)).rejects.toThrow(constraint);
});

const insert = (table, row) =>
  server.pool.query(`INSERT INTO ${table} SELECT * FROM json_populate_record(null::${table}, $1)`, [
    row,
  ]);

it.each([
  ['another center’s dock', { dock_id: elsewhere.dock.id }, 'dock_id_fkey'],
  ['an unknown type', { type_key: 'party' }, 'type_key_fkey'],
  ['a revision already used', { revision: 1 }, 'trip_id_revision_key'],
  ['no photo', { photo_paths: [] }, 'evidence_check'],
  ['a void that nobody made', { voided: true }, 'void_check'],
])('refuses a departure with %s', async (_what, flaw, constraint) => {
  const sound = { ...events.at(-1), id: trip.id, center_id: trip.center_id, revision: 99 };
  await expect(insert('trip_events', { ...sound, ...flaw })).rejects.toThrow(constraint);
});

it('refuses a second live billing', async () => {
  await expect(insert('billings', { ...events[0], ...mistake.billing })).rejects.toThrow(
    'billings_one_live_per_trip',
  );
});
