import { freePort } from '@outgate/dev/freePort.ts';
import { runEntry } from '../../backend/test/runEntry.ts';
import type { TestServer } from '../../backend/test/testServer.ts';

/** A server process on a test's own database and photo folder, and the harm that can come to it. */
export const fragileServer = async ({ settings, pool }: TestServer) => {
  const port = await freePort();
  const start = async () => {
    const running = runEntry('main', { ...settings, PORT: String(port) });
    await running.prints(/Server listening/);
    return running;
  };
  let running = await start();

  return {
    url: `http://127.0.0.1:${port}`,
    async killAndRestart() {
      running.child.kill('SIGKILL');
      await running.ended;
      running = await start();
    },
    cutConnections: () =>
      pool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
      ),
  };
};
