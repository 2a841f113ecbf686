import { createScratchDatabase } from '@outgate/dev/localDatabase.ts';
import { startMailbox } from '@outgate/dev/mailbox/mailbox.ts';
import { expect, it, onTestFinished } from 'vitest';
import { runEntry } from '../test/runEntry.ts';

const admin = (line, settings = {}) => runEntry('admin', settings, line.split(' ')).ended;

it('sets up a center and its people on a database that no server has used', async () => {
  const [database, mailbox] = await Promise.all([createScratchDatabase(), startMailbox()]);
  onTestFinished(database.drop);
  onTestFinished(mailbox.close);
  const bare = { DATABASE_URL: database.url };
  const withMail = {
    ...bare,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'yard@example.com',
    PUBLIC_URL: 'https://yard.example.com',
  };

  expect(
    await admin('add-center --code mty --name Monterrey --timezone america/monterrey', bare),
  ).toEqual({
    code: 0,
    stdout: 'Added MTY: Monterrey, America/Monterrey, 120 free minutes\n',
    stderr: '',
  });
  expect(
    await admin(
      'add-user --email Ana@example.com --name Ana --role supervisor --center MTY',
      withMail,
    ),
  ).toEqual({
    code: 0,
    stdout: 'Added Ana <ana@example.com>: supervisor in MTY\n',
    stderr: '',
  });
  expect(
    await admin('add-user --email leo@example.com --name Leo --role traffic --center MTY', bare),
  ).toMatchObject({
    code: 0,
    stderr: expect.stringContaining('No welcome mail was sent'),
  });
  expect(mailbox.mails).toMatchObject([
    { to: 'ana@example.com', text: expect.stringContaining(withMail.PUBLIC_URL) },
  ]);
});

it('answers an unknown command with its usage, and fails', async () => {
  expect(await admin('add-yard')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('add-center --code'),
  });
});
