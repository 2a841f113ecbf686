import type { Page } from '@playwright/test';
import { tapOn } from './taps.ts';

export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility.ts';
export { cutSignal, readyForOffline, readyToRestart, restoreSignal } from './phone.ts';
export { test } from './phoneFixtures.ts';
export { DESK, PHONE, SMALL_PHONE } from './screens.ts';
export { button, tap, tapOn } from './taps.ts';

export const openTab = (page: Page, name: string) => tapOn(page.getByRole('tab', { name }));

const HIDDEN_SCREEN = '[aria-hidden=true]:has([role=heading])';

/** Text that can be seen. Screens left behind, on this tab or another, stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).and(page.locator(`:visible:not(${HIDDEN_SCREEN} *)`));
