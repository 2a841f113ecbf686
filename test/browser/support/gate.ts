import { expect, type Page } from '@playwright/test';
import { openTab, shown, tap } from './journey.ts';

/** Types as a handheld scanner does: into whatever has the focus, and then Enter. */
export const scanByHand = async (page: Page, code: string) => {
  await expect(page.getByRole('textbox', { name: 'Trip code or plate' })).toBeFocused();
  await page.keyboard.type(`${code}\n`);
};

export const takePhoto = async (page: Page) => {
  await tap(page, 'Take photo');
  // A person waits to see the picture before taking it.
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await tap(page, 'Shutter');
};

/** Waits until Board has the trip, so that Capture can find it with no signal. */
export const openCapture = async (page: Page, { code }: { code: string }) => {
  await expect(shown(page, code)).toBeVisible();
  await openTab(page, 'Capture');
};

export const openSyncQueue = async (page: Page) => {
  await openTab(page, 'More');
  await tap(page, /^Sync queue/);
};
