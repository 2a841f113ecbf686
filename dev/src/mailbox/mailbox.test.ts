import { smtpMailer } from '@outgate/backend/core/mailer.ts';
import Fastify from 'fastify';
import { afterAll, expect, it } from 'vitest';
import { startMailbox } from './mailbox.ts';
import { mailboxPage } from './mailboxPage.ts';

const mailbox = await startMailbox();
afterAll(mailbox.close);

const send = (to, subject) =>
  smtpMailer(mailbox.smtpUrl, 'yard@example.com', 'https://yard.example.com').send({
    to,
    subject,
    text: 'Hello',
    html: '',
  });

it('hands each code to one reader, whether it came before or after the asking', async () => {
  const awaited = mailbox.nextCode('ana@example.com');
  await send('leo@example.com', '111111 is your code');
  await send('ana@example.com', 'Welcome');
  await send('ana@example.com', '222222 is your code');
  await send('ana@example.com', '333333 is your code');
  expect([await awaited, await mailbox.nextCode('ana@example.com')]).toEqual(['222222', '333333']);
});

it('shows the newest mail first, as text', async () => {
  await send('eva@example.com', 'Earlier');
  await send('eva@example.com', '<b>Later</b>');
  const { body } = await Fastify().register(mailboxPage, { mailbox }).inject('/');
  expect(body).toMatch(/&lt;b&gt;Later.*Earlier/s);
});
