import { setTimeout as pause } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';
import { PHONE } from './screens.ts';

/** Any quicker, and the app would ignore a second tap on one spot as part of a double tap. */
const BETWEEN_TAPS_MS = 400;
const lastTapAt = new WeakMap<Page, number>();

/** At a person's pace: with a finger on a phone, and with a mouse on anything wider. */
export const tapOn = async (target: Locator, options?: Parameters<Locator['tap']>[0]) => {
  const page = target.page();
  await pause(Math.max(0, (lastTapAt.get(page) ?? 0) + BETWEEN_TAPS_MS - Date.now()));
  const onPhone = (page.viewportSize()?.width ?? Infinity) <= PHONE.viewport.width;
  await (onPhone ? target.tap(options) : target.click(options));
  lastTapAt.set(page, Date.now());
};

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const tap = async (page: Page, ...names: (string | RegExp)[]) => {
  for (const name of names) await tapOn(button(page, name));
};
