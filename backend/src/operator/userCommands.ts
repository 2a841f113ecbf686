import { Refusal, type Center, type User } from '@outgate/domain';
import { centerSchema, emailField, newUserSchema } from '@outgate/domain/schemas';
import type { Pool } from 'pg';
import * as z from 'zod';
import { smtpMailer } from '../core/mailer.ts';
import { mailSettings, readSettings } from '../core/settings.ts';
import { listCenters } from '../repositories/centers.ts';
import { findUserByAddress, listUsers } from '../repositories/users.ts';
import { OPERATOR } from '../services/admin/adminChange.ts';
import { addUser, clearSignInLimits, editUser, endSessions } from '../services/admin/people.ts';
import { sendWelcome, type Addition } from '../services/admin/welcome.ts';
import { activeOption, centerWithCode, command, switchOption } from './command.ts';

const newUserOptions = z.object({
  email: emailField,
  name: newUserSchema.shape.name,
  role: newUserSchema.shape.role,
  center: z.array(centerSchema.shape.code, { error: 'Center is required' }),
});

const userEditOptions = newUserOptions.partial({ name: true, role: true, center: true }).extend({
  active: activeOption.optional(),
  'end-sessions': switchOption,
  'clear-limits': switchOption,
});

const centerIds = (pool: Pool, codes: string[], { deactivatedToo = false } = {}) =>
  Promise.all(
    codes.map(async (code) => {
      const { id, active } = await centerWithCode(pool, code);
      if (!active && !deactivatedToo) throw new Refusal('conflict', `${code} is deactivated`);
      return id;
    }),
  );

const describe = (user: User, centers: Center[]) => {
  const codes = centers.filter(({ id }) => user.center_ids.includes(id)).map(({ code }) => code);
  const place = `${user.role} in ${codes.join(', ') || 'no center'}`;
  return `${user.name} <${user.external_subject}>: ${place}${user.active ? '' : ', deactivated'}`;
};

const welcome = async (pool: Pool, addition: Addition) => {
  const { SMTP_URL, MAIL_FROM, PUBLIC_URL: publicUrl } = readSettings(mailSettings);
  const mailer = smtpMailer(SMTP_URL, MAIL_FROM, publicUrl);
  await sendWelcome({ pool, mailer, publicUrl }, addition);
};

export const userCommands = {
  'add-user': command(
    '--email a@example.com --name "Name" --role traffic|operations|supervisor --center MTY [--center …]',
    newUserOptions,
    async (deps, { email: external_subject, center, ...fields }) => {
      // A deactivated center may need a supervisor before it can be restored.
      const deactivatedToo = fields.role === 'supervisor';
      const center_ids = await centerIds(deps.pool, center, { deactivatedToo });
      const addition = await addUser(deps, OPERATOR, { ...fields, external_subject, center_ids });
      await welcome(deps.pool, addition).catch(({ message }: Error) =>
        console.warn(`No welcome mail was sent:\n${message}`),
      );
      const outcome = addition.joined.length > 0 ? 'Added' : 'Already there:';
      return `${outcome} ${describe(addition.user, await listCenters(deps.pool))}`;
    },
  ),

  'set-user': command(
    '--email a@example.com [--name …] [--role …] [--center … (all of theirs)] [--active true|false] [--end-sessions] [--clear-limits]',
    userEditOptions,
    async (deps, { email, center, 'end-sessions': end, 'clear-limits': clear, ...fields }) => {
      const person = await findUserByAddress(deps.pool, email);
      if (!person) throw new Refusal('not_found', `Nobody has the address ${email}`);
      const centers = center && { center_ids: await centerIds(deps.pool, center) };
      const user = await editUser(deps, OPERATOR, person.id, { ...fields, ...centers });
      if (end) await endSessions(deps, OPERATOR, user.id);
      if (clear) await clearSignInLimits(deps, OPERATOR, user.id);
      const done = [end && 'Sessions ended', clear && 'Sign-in limits cleared'].filter(Boolean);
      return [describe(user, await listCenters(deps.pool)), ...done].join('\n');
    },
  ),

  'list-users': command(
    '--center MTY',
    z.object({ center: centerSchema.shape.code }),
    async ({ pool }, { center }) => {
      const people = await listUsers(pool, (await centerWithCode(pool, center)).id);
      const centers = await listCenters(pool);
      return people.map((user) => describe(user, centers)).join('\n') || 'Nobody yet';
    },
  ),
};
