import type { Mailbox } from '@outgate/dev/mailbox/mailbox.ts';
import type { Page } from '@playwright/test';
import { tapOn } from './taps.ts';

/** From the Sign-in screen to the server's code form, which it gives. */
export const askForCode = async (page: Page, address: string) => {
  const opening = page.waitForEvent('popup');
  await tapOn(page.getByRole('button', { name: 'Sign in' }));
  const signInPage = await opening;
  await signInPage.getByLabel('Work email').fill(address);
  await tapOn(signInPage.getByRole('button', { name: 'Send code' }));
  return signInPage;
};

export const enterCode = async (signInPage: Page, code: string) => {
  await signInPage.getByLabel('Six-digit code').fill(code);
  await tapOn(signInPage.getByRole('button', { name: 'Sign in' }));
};

/** Signs in as a person does, with the code from their mail. */
export const signInByMail = async (page: Page, mailbox: Mailbox, address: string) => {
  const signInPage = await askForCode(page, address);
  const closing = signInPage.waitForEvent('close');
  await enterCode(signInPage, await mailbox.nextCode(address));
  await closing;
};
