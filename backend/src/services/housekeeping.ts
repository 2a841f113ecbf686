import { HOUR } from '@outgate/domain';
import type { FastifyPluginAsync } from 'fastify';
import type { Dependencies } from '../core/dependencies.ts';
import { deleteExpiredSessions } from '../repositories/sessions.ts';
import {
  deleteCodesIssuedBy,
  deleteExpiredGrants,
  deleteExpiredNetworks,
} from '../repositories/signIn.ts';
import { countedSince } from './signIn/limits.ts';
import { reviewStays } from './stays.ts';

export const clearExpired = async ({ pool, clock }: Dependencies) => {
  const now = clock.now();
  await deleteCodesIssuedBy(pool, countedSince(now));
  await deleteExpiredGrants(pool, now);
  await deleteExpiredNetworks(pool, now);
  await deleteExpiredSessions(pool, now);
};

/** Runs at start and every hour, on every server. */
export const housekeeping: FastifyPluginAsync = async (app) => {
  let running = Promise.resolve();
  const run = () => {
    running = clearExpired(app.deps)
      .then(() => reviewStays(app.deps))
      .catch((err: unknown) => app.log.warn({ err }, 'housekeeping failed'));
  };
  const timer = setInterval(run, HOUR).unref();
  app.addHook('onListen', async () => run());
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
};
