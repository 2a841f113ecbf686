import { setTimeout as pause } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';

/** Any quicker, and the app would ignore a second tap on one spot as part of a double tap. */
const BETWEEN_TAPS_MS = 400;
const lastTapAt = new WeakMap<Page, number>();

/** Clicks at a person's pace. */
export const tapOn = async (target: Locator, options?: Parameters<Locator['click']>[0]) => {
  const page = target.page();
  await pause(Math.max(0, (lastTapAt.get(page) ?? 0) + BETWEEN_TAPS_MS - Date.now()));
  await target.click(options);
  lastTapAt.set(page, Date.now());
};

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const tap = async (page: Page, ...names: (string | RegExp)[]) => {
  for (const name of names) await tapOn(button(page, name));
};
