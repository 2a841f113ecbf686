import type { Page } from '@playwright/test';

export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility.ts';
export { cutSignal, readyForOffline, restoreSignal } from './phone.ts';
export { test } from './phoneFixtures.ts';
export { DESK, PHONE, SMALL_PHONE } from './screens.ts';

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

const HIDDEN_SCREEN = '[aria-hidden=true]:has([role=heading])';

/** Text that can be seen. Screens left behind, on this tab or another, stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).and(page.locator(`:visible:not(${HIDDEN_SCREEN} *)`));
