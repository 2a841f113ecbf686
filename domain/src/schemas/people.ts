import * as z from 'zod';
import { tidyEmail } from '../people.ts';
import { ROLES } from '../roles.ts';
import { body, booleanField, choiceField, idField, requiredText } from './fields.ts';

export const emailField = requiredText('Email')
  .overwrite(tidyEmail)
  .regex(z.regexes.email, 'Email must be an address, like name@company.com');

const name = requiredText('Name');
const role = choiceField('Role', ROLES);
const active = booleanField('Active');
const center_ids = z.array(idField('Center'), { error: 'Centers must be a list' });

export const newUserSchema = body({
  external_subject: emailField,
  name,
  role,
  center_ids: center_ids.min(1, 'Choose at least one center'),
  active: active.optional(),
});

export const userEditSchema = body({
  name,
  role,
  center_ids,
  add_center_ids: center_ids,
  remove_center_ids: center_ids,
  active,
}).partial();

export const sessionRequestSchema = body({
  grant: requiredText('Grant'),
  code_verifier: requiredText('Code verifier'),
});

export type NewUser = z.input<typeof newUserSchema>;
export type UserEdit = z.input<typeof userEditSchema>;
export type SessionRequest = z.input<typeof sessionRequestSchema>;
