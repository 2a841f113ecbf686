import { memoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import { SYSTEM_EVENT_KEYS, eventName, isOtherEvent, nextMoves, takesField } from '@outgate/domain';
import { randomUUID } from 'expo-crypto';
import fc from 'fast-check';
import { SAMPLE_FIELDS } from '../../../../domain/test/sampleFields.ts';
import savedQueue from '../../../test/fixtures/queue-format-1.json';
import { queuedFields, readOp } from './pendingOp';
import { expectedVersion, projectTrip } from './projection';

const NOW = '2027-01-07T16:00:00.000Z';

test('a projected trip is the trip that the server makes of the same events', async () => {
  const play = async (status, picks) => {
    const api = memoryApi({ now: () => Date.parse(NOW) });
    const center = api.addCenter();
    const docks = [api.addDock(center), api.addDock(center)];
    const { yard, user } = api.signIn('operations', center);
    const seen = await api.makeTrip(center, { status });
    const { path } = await yard.uploadPhoto({
      id: randomUUID(),
      trip_id: seen.id,
      file: { uri: '' },
    });
    const ops = [];

    for (const pick of picks) {
      const before = projectTrip(seen, ops);
      const choices = [
        ...nextMoves('operations', before.status),
        ...SYSTEM_EVENT_KEYS.filter(isOtherEvent),
      ];
      const type_key = choices[pick % choices.length];
      const dock = takesField(type_key, 'dock_id') ? docks[pick % 2] : undefined;
      const payload = {
        trip_id: seen.id,
        type_key,
        trip_version: expectedVersion(before, type_key),
        occurred_at: NOW,
        ...queuedFields(type_key, { ...SAMPLE_FIELDS, seal_no: `S-${pick}`, dock_id: dock?.id }),
      };
      const id = randomUUID();
      const type_label = eventName(type_key);
      ops.push({ id, owner: user, type_label, state: 'pending', payload, dock_label: dock?.label });

      const { trip } = await yard.recordEvent({
        ...payload,
        id,
        photo_paths: [path],
      });
      expect(projectTrip(seen, ops)).toEqual({ ...trip, revision: seen.revision });
      // A push can bring the result before the reply clears the op.
      expect(projectTrip(trip, ops.slice(-1))).toEqual(trip);
    }
  };
  const statuses = fc.constantFrom('assigned', 'arrived', 'loading', 'billed');
  await fc.assert(fc.asyncProperty(statuses, fc.array(fc.nat(23)), play), { seed: 1, numRuns: 60 });
});

test.each([
  [2, 'D1'],
  [3, 'D2'],
])('a queued send that saw version %i leaves a billed unit at %s', async (trip_version, label) => {
  const api = memoryApi();
  const trip = await api.makeTrip(api.addCenter(), { status: 'billed' });
  const payload = { type_key: 'dock_assigned', dock_id: 'other', trip_version };
  const op = { state: 'pending', owner: {}, payload, dock_label: 'D2' };
  expect(projectTrip(trip, [op]).dock_label).toBe(label);
});

test.each([
  ['gate:exit', {}, {}, 1],
  ['gate:exit', {}, { raises_flag: true }, 2],
  ['gate:entry', { seen: { driver_name: 'Ana' } }, { seen: { driver_name: 'ANA' } }, 1],
  ['gate:entry', { seen: { driver_name: 'Ana' } }, { seen: { driver_name: 'Eva' } }, 2],
])('a %s with %j, queued again with %j, shows %i flags', async (type_key, theirs, mine, count) => {
  const api = memoryApi({ now: () => Date.parse(NOW) });
  const center = api.addCenter();
  const { yard, user } = api.signIn('operations', center);
  const { id: trip_id } = await api.makeTrip(center, { status: 'loading' });
  const { trip } = await yard.recordEvent({ id: randomUUID(), trip_id, type_key, ...theirs });

  const payload = { trip_id, type_key, occurred_at: NOW, ...mine };
  const op = { id: randomUUID(), state: 'pending', owner: user, payload };
  const { flags } = projectTrip(trip, [op]);
  expect(flags).toHaveLength(count);
  expect((await yard.recordEvent({ ...payload, id: op.id })).trip.flags).toEqual(flags);
});

test('an incident that the first release queued is flagged, before and after it is sent', async () => {
  const api = memoryApi({ now: () => Date.parse(NOW) });
  const center = api.addCenter();
  const { yard, user } = api.signIn('operations', center);
  const seen = await api.makeTrip(center, { minutesAgo: 120 });
  const saved = readOp(Object.values(savedQueue.storage)[0]);
  const payload = { ...saved.payload, trip_id: seen.id, type_key: 'incident' };

  const { flags } = projectTrip(seen, [{ ...saved, owner: user, type_label: 'Incident', payload }]);
  expect(flags).toMatchObject([{ title: 'Incident', note: 'Left door dented' }]);
  expect((await yard.recordEvent({ ...payload, id: saved.id })).trip.flags).toEqual(flags);
});
