import type { Session } from '@outgate/domain';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { openLine, type Line } from './line.ts';
import type { ProductionServer } from './productionServer.ts';

/** What Chromium logs by itself when a request gets no answer. */
const NO_ANSWER = /^Failed to load resource: net::ERR_|error occurred when fetching the script/;

const lines = new WeakMap<object, Line>();

/** A browser that shares nothing with any other. It adds whatever goes wrong in it to `faults`. */
export const openPhone = async (
  { browser, server, faults }: { browser: Browser; server: ProductionServer; faults: string[] },
  options: BrowserContextOptions,
) => {
  const line = await openLine(server.url);
  const context = await browser.newContext({ baseURL: server.url, proxy: line.proxy, ...options });
  lines.set(context, line);
  const stopsBefore = server.stops;

  context.on('close', line.close);
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    const wasOutOfReach = line.wasCut || server.stops > stopsBefore;
    if (wasOutOfReach && NO_ANSWER.test(message.text())) return;
    faults.push(`Console: ${message.text()} (${message.location().url})`);
  });
  context.on('request', (request) => {
    const { protocol, origin, href } = new URL(request.url());
    if (/^https?:/.test(protocol) && origin !== server.url) faults.push(`Other host: ${href}`);
  });
  return context.newPage();
};

/** Browser storage as the app leaves it after signing in. */
export const signedInStorage = (origin: string, session: Session, centerId?: string) => {
  const { token, user, centers } = session;
  const localStorage = [
    { name: 'outgate.token', value: token },
    { name: 'outgate.identity', value: JSON.stringify({ user, centers, centerId }) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
};

/** Airplane mode, which ends open streams too. `unnoticed`, the phone believes it is still online. */
export const cutSignal = async (page: Page, { unnoticed = false } = {}) => {
  lines.get(page.context())?.cut();
  await page.context().setOffline(!unnoticed);
};

/** From now on nothing reaches the phone, though every connection stays open. */
export const silenceSignal = (page: Page) => lines.get(page.context())?.silence();

export const restoreSignal = async (page: Page) => {
  lines.get(page.context())?.restore();
  await page.context().setOffline(false);
};

/** Waits until the service worker holds the whole app, so that any screen opens with no signal. */
export const readyForOffline = async (page: Page) => {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
};

/** Waits until the phone has saved a Board that holds this text, and the setup, which can lag it. */
export const readyToRestart = async (page: Page, text: string) => {
  await readyForOffline(page);
  await page.waitForFunction(
    (words) => words.every((word) => localStorage.getItem('outgate.reads')?.includes(word)),
    [text, 'thresholds'],
    { polling: 250 },
  );
};
