import { access, constants, mkdir } from 'node:fs/promises';
import { config as loadEnvFile } from 'dotenv';
import { buildServer } from './app.ts';
import { systemClock } from './core/clock.ts';
import { listenOptionsFor } from './core/listenOptions.ts';
import { smtpMailer } from './core/mailer.ts';
import { diskPhotoStore } from './core/photoStore.ts';
import { readSettings, usingSetting, serverSettings, SettingsProblem } from './core/settings.ts';
import { migrate } from './database/migrate.ts';
import { openPool, REQUEST_TIMEOUTS } from './database/pool.ts';
import { WEB_BUILD_FOLDER } from './folders.ts';

const start = async () => {
  const settings = readSettings(serverSettings);
  const { host, port, tls } = await listenOptionsFor(settings);
  await usingSetting('PHOTO_DIR', async () => {
    await mkdir(settings.PHOTO_DIR, { recursive: true });
    await access(settings.PHOTO_DIR, constants.W_OK);
  });
  const mailer = await usingSetting('SMTP_URL', () =>
    smtpMailer(settings.SMTP_URL, settings.MAIL_FROM, settings.PUBLIC_URL),
  );
  const migrationPool = openPool(settings.DATABASE_URL);
  const migrations = await usingSetting('DATABASE_URL', () => migrate(migrationPool));
  await migrationPool.end();
  const pool = openPool(settings.DATABASE_URL, REQUEST_TIMEOUTS);

  const app = buildServer(
    { pool, mailer, photos: diskPhotoStore(settings.PHOTO_DIR), clock: systemClock },
    {
      publicUrl: settings.PUBLIC_URL,
      tls,
      trustProxy: settings.TRUST_PROXY,
      webBuild: WEB_BUILD_FOLDER,
      // Redacted: `detail` can quote a refused row, and pg attaches its client to some errors.
      logger: { level: settings.LOG_LEVEL, redact: ['err.detail', 'err.client'] },
    },
  );
  if (migrations.length > 0) app.log.info({ migrations }, 'migrations applied');
  await app.ready();

  let stopping: Promise<void> | undefined;
  const stop = async (signal: string) => {
    app.log.info({ signal }, 'finishing requests, then stopping');
    await app.close();
    await pool.end();
  };
  // npm passes a signal on, so the same one can come twice.
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => void (stopping ??= stop(signal)));
  }

  await usingSetting('HOST and PORT', () => app.listen({ host, port }));
  // A failed check is only logged: people who are signed in can work without mail.
  mailer
    .check()
    .catch((err: unknown) => app.log.error({ err }, 'SMTP_URL cannot be used: nobody can sign in'));
};

loadEnvFile({ quiet: true });
await start().catch((error: unknown) => {
  console.error(error instanceof SettingsProblem ? error.message : error);
  process.exit(1);
});
