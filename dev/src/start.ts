import { fileURLToPath } from 'node:url';
import { diskPhotoStore } from '@outgate/backend/core/photoStore.ts';
import { migrate } from '@outgate/backend/database/migrate.ts';
import { openPool } from '@outgate/backend/database/pool.ts';
import Fastify from 'fastify';
import { requireFreePorts } from './launch/addresses.ts';
import { startBundler } from './launch/bundler.ts';
import { keepRunning, launch } from './launch/launch.ts';
import { addressLine, appLines, peopleLines, printWelcome } from './launch/welcome.ts';
import { ensureDatabase } from './localDatabase.ts';
import { printMail, startMailbox } from './mailbox/mailbox.ts';
import { mailboxPage } from './mailbox/mailboxPage.ts';
import { seedDatabase } from './sampleYard/seedDatabase.ts';

const PHOTO_DIR = fileURLToPath(new URL('../../.data/photos', import.meta.url));
const SERVER = fileURLToPath(new URL('server.ts', import.meta.url));

/** Gives the addresses of those who can sign in. */
const prepareDatabase = async (url: string) => {
  const pool = openPool(url);
  await migrate(pool);
  await seedDatabase({ pool, photos: diskPhotoStore(PHOTO_DIR) }, () =>
    console.log('Making the sample yard…'),
  );
  const { rows } = await pool.query<{ external_subject: string }>(
    'SELECT external_subject FROM users WHERE active AND external_subject IS NOT NULL',
  );
  await pool.end();
  return rows.map((row) => row.external_subject);
};

await launch(async (addresses) => {
  const { host, listenOn, ports } = addresses;
  await requireFreePorts(Object.values(ports), listenOn);
  const DATABASE_URL = await ensureDatabase();
  const people = peopleLines(await prepareDatabase(DATABASE_URL));

  // The mailbox shows everyone's codes, so it stays on loopback even with --lan.
  const mailbox = await startMailbox({ onMail: printMail });
  await Fastify().register(mailboxPage, { mailbox }).listen({ port: ports.mailbox });

  const PUBLIC_URL = `http://${host}:${ports.server}`;
  await Promise.all([
    startBundler(addresses, { EXPO_PUBLIC_API_URL: PUBLIC_URL }),
    keepRunning(['tsx/cli', 'watch', '--clear-screen=false', SERVER, ...process.argv.slice(2)], {
      readyAt: `http://127.0.0.1:${ports.server}/health`,
      env: { DATABASE_URL, PUBLIC_URL, PHOTO_DIR, SMTP_URL: mailbox.smtpUrl },
    }),
  ]);

  printWelcome(
    [
      ...appLines(addresses),
      addressLine('Mailbox', `http://localhost:${ports.mailbox}`),
      addressLine('Server', PUBLIC_URL),
    ],
    'Sign in with a work email. Its code comes to the mailbox, and is printed here.',
    people.length > 0 ? people : 'The database was not empty, so it has no sample people.',
  );
});
