import { ROLE_NAMES, type User } from '@outgate/domain';
import type { Parts } from '../../core/parts.ts';
import { renderMail } from '../../core/views.ts';
import { listCenters } from '../../repositories/centers.ts';

/** Tells a person who has just been given centers where to sign in. */
export const sendWelcome = async (
  { pool, mailer, publicUrl }: Pick<Parts, 'pool' | 'mailer' | 'publicUrl'>,
  { user, joined }: { user: User; joined: string[] },
) => {
  if (!user.active || joined.length === 0) return;
  const names = (await listCenters(pool)).flatMap(({ id, name }) =>
    joined.includes(id) ? name : [],
  );
  const centers = new Intl.ListFormat('en').format(names);
  await mailer.send({
    to: user.external_subject,
    subject: 'Welcome to Outgate',
    ...renderMail('welcome', { user, role: ROLE_NAMES[user.role], centers, publicUrl }),
  });
};
