// The real server over plain HTTP. start.ts runs it with these settings, and again on each change.
import cors from '@fastify/cors';
import { buildServer } from '@outgate/backend/app.ts';
import { systemClock } from '@outgate/backend/core/clock.ts';
import { smtpMailer } from '@outgate/backend/core/mailer.ts';
import { diskPhotoStore } from '@outgate/backend/core/photoStore.ts';
import { migrate } from '@outgate/backend/database/migrate.ts';
import { openPool } from '@outgate/backend/database/pool.ts';
import { SERVER_TIME_HEADER } from '@outgate/domain';
import { readAddresses } from './launch/addresses.ts';

const { env } = process;
const { DATABASE_URL = '', PUBLIC_URL = '', PHOTO_DIR = '', SMTP_URL = '' } = env;
const { web, expoGo, listenOn, ports } = readAddresses();
const webOrigins = [web, web.replace('localhost', '127.0.0.1')];

const pool = openPool(DATABASE_URL);
await migrate(pool);

const app = buildServer(
  {
    pool,
    mailer: smtpMailer(SMTP_URL, 'Outgate <outgate@example.com>', PUBLIC_URL),
    photos: diskPhotoStore(PHOTO_DIR),
    clock: systemClock,
  },
  {
    publicUrl: PUBLIC_URL,
    returnAddresses: [...webOrigins, `${expoGo}/--`].map((app) => `${app}/signed-in`),
    logger: { level: 'warn' },
  },
);
// Expo serves the app from another port. In production both share one origin.
app.register(cors, {
  origin: webOrigins,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: [SERVER_TIME_HEADER, 'etag', 'content-disposition'],
  maxAge: 600,
});
await app.listen({ host: listenOn, port: ports.server });
