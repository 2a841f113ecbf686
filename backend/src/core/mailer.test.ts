import { startMailbox } from '@outgate/dev/mailbox/mailbox.ts';
import { expect, it, onTestFinished } from 'vitest';
import { smtpMailer } from './mailer.ts';

it.each(['', '?requireTLS=false&ignoreTLS=true'])(
  'sends nothing in the clear off loopback, with the options "%s"',
  async (options) => {
    const mailbox = await startMailbox();
    onTestFinished(mailbox.close);
    // Reaches the same mailbox, which has no TLS, by an address that is not loopback's.
    const mailer = smtpMailer(
      mailbox.smtpUrl.replace('127.0.0.1', '0.0.0.0') + options,
      'yard@example.com',
    );
    await expect(
      mailer.send({ to: 'ana@example.com', subject: 'Hello', text: '', html: '' }),
    ).rejects.toThrow('STARTTLS');
    expect(mailbox.mails).toEqual([]);
  },
);
