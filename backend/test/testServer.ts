import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '@outgate/dev/localDatabase.ts';
import { startMailbox } from '@outgate/dev/mailbox/mailbox.ts';
import { ROLE_NAMES, type Center, type Role, type User } from '@outgate/domain';
import { buildServer, type ServerOptions } from '../src/app.ts';
import type { ServerDependencies } from '../src/core/dependencies.ts';
import { smtpMailer } from '../src/core/mailer.ts';
import { diskPhotoStore } from '../src/core/photoStore.ts';
import { migrate } from '../src/database/migrate.ts';
import { openPool } from '../src/database/pool.ts';
import { saveDocks } from '../src/repositories/docks.ts';
import { saveUser } from '../src/repositories/users.ts';
import { addCenter, type NewCenter } from '../src/services/admin/centers.ts';
import { openSession } from '../src/services/sessions.ts';
import { testClient } from './testClient.ts';
import { testClock } from './testClock.ts';

export const PUBLIC_URL = 'https://yard.example.com';

/** Where every test's clock starts: noon on a Thursday in Mexico City. */
export const START = '2027-01-07T18:00:00.000Z';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestCaller = Awaited<ReturnType<TestServer['signIn']>>;

/** The real server on a database, a mailbox, a photo folder and a clock of its own. */
export const startTestServer = async ({
  deps: replacements,
  ...options
}: Partial<ServerOptions> & { deps?: Partial<ServerDependencies> } = {}) => {
  const database = await createScratchDatabase();
  const mailbox = await startMailbox();
  const photoFolder = await mkdtemp(join(tmpdir(), 'outgate-photos-'));
  const clock = testClock(START);
  const pool = openPool(database.url);
  await migrate(pool);

  const mailer = smtpMailer(mailbox.smtpUrl, 'Outgate <outgate@example.com>', PUBLIC_URL);
  const app = buildServer(
    { pool, mailer, photos: diskPhotoStore(photoFolder), clock, ...replacements },
    { publicUrl: PUBLIC_URL, logger: { level: 'error' }, ...options },
  );
  let serial = 0;

  return {
    app,
    deps: app.deps,
    pool,
    database,
    mailbox,
    photoFolder,
    clock,
    /** What a server process needs to share this one's database, mailbox and photos. */
    settings: {
      DATABASE_URL: database.url,
      PUBLIC_URL,
      PORT: '0',
      TRUST_PROXY: '127.0.0.1',
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'outgate@example.com',
      PHOTO_DIR: photoFolder,
    },
    /** Calls with no session. */
    anonymous: testClient(app),

    /** Opens a real port, for streams, and gives the server's origin. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),

    addCenter: (fields: Partial<NewCenter> = {}) =>
      addCenter(app.deps, {
        code: `DC${++serial}`,
        name: `Center ${serial}`,
        timezone: 'America/Mexico_City',
        ...fields,
      }),

    async addDock({ id: center_id }: Center, label = `D${++serial}`) {
      const dock = { id: randomUUID(), center_id, label, active: true, deactivated_at: null };
      await saveDocks(pool, [dock]);
      return dock;
    },

    /** A new person with an open session. Services take the result as their caller, too. */
    async signIn(role: Role, centers: Center | Center[], fields: Partial<User> = {}) {
      const user = {
        id: randomUUID(),
        external_subject: `${role}${++serial}@example.com`,
        name: `${ROLE_NAMES[role]} ${serial}`,
        role,
        center_ids: [centers].flat().map(({ id }) => id),
        active: true,
        ...fields,
      };
      await saveUser(pool, user);
      const session = await openSession(app.deps, user.id);
      return { ...session, ...testClient(app, session.token) };
    },

    async close() {
      await app.close();
      await Promise.all([pool.end(), mailbox.close(), rm(photoFolder, { recursive: true })]);
      await database.drop();
    },
  };
};
