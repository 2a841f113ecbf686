import { setTimeout } from 'node:timers/promises';
import { ROLE_NAMES, type User } from '@outgate/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Dependencies } from '../../core/dependencies.ts';
import { renderMail } from '../../core/views.ts';
import { listCenters } from '../../repositories/centers.ts';

type MailDependencies = Pick<Dependencies, 'pool' | 'mailer' | 'publicUrl'>;

export interface Addition {
  user: User;
  /** The centers that are new to the person. */
  joined: string[];
}

/** Well within the 15 seconds that the app waits for a reply. */
const MAIL_WAIT_MS = 8000;

/** Tells a person who has just been given centers where to sign in. Says whether a mail went. */
export const sendWelcome = async (
  { pool, mailer, publicUrl }: MailDependencies,
  { user, joined }: Addition,
) => {
  if (!user.active || joined.length === 0) return false;
  const names = (await listCenters(pool)).flatMap(({ id, name }) =>
    joined.includes(id) ? name : [],
  );
  const centers = new Intl.ListFormat('en').format(names);
  await mailer.send({
    to: user.external_subject,
    subject: 'Welcome to Outgate',
    ...renderMail('welcome', { user, role: ROLE_NAMES[user.role], centers, publicUrl }),
  });
  return true;
};

/** The person can sign in without the mail, so a slow or failed mail gives false and never throws. */
export const tryToWelcome = (deps: MailDependencies, addition: Addition, log: FastifyBaseLogger) =>
  Promise.race([
    sendWelcome(deps, addition).catch((err: unknown) => {
      log.error({ err }, 'welcome not mailed');
      return false;
    }),
    setTimeout(MAIL_WAIT_MS, false, { ref: false }),
  ]);
