import type * as z from 'zod';
import { KEY_ACCESSES } from '../roles.ts';
import { body, choiceField, idField, requiredText } from './fields.ts';

export const newKeySchema = body({
  center_id: idField('Center'),
  name: requiredText('Name'),
  access: choiceField('Access', KEY_ACCESSES),
});

export type NewKey = z.input<typeof newKeySchema>;
