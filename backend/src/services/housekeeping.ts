import { HOUR } from '@outgate/domain';
import type { FastifyPluginAsync } from 'fastify';
import type { Parts } from '../core/parts.ts';
import { deleteExpiredSessions } from '../repositories/sessions.ts';
import { deleteCodesIssuedBy } from '../repositories/signInCodes.ts';
import { deleteExpiredGrants } from '../repositories/signInGrants.ts';
import { countedSince } from './signIn/limits.ts';

export const clearExpired = async ({ pool, clock }: Parts) => {
  const now = clock.now();
  await deleteCodesIssuedBy(pool, countedSince(now));
  await deleteExpiredGrants(pool, now);
  await deleteExpiredSessions(pool, now);
};

/** Clears away what has expired, at the start and every hour. Nothing relies on its being on time. */
export const housekeeping: FastifyPluginAsync = async (app) => {
  const sweep = () =>
    clearExpired(app.parts).catch((err: unknown) => app.log.warn({ err }, 'housekeeping failed'));
  const timer = setInterval(() => void sweep(), HOUR).unref();
  app.addHook('onReady', sweep);
  app.addHook('onClose', async () => clearInterval(timer));
};
