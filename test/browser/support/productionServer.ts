import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { systemClock } from '@outgate/backend/core/clock.ts';
import { openPool } from '@outgate/backend/database/pool.ts';
import { freePort } from '@outgate/dev/freePort.ts';
import { createScratchDatabase } from '@outgate/dev/localDatabase.ts';
import { startMailbox } from '@outgate/dev/mailbox/mailbox.ts';
import { certificateFile, keyFile } from './certificate.ts';
import { scratchFolder } from './scratchFolder.ts';

export const SERVER_BUILD = fileURLToPath(
  new URL('../../../backend/dist/main.js', import.meta.url),
);

const isRunning = (child: ChildProcess) => child.exitCode === null && child.signalCode === null;

/** The built server as an operator runs it, with a database, mailbox and photo folder of its own. */
export const productionServer = async () => {
  const database = await createScratchDatabase('browser');
  const mailbox = await startMailbox();
  const photos = await scratchFolder();
  const port = await freePort();
  const url = `https://127.0.0.1:${port}`;
  const pool = openPool(database.url);
  const settings = {
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    PORT: String(port),
    TLS_CERT_FILE: certificateFile(),
    TLS_KEY_FILE: keyFile(),
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Outgate <outgate@example.com>',
    PHOTO_DIR: photos.path,
  };
  let child: ChildProcess | undefined;

  const isHealthy = () =>
    fetch(`${url}/health`).then(
      (reply) => reply.ok,
      () => false,
    );

  const server = {
    url,
    mailbox,
    pool,
    photoFolder: photos.path,
    /** What the server's own services need, to arrange things beside it as the operator does. */
    deps: { pool, clock: systemClock },
    /** All that the process has printed. */
    log: '',
    /** How many times it has been stopped. */
    stops: 0,

    /** Starts it, at the same address, unless it is running. */
    async start() {
      if (child && isRunning(child)) return;
      // Started away from the repository, so that a developer's .env does not reach it.
      child = spawn(process.execPath, [SERVER_BUILD], {
        cwd: photos.path,
        env: { ...process.env, ...settings },
      });
      for (const output of [child.stdout, child.stderr]) {
        output?.on('data', (text) => (server.log += text));
      }
      while (!(await isHealthy())) {
        if (!isRunning(child)) throw new Error(`The server did not start:\n${server.log}`);
        await pause(50);
      }
    },

    /** Stops it at once, as a power cut would. SIGTERM lets requests finish. */
    async stop(signal: NodeJS.Signals = 'SIGKILL') {
      server.stops++;
      if (child?.kill(signal)) await once(child, 'exit');
    },

    async close() {
      await server.stop();
      await Promise.all([pool.end(), mailbox.close(), photos.remove()]);
      await database.drop();
    },
  };
  return server;
};

export type ProductionServer = Awaited<ReturnType<typeof productionServer>>;
