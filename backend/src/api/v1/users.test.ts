import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { signInVisit } from '../../../test/signInVisit.ts';
import { PUBLIC_URL, startTestServer } from '../../../test/testServer.ts';
import { openStream } from '../../../test/testStream.ts';
import { OPERATOR } from '../../services/admin/adminChange.ts';
import { editCenter } from '../../services/admin/centers.ts';

const server = await startTestServer();
afterAll(server.close);
const origin = await server.listen();

let north, south, supervisor;
beforeEach(async () => {
  north = await server.addCenter({ name: 'North' });
  south = await server.addCenter({ name: 'South' });
  supervisor = await server.signIn('supervisor', north);
});

const add = (fields) =>
  supervisor.post('/users', { name: 'Nora', role: 'traffic', ...fields, center_ids: [north.id] });
const edit = ({ user }, fields, by = supervisor) => by.patch(`/users/${user.id}`, fields);
const centersOf = async (person) => (await person.get('/me')).data.centers.map(({ name }) => name);

describe('adding a person', () => {
  it('mails them where to sign in, with their name as text, and lets them in', async () => {
    const added = await add({ external_subject: ' Nora@Example.com ', name: 'Nora <b>& Co' });
    expect([added.status, added.data.external_subject]).toEqual([201, 'nora@example.com']);

    const { text, html } = await server.mailbox.nextMail('nora@example.com');
    for (const words of ['Nora <b>& Co', 'North', 'Traffic', PUBLIC_URL]) {
      expect(text).toContain(words);
    }
    expect(html).toContain('Nora &lt;b&gt;&amp; Co');

    const visit = signInVisit(server, 'nora@example.com');
    const { user } = (await visit.exchange(await visit.getGrant())).data;
    expect(added.data).toEqual({ ...user, added: true, invited: true });
  });

  it('gives a known address the center and changes nothing else, once', async () => {
    const known = await server.signIn('traffic', south);
    const again = { ...known.user, name: 'Another name' };
    expect(await add(again)).toMatchObject({
      status: 201,
      data: { id: known.user.id, name: known.user.name },
    });
    expect((await add(again)).status).toBe(200);
    expect(await centersOf(known)).toEqual(['North', 'South']);
  });

  it('refuses a known address under another role, and names the role', async () => {
    const known = await server.signIn('operations', south);
    const { status, error } = await add({ ...known.user, role: 'supervisor' });
    expect([status, error.message]).toEqual([
      409,
      `${known.user.external_subject} already has the Operations role`,
    ]);
    expect(await centersOf(known)).toEqual(['South']);
  });

  it('works while the mail server is down, and says that no mail went', async () => {
    const mute = await startTestServer({ logger: false });
    onTestFinished(mute.close);
    await mute.mailbox.close();
    const { user, post } = await mute.signIn('supervisor', await mute.addCenter());
    expect(await post('/users', { ...user, external_subject: 'nora@example.com' })).toMatchObject({
      status: 201,
      data: { added: true, invited: false },
    });
  });
});

describe('a change to a person', () => {
  it('applies from their next request', async () => {
    const person = await server.signIn('operations', north);
    const status = async (path) => (await person.get(path, { center: north.id })).status;
    expect(await status('/users')).toBe(403);
    await edit(person, { role: 'supervisor' });
    expect(await status('/users')).toBe(200);
    await edit(person, { center_ids: [] });
    expect(await status('/docks')).toBe(403);
  });

  it('ends their sessions for good when it deactivates them', async () => {
    const person = await server.signIn('operations', north);
    await edit(person, { active: false });
    expect((await person.get('/me')).status).toBe(401);
    expect((await edit(person, { active: true })).data).toEqual(person.user);
    expect((await person.get('/me')).status).toBe(401);
  });

  it.each([
    ['a new role', (person) => edit(person, { role: 'traffic' })],
    ['removal', (person) => edit(person, { center_ids: [] })],
    ['ended sessions', ({ user }) => supervisor.delete(`/users/${user.id}/sessions`)],
    ['their center closing', () => editCenter(server.deps, OPERATOR, north.id, { active: false })],
  ])('ends their open stream, on %s', async (_, change) => {
    const person = await server.signIn('operations', north);
    const stream = await openStream(origin, person, north.id);
    await change(person);
    expect(await stream.rest()).toEqual(['ping', 'end']);
  });

  it('is logged in every center that it touches', async () => {
    const both = await server.signIn('supervisor', [north, south]);
    const person = await server.signIn('traffic', north);
    const { data: after } = await edit(person, { center_ids: [south.id] }, both);
    const latest = async ({ id }) => (await both.get('/admin-log', { center: id })).data.items[0];
    expect(await latest(north)).toMatchObject({
      subject: 'user',
      action: 'changed',
      before: person.user,
      after,
    });
    expect(await latest(south)).toMatchObject({ subject: 'user', action: 'added', after });
  });
});

it('ends one person’s sessions and nobody else’s, and logs it', async () => {
  const person = await server.signIn('operations', north);
  await supervisor.delete(`/users/${person.user.id}/sessions`);
  expect((await person.get('/me')).status).toBe(401);
  const { items } = (await supervisor.get('/admin-log', { center: north.id })).data;
  expect(items[0]).toMatchObject({ action: 'sessions_ended', subject_name: person.user.name });
});

describe('a person who also works in another supervisor’s center', () => {
  let shared;
  beforeEach(async () => void (shared = await server.signIn('traffic', [north, south])));

  it('cannot be changed, signed out, or taken from that center', async () => {
    const replies = await Promise.all([
      edit(shared, { name: 'Renamed' }),
      edit(shared, { role: 'supervisor' }),
      edit(shared, { active: false }),
      edit(shared, { center_ids: [north.id] }),
      edit(shared, { center_ids: [south.id], role: 'supervisor' }),
      supervisor.delete(`/users/${shared.user.id}/sessions`),
      supervisor.delete(`/users/${shared.user.id}/sign-in-limits`),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(Array(7).fill(403));
    expect((await shared.get('/me')).data.user).toEqual(shared.user);
  });

  it('can be removed from the supervisor’s own', async () => {
    await edit(shared, { ...shared.user, center_ids: [south.id] });
    expect(await centersOf(shared)).toEqual(['South']);
  });

  it('can be changed while that center is deactivated, and keeps their place in it', async () => {
    await server.signIn('supervisor', south);
    await editCenter(server.deps, OPERATOR, south.id, { active: false });
    expect(await centersOf(shared)).toEqual(['North']);
    expect((await edit(shared, { name: 'Renamed' })).status).toBe(200);
    await editCenter(server.deps, OPERATOR, south.id, { active: true });
    expect(await centersOf(shared)).toEqual(['North', 'South']);
  });
});

describe('a supervisor', () => {
  it('cannot give themselves another center', async () => {
    expect((await edit(supervisor, { center_ids: [north.id, south.id] })).status).toBe(403);
  });

  it.each([{ active: false }, { role: 'traffic' }, { center_ids: [] }])(
    'cannot become %o until the center has another',
    async (fields) => {
      const { status, error } = await edit(supervisor, fields);
      expect([status, error.message]).toEqual([
        409,
        expect.stringContaining('needs an active supervisor'),
      ]);
      await server.signIn('supervisor', north);
      expect((await edit(supervisor, fields)).status).toBe(200);
    },
  );

  it('remains when all of them step down together', async () => {
    const all = [supervisor];
    while (all.length < 6) all.push(await server.signIn('supervisor', north));
    const replies = await Promise.all(all.map((each) => edit(each, { role: 'traffic' }, each)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 409]);
  });
});
