import { hash } from 'node:crypto';
import { expect, expectAccessible, SMALL_PHONE, tapOn, test } from './support/journey.ts';
import { enterCode } from './support/signIn.ts';

const path = `/sign-in?${new URLSearchParams({
  redirect_uri: 'outgate://signed-in',
  state: 'from-a-phone',
  code_challenge: hash('sha256', 'a verifier', 'base64url'),
})}`;

const sendCodeTo = async (page, address) => {
  await page.getByLabel('Work email').fill(address);
  await page.getByLabel('Work email').press('Enter');
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
};

test('with scripts off, the sign-in pages lead back to the phone app', async ({
  openApp,
  server,
  staff,
}) => {
  const address = staff.operations.user.external_subject;
  const page = await openApp({ path, javaScriptEnabled: false });
  await sendCodeTo(page, address);
  await expect(page.getByRole('timer')).toHaveText('10 min');

  const returning = page.waitForEvent('requestfailed', (request) =>
    request.url().startsWith('outgate:'),
  );
  await enterCode(page, await server.mailbox.nextCode(address));
  expect((await returning).url()).toMatch(
    /^outgate:\/\/signed-in\?grant=[\w-]+&state=from-a-phone$/,
  );
  expect(await page.context().cookies()).toEqual([]);
});

test('a person corrects their address, mistypes the code, lets it expire and asks again', async ({
  openApp,
  server,
  addPerson,
  allowErrors,
}) => {
  allowErrors(/422/);
  const address = 'maria.guadalupe.hernandez.villarreal@distribution.example.com';
  await addPerson('traffic', { external_subject: address });
  const page = await openApp({ path, ...SMALL_PHONE });
  await expectAccessible(page);

  await sendCodeTo(page, 'maria@example.com');
  await tapOn(page.getByRole('link', { name: 'Change email' }));
  await sendCodeTo(page, address);
  const code = await server.mailbox.nextCode(address);
  await enterCode(page, code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code is not right. 4 tries left.');
  await expect(page.getByRole('timer')).toHaveText(/^\d+:\d\d$/);
  await expectAccessible(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);

  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await expect(page.getByRole('timer')).toHaveText('Expired');
  await tapOn(page.getByRole('button', { name: 'Resend code' }));
  await expect(page.getByRole('status')).toContainText('New code requested');
  await expectAccessible(page);
  expect(await server.mailbox.nextCode(address)).toMatch(/^\d{6}$/);
  await expect(page.getByRole('timer')).toHaveText(/^\d+:\d\d$/);
});
