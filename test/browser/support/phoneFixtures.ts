/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from that pattern. */
import type { Role } from '@outgate/domain';
import { expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { testCamera, type TestCamera } from './camera.ts';
import { chromiumOptions } from './chromium.ts';
import { openPhone, signedInStorage } from './phone.ts';
import { scratchFolder } from './scratchFolder.ts';
import { signInByMail } from './signIn.ts';
import { sessionFor, yardTest, type Person } from './yardFixtures.ts';

/** Where the app opens, and any of Playwright's options, such as `viewport` or `permissions`. */
type Opening = BrowserContextOptions & { path?: string };

interface PhoneFixtures {
  /** The app on a new phone, signed out. */
  openApp: (opening?: Opening) => Promise<Page>;
  /** The app on a new phone, already signed in, with a session of its own. */
  openAs: (who: Role | Person, opening?: Opening) => Promise<Page>;
  /** Goes from the Sign-in screen through the server's pages, with the mailed code. */
  signIn: (page: Page, who: Role | Person) => Promise<void>;
  camera: TestCamera;
  /** Excuses the console errors that match, such as Chromium's own line for a 409. */
  allowErrors: (...patterns: RegExp[]) => void;
  /** Console errors, uncaught errors and requests to other hosts. Any not allowed fails the test. */
  faults: { seen: string[]; allowed: RegExp[] };
}

export const test = yardTest.extend<PhoneFixtures, { workerCamera: TestCamera }>({
  workerCamera: [
    async ({}, provide) => {
      const folder = await scratchFolder();
      await provide(await testCamera(folder.path));
      await folder.remove();
    },
    { scope: 'worker' },
  ],

  launchOptions: ({ workerCamera }, provide) => provide(chromiumOptions(workerCamera.file)),

  camera: async ({ workerCamera }, provide) => {
    await provide(workerCamera);
    await workerCamera.showUnit();
  },

  faults: async ({}, provide) => {
    const faults: PhoneFixtures['faults'] = { seen: [], allowed: [] };
    await provide(faults);
    const isUnexpected = (fault: string) => !faults.allowed.some((pattern) => pattern.test(fault));
    expect(faults.seen.filter(isUnexpected), 'errors in the browser').toEqual([]);
  },

  allowErrors: ({ faults }, provide) => provide((...patterns) => faults.allowed.push(...patterns)),

  openApp: async ({ browser, server, faults }, provide) => {
    const pages: Page[] = [];
    await provide(async ({ path = '/', ...options } = {}) => {
      const page = await openPhone({ browser, server, faults: faults.seen }, options);
      pages.push(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },

  // Playwright's own would go unwatched.
  page: async ({ openApp }, provide) => provide(await openApp({ path: 'about:blank' })),

  openAs: ({ openApp, server, staff, center }, provide) =>
    provide(async (who, opening) => {
      const { user } = typeof who === 'string' ? staff[who] : who;
      const session = await sessionFor(server, user.id);
      const centerId = user.center_ids.includes(center.id) ? center.id : session.centers.at(-1)?.id;
      return openApp({ storageState: signedInStorage(server.url, session, centerId), ...opening });
    }),

  signIn: ({ server, staff }, provide) =>
    provide((page, who) => {
      const { user } = typeof who === 'string' ? staff[who] : who;
      return signInByMail(page, server.mailbox, user.external_subject);
    }),
});
