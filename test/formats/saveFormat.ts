// Saves a small yard as this release stores it. Run it once for each released format:
//   npx tsx test/formats/saveFormat.ts 2
import { execFileSync } from 'node:child_process';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE } from '@outgate/domain';
import { startTestServer } from '../../backend/test/testServer.ts';
import { accepted, eventFor, testYard } from '../../backend/test/testTrips.ts';
import { repliesTo } from './replies.ts';

const folder = join(import.meta.dirname, process.argv[2]);
await mkdir(folder);

const server = await startTestServer();
const yard = await testYard(server, { code: 'MTY', name: 'Monterrey' });
const { center, dock, traffic, agent, supervisor } = yard;

const advanceSlowly = async (trip, fields?) => {
  server.clock.advance(65 * MINUTE);
  return yard.advance(trip, fields);
};

let flagged = await yard.addTrip('assigned', { trailer_no: 'R-77', notes: 'Frío, "no apilar"' });
while (flagged.status !== 'billed') ({ trip: flagged } = await advanceSlowly(flagged));
await advanceSlowly(flagged, { seal_no: 'S-999' });
await accepted(
  traffic.patch(`/trips/${flagged.id}/billing`, { amount_minor: 9_876_543_210, reason: 'Typo' }),
);

const cancelled = await yard.addTrip('arrived', { code: 'OWN-CODE' });
const incident = { note: 'Dented door', photo_paths: [await yard.addPhoto(cancelled)] };
await accepted(agent.post('/events', eventFor(cancelled, 'incident', incident)));
await accepted(traffic.patch(`/trips/${cancelled.id}`, { version: 2, carrier: 'Muñoz' }));
await accepted(traffic.post(`/trips/${cancelled.id}/cancel`, { reason: 'Unit unfit' }));

const unbilled = await yard.addTrip('loaded');
const { event: billing } = await advanceSlowly(unbilled);
await accepted(traffic.post(`/events/${billing.id}/void`, { reason: 'Wrong trip' }));

const center_id = center.id;
await accepted(supervisor.patch(`/docks/${dock.id}`, { active: false }));
await accepted(supervisor.post('/event-types', { center_id, label: 'Wash', requires_photo: true }));
await accepted(supervisor.put('/thresholds', { center_id, status: 'billed', max_minutes: null }));

const lists = ['board', 'trips', 'docks', 'event-types', 'thresholds', 'users', 'admin-log'];
const records = await Promise.all([flagged, cancelled, unbilled].map(yard.recordOf));
const photos = records.flatMap(({ events }) => events.flatMap((event) => event.photo_paths));
const replies = await repliesTo(supervisor, [
  '/me',
  ...lists.map((list) => `/${list}?center=${center_id}`),
  `/trips?center=${center_id}&q=owncode`,
  `/reports?center=${center_id}&from=2027-01-07&to=2027-01-07`,
  ...records.map(({ trip }) => `/trips/${trip.id}`),
  ...photos.flatMap((path) => [`/photos/${path}`, `/photos/${path}?size=thumbnail`]),
]);
const { token } = supervisor;
const saved = { savedAt: server.clock.now(), token, center_id, loadedTrip: unbilled.id, replies };

// Plain statements without psql's own commands, so that reading it back needs no PostgreSQL tools.
const options = ['--inserts', '--no-owner', '--no-privileges', '--no-comments'];
const dump = execFileSync('pg_dump', [...options, server.database.url], { encoding: 'utf8' });
await writeFile(join(folder, 'database.sql'), dump.replace(/^(--.*|\\.*)?\n/gm, ''));
await writeFile(join(folder, 'replies.json'), JSON.stringify(saved));
await cp(server.photoFolder, join(folder, 'photos'), { recursive: true });
await server.close();
