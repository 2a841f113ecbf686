import {
  button,
  cutSignal,
  expect,
  expectAccessible,
  readyToRestart,
  restoreSignal,
  shown,
  tap,
  test,
} from './support/journey.ts';

const WALL = { viewport: { width: 1920, height: 1080 } };

const storedIn = (page) => page.evaluate(() => ({ ...localStorage }));

test('a wall screen shows Board and Docks in the place of a session, until it is revoked', async ({
  openAs,
  openApp,
  server,
  staff,
  center,
  makeTrip,
  allowErrors,
}) => {
  allowErrors(/401/);
  const { yard } = staff.supervisor;
  const trip = await makeTrip({ status: 'loaded', notes: 'Ask for Paco' });
  const page = await openAs('supervisor', { path: '/more', ...WALL });
  const sessionToken = (await storedIn(page))['outgate.token'];
  const isSignedIn = async () => {
    const sql = 'SELECT FROM sessions WHERE token_hash = sha256($1)';
    return (await server.pool.query(sql, [Buffer.from(sessionToken)])).rowCount === 1;
  };
  expect(await isSignedIn()).toBe(true);

  await tap(page, /^Use as a wall screen/);
  await page.getByLabel('Name').fill('Dispatch office');
  await tap(page, 'Start');
  await expect(shown(page, trip.unit_plate)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectAccessible(page);

  await test.step('nothing of the supervisor’s is left', async () => {
    await expect.poll(isSignedIn).toBe(false);
    const stored = async () => JSON.stringify(await storedIn(page));
    await expect.poll(stored).toContain(trip.unit_plate);
    for (const secret of [sessionToken, trip.seal_no, trip.notes]) {
      await expect.poll(stored).not.toContain(secret);
    }
  });

  const storageState = await page.context().storageState();
  await page.close();
  const restarted = await openApp({ path: `/trips/${trip.id}`, storageState, ...WALL });

  await test.step('after a restart it is live, and opens nothing else', async () => {
    await expect(restarted).toHaveURL(`/board/wall/${center.code}`);
    const arrived = await makeTrip({ status: 'arrived' });
    await expect(shown(restarted, arrived.unit_plate)).toBeVisible();
    for (const screen of ['Board', 'Docks']) {
      await tap(restarted, screen);
      await expect(restarted.getByRole('heading', { name: screen, level: 1 })).toBeVisible();
      await expect(shown(restarted, trip.unit_plate)).toBeVisible();
      await expect(
        button(restarted, new RegExp(`${trip.unit_plate}|${arrived.unit_plate}|Send`)),
      ).toHaveCount(0);
    }
  });

  const [key] = await yard.keys(center.id);
  expect(key).toMatchObject({ name: 'Dispatch office', access: 'board' });
  await yard.revokeKey(key.id);
  await expect(button(restarted, 'Sign in')).toBeVisible();
});

test('a wall screen starts with no signal, and stopping it revokes its key', async ({
  openAs,
  staff,
  center,
  makeTrip,
  allowErrors,
}) => {
  allowErrors(/401/);
  const trip = await makeTrip({ status: 'arrived' });
  const page = await openAs('supervisor', { path: '/board/wall', ...WALL });
  await tap(page, 'Use as a wall screen', 'Start');
  await expect(button(page, 'Stop this wall screen')).toBeVisible();
  await readyToRestart(page, trip.unit_plate);

  await cutSignal(page);
  await page.reload();
  await expect(shown(page, trip.unit_plate)).toBeVisible();
  await tap(page, 'Stop this wall screen', 'Stop');
  await expect(button(page, 'Sign in')).toBeVisible();

  await restoreSignal(page);
  await expect
    .poll(() => staff.supervisor.yard.keys(center.id))
    .toMatchObject([{ revoked_at: expect.any(String) }]);
});
