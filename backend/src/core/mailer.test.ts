import { startMailbox } from '@outgate/dev/mailbox/mailbox.ts';
import { expect, it, onTestFinished, vi } from 'vitest';
import { smtpMailer } from './mailer.ts';

const FROM = 'yard@example.com';
const PUBLIC_URL = 'https://yard.example.com';
const MAIL = { to: 'ana@example.com', subject: 'Hello', text: '', html: '' };

const openMailbox = async (options?) => {
  const mailbox = await startMailbox(options);
  onTestFinished(mailbox.close);
  return mailbox;
};

it.each(['', '?requireTLS=false&ignoreTLS=true'])(
  'sends nothing in the clear off loopback, with the options "%s"',
  async (options) => {
    const mailbox = await openMailbox();
    // Reaches the same mailbox, which has no TLS, by an address that is not loopback's.
    const url = mailbox.smtpUrl.replace('127.0.0.1', '0.0.0.0') + options;
    await expect(smtpMailer(url, FROM, PUBLIC_URL).send(MAIL)).rejects.toThrow('STARTTLS');
    expect(mailbox.mails).toEqual([]);
  },
);

it.each([
  ['https://yard.example.com:8443', 'yard.example.com'],
  ['https://192.0.2.7', '[192.0.2.7]'],
  ['https://[2001:db8::7]', '[ipv6:2001:db8::7]'],
])('greets for %s as %s', async (publicUrl, greeting) => {
  const mailbox = await openMailbox();
  await smtpMailer(mailbox.smtpUrl, FROM, publicUrl).send(MAIL);
  expect(mailbox.mails).toMatchObject([{ greeting }]);
});

it('connects once for five seconds of checks, and then sees the server go and come back', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const mailbox = await openMailbox();
  const mailer = smtpMailer(mailbox.smtpUrl, FROM, PUBLIC_URL);
  for (let i = 0; i < 20; i++) await mailer.check();
  expect(mailbox.connections()).toBe(1);

  await mailbox.close();
  vi.advanceTimersByTime(5000);
  await expect(mailer.check()).rejects.toThrow('ECONNREFUSED');

  await openMailbox({ port: Number(new URL(mailbox.smtpUrl).port) });
  vi.advanceTimersByTime(5000);
  await expect(mailer.check()).resolves.toBeUndefined();
});
