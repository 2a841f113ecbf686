// Saves a small yard as this release stores it. Run it once for each released format:
//   npx tsx test/formats/saveFormat.ts 3
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE } from '@outgate/domain';
import { startTestServer } from '../../backend/test/testServer.ts';
import { accepted, eventFor, testYard } from '../../backend/test/testTrips.ts';
import { importList, repliesTo } from './replies.ts';

const folder = join(import.meta.dirname, process.argv[2]);
await mkdir(folder);

const server = await startTestServer();
const yard = await testYard(server, { code: 'MTY', name: 'Monterrey' });
const { center, dock, traffic, agent, supervisor } = yard;
const center_id = center.id;

const advanceSlowly = async (trip, fields?) => {
  server.clock.advance(65 * MINUTE);
  return yard.advance(trip, fields);
};

const recordLater = (path, event) => {
  server.clock.advance(MINUTE);
  return accepted(agent.post(path, event));
};
const onTrip = (trip, key, fields?) => recordLater('/events', eventFor(trip, key, fields));
const withNoTrip = async (type_key, fields) =>
  (await recordLater('/yard-events', { id: randomUUID(), center_id, type_key, ...fields })).event;
const clearFlag = ({ id }) =>
  accepted(traffic.post(`/events/${id}/clear-flag`, { reason: 'Seen' }));

let flagged = await yard.addTrip('assigned', { trailer_no: 'R-77', notes: 'Frío, "no apilar"' });
while (flagged.status !== 'billed') ({ trip: flagged } = await advanceSlowly(flagged));
await advanceSlowly(flagged, { seal_no: 'S-999' });
await accepted(
  traffic.patch(`/trips/${flagged.id}/billing`, { amount_minor: 9_876_543_210, reason: 'Typo' }),
);

const cancelled = await yard.addTrip('arrived', { code: 'OWN-CODE' });
const incident = { note: 'Dented door', photo_paths: [await yard.addPhoto(cancelled)] };
await onTrip(cancelled, 'incident', incident);
await accepted(traffic.patch(`/trips/${cancelled.id}`, { version: 2, carrier: 'Muñoz' }));
await accepted(traffic.post(`/trips/${cancelled.id}/cancel`, { reason: 'Unit unfit' }));

const unbilled = await yard.addTrip('loaded');
const { event: billing } = await advanceSlowly(unbilled);
await accepted(traffic.post(`/events/${billing.id}/void`, { reason: 'Wrong trip' }));

let replaced = await yard.addTrip('arrived', { code: 'REPLACED', carrier: 'Carga Sierra' });
const checks = [
  { item: 'Floor', passed: false },
  { item: 'Roof', passed: true },
];
const { event: inspection } = await onTrip(replaced, 'inspection', { checks });
await onTrip(replaced, 'gate:exit', { turned_away: true });
const seen = { unit_plate: 'NEW-456', trailer_no: 'C-12', driver_name: 'Elena Ríos' };
await onTrip(replaced, 'gate:entry', { seen });
await clearFlag(inspection);
const papers = { seal_no: 'T-55', document_no: 'G-900' };
while (replaced.status !== 'billed') ({ trip: replaced } = await yard.advance(replaced, papers));
await onTrip(replaced, 'dock:left');

const atDock = await yard.addTrip('loading', { code: 'AT-DOCK', unit_plate: 'DCK-789' });
await accepted(traffic.post(`/trips/${atDock.id}/cancel`, { reason: 'No stock' }));

const yardEvents = [
  await withNoTrip('incident', { note: 'Cut fence' }),
  await withNoTrip('incident', { ...incident, note: 'Spill' }),
  await withNoTrip('gate:entry', { seen: { unit_plate: 'VIS-001', driver_name: 'Rosa Luna' } }),
  await withNoTrip('gate:entry', { seen: { unit_plate: 'VIS-002' } }),
  await withNoTrip('gate:exit', { seen: { unit_plate: 'VIS-002' } }),
  await withNoTrip('yard:present', { seen: { unit_plate: 'VIS-001' } }),
];
await clearFlag(yardEvents[0]);

// After the edit, only what the imports stored ties the list's row to its trip.
const list = `Destination,Carrier,Plate,Driver,Driver phone,Planned loading
León,Carga Sierra,IMP-001,Hugo Paz,81 5555 0101,2027-01-08 08:00`;
await importList(traffic, list.replace('0101', '0100'));
const [{ trip: imported }] = await importList(traffic, list);
const replanned = { unit_plate: 'IMP-002', planned_load_at: '2027-01-12T15:00:00Z' };
await accepted(traffic.patch(`/trips/${imported.id}`, { version: 2, ...replanned }));

const addKey = (access) => accepted(supervisor.post('/keys', { center_id, name: access, access }));
const [liveKey, revokedKey] = [await addKey('traffic'), await addKey('board')];
await accepted(supervisor.delete(`/keys/${revokedKey.key.id}`));

await accepted(supervisor.patch(`/docks/${dock.id}`, { active: false }));
const wash = { label: 'Wash', requires_photo: true, raises_flag: true, checklist: ['Dry'] };
await accepted(supervisor.post('/event-types', { center_id, ...wash }));
await accepted(supervisor.put('/thresholds', { center_id, status: 'billed', max_minutes: null }));

const lists = ['board', 'trips', 'docks', 'event-types', 'thresholds', 'users', 'admin-log'];
const trips = [flagged, cancelled, unbilled, replaced, atDock, imported];
const records = await Promise.all(trips.map(yard.recordOf));
const photos = records.flatMap(({ events }) => events.flatMap((event) => event.photo_paths));
const replies = await repliesTo(supervisor, [
  '/me',
  ...lists.map((list) => `/${list}?center=${center_id}`),
  `/keys?center=${center_id}`,
  `/trips?center=${center_id}&q=owncode`,
  `/trips?center=${center_id}&q=new456`,
  `/events?center=${center_id}&from=2027-01-07&to=2027-01-07`,
  `/reports?center=${center_id}&from=2027-01-07&to=2027-01-07`,
  ...records.map(({ trip }) => `/trips/${trip.id}`),
  ...yardEvents.map(({ id }) => `/yard-events/${id}`),
  ...photos.flatMap((path) => [`/photos/${path}`, `/photos/${path}?size=thumbnail`]),
]);

// A cursor counts this PostgreSQL's transactions. It is set back to one that every other has passed.
const feed = await accepted(supervisor.get('/changes', { center: center_id, limit: 2 }));
const cursor = Buffer.from(feed.cursor, 'base64url')
  .toString()
  .replace(/"next":\d+/, '"next":1');

const saved = {
  savedAt: server.clock.now(),
  token: supervisor.token,
  center_id,
  loadedTrip: unbilled.id,
  nextCode: 'MTY-1004',
  keys: { live: liveKey.token, revoked: revokedKey.token },
  list,
  feed: {
    cursor: Buffer.from(cursor).toString('base64url'),
    codesRead: feed.items.map(({ trip }) => trip.code),
  },
  replies,
};

// Plain statements without psql's own commands, so that reading it back needs no PostgreSQL tools.
const options = ['--inserts', '--no-owner', '--no-privileges', '--no-comments'];
const dump = execFileSync('pg_dump', [...options, server.database.url], { encoding: 'utf8' });
await writeFile(join(folder, 'database.sql'), dump.replace(/^(--.*|\\.*)?\n/gm, ''));
await writeFile(join(folder, 'replies.json'), JSON.stringify(saved));
await cp(server.photoFolder, join(folder, 'photos'), { recursive: true });
await server.close();
