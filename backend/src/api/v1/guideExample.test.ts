import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, it } from 'vitest';
import { testKey } from '../../../test/testKey.ts';
import { START, startTestServer } from '../../../test/testServer.ts';
import { importingYard } from '../../../test/tripLists.ts';

const server = await startTestServer();
const folder = await mkdtemp(join(tmpdir(), 'outgate-example-'));
afterAll(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

const guide = await readFile(new URL('../../../../docs/api-example.md', import.meta.url), 'utf8');
for (const [, name, code] of guide.matchAll(/```js\n\/\/ (\S+\.mjs)[^\n]*\n(.*?)```/gs)) {
  await writeFile(join(folder, name), code);
}

const yard = await importingYard(server);
const env = {
  OUTGATE_URL: await server.listen(),
  OUTGATE_KEY: (await testKey(server, yard, 'traffic')).token,
};
const run = async (...args) =>
  (await promisify(execFile)(process.execPath, args, { cwd: folder, env })).stdout;

it('the guide’s example pushes a list, updates it, and fails on a bad row', async () => {
  const push = async (plate) => {
    const list = `Code,Destination,Carrier,Plate,Driver,Planned loading\nT-1042,Saltillo,Norte,${plate},Raúl,2027-01-08 07:00`;
    await writeFile(join(folder, 'tomorrow.csv'), list);
    return run('push.mjs', 'tomorrow.csv');
  };
  expect(await push('ABC-123')).toBe('Line 2: new T-1042\n');
  expect(await push('XYZ-987')).toBe('Line 2: updated T-1042\n');
  await expect(push('A1')).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/^Line 2: invalid .*plate/i),
  });
  expect(await yard.board()).toMatchObject([{ code: 'T-1042', unit_plate: 'XYZ-987' }]);
});

it('the guide’s example prints a departure once, and its voiding', async () => {
  const { trip, event } = await yard.advance(await yard.addTrip('billed'));
  expect(await run('follow.mjs')).toBe(`${trip.code} departed at ${START}\n`);
  await yard.traffic.patch(`/trips/${trip.id}/billing`, { amount_minor: 5, reason: 'A typo' });
  expect(await run('follow.mjs')).toBe('');
  await yard.supervisor.post(`/events/${event.id}/void`, { reason: 'Wrong truck' });
  expect(await run('follow.mjs')).toBe(`${trip.code} has not departed after all\n`);
});
