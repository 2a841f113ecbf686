import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { signInVisit } from '../../test/signInVisit.ts';
import { startTestServer } from '../../test/testServer.ts';
import { centerCommands } from './centerCommands.ts';
import { userCommands } from './userCommands.ts';

const server = await startTestServer();
afterAll(server.close);
const monterrey = await server.addCenter({ code: 'MTY' });
await server.addCenter({ code: 'GDL' });
await server.signIn('supervisor', monterrey, { external_subject: 'boss@example.com' });

const run = async (line) => {
  const [name, ...args] = line.split(' ');
  return { ...centerCommands, ...userCommands }[name].prepare(args)(server.deps);
};
const person = (name) =>
  server.signIn('traffic', monterrey, { name, external_subject: `${name}@example.com` });

it('changes what it is given of a center, and keeps the rest', async () => {
  await run('add-center --code TIJ --name Tijuana --timezone UTC --free-minutes 0');
  expect(await run('set-center --code tij --timezone America/Tijuana --active false')).toBe(
    'TIJ: Tijuana, America/Tijuana, 0 free minutes, deactivated',
  );
  await expect(run('set-user --email boss@example.com --center TIJ')).rejects.toThrow(
    'TIJ is deactivated',
  );
  await run('set-center --code TIJ --name Otay --free-minutes 90 --active true');
  expect((await run('list-centers')).split('\n')).toContain(
    'TIJ: Otay, America/Tijuana, 90 free minutes',
  );
});

it('restores a center only once it has an active supervisor again', async () => {
  // With no mail settings, add-user warns that it sent no welcome.
  const warn = vi.spyOn(console, 'warn').mockReturnValue();
  onTestFinished(() => warn.mockRestore());
  await run('add-center --code QRO --name Querétaro --timezone UTC');
  await run('add-user --email eva@example.com --name Eva --role supervisor --center QRO');
  await run('set-center --code QRO --active false');
  await run('set-user --email eva@example.com --active false');
  await expect(run('set-center --code QRO --active true')).rejects.toThrow(
    'QRO has no active supervisor',
  );

  const addIvan = 'add-user --email ivan@example.com --name Ivan --role supervisor --center QRO';
  await run(addIvan);
  expect(await run('set-center --code QRO --active true')).not.toContain('deactivated');
  expect(await run(addIvan)).toBe('Already there: Ivan <ivan@example.com>: supervisor in QRO');
});

it('changes a person’s role and centers, and deactivates them', async () => {
  const ana = await person('ana');
  await run('set-user --email ana@example.com --role operations --center MTY --center GDL');
  expect(await run('list-users --center GDL')).toBe(
    'ana <ana@example.com>: operations in GDL, MTY',
  );
  await run('set-user --email ana@example.com --active false');
  expect((await ana.get('/me')).status).toBe(401);
});

it('ends a person’s sessions, and clears their sign-in limits', async () => {
  const leo = await person('leo');
  const visit = signInVisit(server, 'leo@example.com');
  await Promise.all(Array.from({ length: 10 }, visit.getCode));
  await run('set-user --email leo@example.com --end-sessions');
  expect([(await leo.get('/me')).status, (await visit.ask()).status]).toEqual([401, 429]);
  await run('set-user --email leo@example.com --clear-limits');
  expect((await visit.exchange(await visit.getGrant())).status).toBe(200);
});

it.each([
  ['add-center --code MTY --name Again --timezone UTC', 'already a center with the code MTY'],
  ['add-center --code M --name Short --timezone UTC', '--code: Code must be 2 to 8'],
  ['add-center --code NEW --name New', '--timezone: Time zone is required'],
  ['add-center --code NEW --name New --timezone Mars/Olympus', 'like America/Monterrey'],
  ['set-center --code MTY --timezone CET', 'like America/Monterrey'],
  ['set-center --code MTY --timezone +06:00', 'like America/Monterrey'],
  ['set-center --code MTY --free-minutes soon', 'Free minutes must be a whole number'],
  ['set-center --code MTY --free-minutes=', 'Free minutes is required'],
  ['set-center --code MTY --active maybe', 'Active must be true or false'],
  ['set-center --code MTY --colour red', "Unknown option '--colour'"],
  ['add-user --email a@example.com --name A --role boss --center MTY', 'Role must be one of'],
  [
    'add-user --email a@example.com --name A --role traffic --center XX',
    'no center with the code XX',
  ],
  ['set-user --email nobody@example.com --name N', 'Nobody has the address nobody@example.com'],
  ['set-user --email boss@example.com --active false', 'needs an active supervisor'],
])('refuses `%s`', (line, words) => expect(run(line)).rejects.toThrow(words));
