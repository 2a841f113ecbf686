import { cp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServer } from '@outgate/backend/app.ts';
import { WEB_BUILD_FOLDER } from '@outgate/backend/folders.ts';
import { HOUR, MINUTE } from '@outgate/domain';
import { certificateFile, keyFile } from './support/certificate.ts';
import {
  button,
  DESK,
  expect,
  openTab,
  readyForOffline,
  shown,
  tap,
  test as journey,
} from './support/journey.ts';
import { openPhone, signedInStorage } from './support/phone.ts';
import { scratchFolder } from './support/scratchFolder.ts';
import { sessionFor } from './support/yardFixtures.ts';

const SCRIPTS = '_expo/static/js/web';

/** `site` serves a copy of the web build, which a journey can turn into the next release. */
const test = journey.extend({
  site: async ({ browser, server, staff, faults }, provide) => {
    const folder = await scratchFolder();
    const at = (...names) => join(folder.path, ...names);
    await cp(WEB_BUILD_FOLDER, at(), {
      recursive: true,
      filter: (path) => !/\.(br|gz)$/.test(path),
    });
    const rewrite = async (path, from, to) =>
      writeFile(path, (await readFile(path, 'utf8')).replace(from, to));
    const tls = { cert: await readFile(certificateFile()), key: await readFile(keyFile()) };
    const host = buildServer(server.deps, { publicUrl: server.url, webBuild: at(), tls });
    const url = await host.listen({ host: '127.0.0.1', port: 0 });
    const pages = [];
    const scripts = await readdir(at(SCRIPTS));

    await provide({
      removeScript: (start) =>
        rm(
          at(
            SCRIPTS,
            scripts.find((name) => name.startsWith(start)),
          ),
        ),
      newPhone: async (options) => {
        const storageState = signedInStorage(
          url,
          await sessionFor(server, staff.supervisor.user.id),
        );
        const deps = { browser, server: { url, stops: 0 }, faults: faults.seen };
        pages.push(await openPhone(deps, { storageState, ...options }));
        return pages.at(-1);
      },
      release: async () => {
        const oldNames = new RegExp(scripts.join('|'), 'g');
        for (const name of scripts) {
          await rewrite(at(SCRIPTS, name), oldNames, 'next-$&');
          await rename(at(SCRIPTS, name), at(SCRIPTS, `next-${name}`));
        }
        for (const name of ['index.html', 'sw.js']) await rewrite(at(name), oldNames, 'next-$&');
        await rewrite(at('index.html'), '<html', '<html data-release="2"');
        await rewrite(at('sw.js'), 'index.html",revision:"', '$&next-');
      },
    });
    await Promise.all(pages.map((page) => page.context().close()));
    await host.close();
    await folder.remove();
  },
});

const expectNextRelease = (page) =>
  expect(page.locator('html')).toHaveAttribute('data-release', '2');

test('an open app takes a new release once it is idle, but never over a draft', async ({
  site,
}) => {
  const page = await site.newPhone();
  await page.clock.install();
  await page.goto('/trips/new');
  await readyForOffline(page);
  await page.getByLabel('Destination', { exact: true }).fill('Saltillo');

  await site.release();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(shown(page, 'A new release is ready. Reload to use it.')).toBeVisible();
  await page.clock.fastForward(3 * MINUTE);
  await expect(page.getByLabel('Destination', { exact: true })).toHaveValue('Saltillo');

  await tap(page, 'Back', 'Discard');
  await page.clock.fastForward(MINUTE);
  await openTab(page, 'More');
  await expect(page.locator('html')).not.toHaveAttribute('data-release');

  await page.clock.fastForward(3 * MINUTE);
  await expectNextRelease(page);
  await expect(button(page, /^Sync queue/)).toBeVisible();
});

test('a wall screen that nobody touches takes a new release, and stays a live wall', async ({
  site,
  center,
  makeTrip,
  allowErrors,
}) => {
  allowErrors(/401/);
  const page = await site.newPhone(DESK);
  await page.clock.install();
  await page.goto('/board/wall');
  await tap(page, 'Use as a wall screen', 'Start');
  await expect(button(page, 'Stop this wall screen')).toBeVisible();
  await readyForOffline(page);

  await site.release();
  await page.clock.fastForward(HOUR);
  await expectNextRelease(page);
  await expect(page).toHaveURL(new RegExp(`/board/wall/${center.code}$`));
  await expect(shown(page, (await makeTrip({ status: 'arrived' })).unit_plate)).toBeVisible();
});

test('an app whose script a release has removed reloads at once', async ({ site, allowErrors }) => {
  allowErrors(/lazyScreens/);
  const page = await site.newPhone({ serviceWorkers: 'block' });
  await page.route(/lazyScreens/, (route) => site.release().then(() => route.continue()), {
    times: 1,
  });
  await page.goto('/more');
  await expectNextRelease(page);
  await expect(button(page, /^Sync queue/)).toBeVisible();
});

test('a script that is missing from the release itself causes one reload only', async ({
  site,
  allowErrors,
}) => {
  allowErrors(/lazyScreens/);
  await site.removeScript('lazyScreens');
  const page = await site.newPhone({ serviceWorkers: 'block' });
  const requests = [];
  page.on('request', (request) => {
    const kind = request.resourceType();
    if (kind === 'document' || (kind === 'script' && /lazyScreens/.test(request.url()))) {
      requests.push(kind);
    }
  });
  await page.goto('/more', { waitUntil: 'commit' });
  await expect.poll(() => requests.length).toBeGreaterThanOrEqual(6);
  expect(requests.filter((kind) => kind === 'document')).toHaveLength(2);
});
