import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServer } from '@outgate/backend/app.ts';
import { WEB_BUILD_FOLDER } from '@outgate/backend/folders.ts';
import { certificateFile, keyFile } from './support/certificate.ts';
import { expect, readyForOffline, shown, test } from './support/journey.ts';
import { openPhone } from './support/phone.ts';
import { scratchFolder } from './support/scratchFolder.ts';

test('with the server gone the app starts signed in, and catches up when it returns', async ({
  openAs,
  makeTrip,
  advanceTrip,
  server,
}) => {
  const trip = await makeTrip({ status: 'arrived' });
  const page = await openAs('operations');
  await readyForOffline(page);
  // Board and the center's setup are each saved a moment after they are read.
  await page.waitForFunction(
    (words) => words.every((word) => localStorage.getItem('outgate.reads')?.includes(word)),
    [trip.code, 'thresholds'],
  );

  await server.stop();
  await page.reload();
  await expect(page.getByText(/You’re offline. Last update .*\d\d:\d\d/)).toBeVisible();
  await page.getByRole('button', { name: trip.code }).click();
  await expect(page.getByRole('status', { name: 'Status: Arrived' })).toBeVisible();

  await server.start();
  await advanceTrip(trip, 'loading');
  await expect(page.getByRole('status', { name: 'Status: Loading' })).toBeVisible();
  await expect(page.getByText(/You’re offline/)).toHaveCount(0);
});

test('a screen’s address survives reload and Back', async ({ openAs, makeTrip }) => {
  const trip = await makeTrip();
  const page = await openAs('traffic');
  await page.getByRole('button', { name: trip.code }).click();
  await expect(page).toHaveURL(`/board/${trip.id}`);

  await page.reload();
  await expect(page.getByRole('status', { name: 'Status: Assigned' })).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/board');
  await expect(page.getByRole('heading', { name: 'Board' })).toBeVisible();
});

test('an open app hears of a new release, and runs it after a reload', async ({
  browser,
  server,
  faults,
}) => {
  const release = await scratchFolder();
  const filter = (path) => !/\.(br|gz)$/.test(path);
  await cp(WEB_BUILD_FOLDER, release.path, { recursive: true, filter });
  const rewrite = async (file, from, to) => {
    const path = join(release.path, file);
    await writeFile(path, (await readFile(path, 'utf8')).replace(from, to));
  };
  const tls = { cert: await readFile(certificateFile()), key: await readFile(keyFile()) };
  const host = buildServer(server.parts, { publicUrl: server.url, webBuild: release.path, tls });
  const url = await host.listen({ host: '127.0.0.1', port: 0 });
  const page = await openPhone({ browser, server: { url, stops: 0 }, faults: faults.seen }, {});

  try {
    await page.goto('/');
    await readyForOffline(page);
    await rewrite('index.html', '<html', '<html data-release="2"');
    await rewrite('sw.js', /(index\.html",revision:")/, '$1next-');

    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await expect(shown(page, 'A new release is ready. Reload to use it.')).toBeVisible();
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('data-release', '2');
  } finally {
    await page.context().close();
    await host.close();
    await release.remove();
  }
});
