import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { invalidInput, type FieldProblems } from '../refusal.ts';
import { textProblem, withoutInvisibles } from '../text.ts';

/** Refuses input with the first message for each field, in the order of its schema's fields. */
export const refusalFromZod = ({ issues }: z.ZodError) => {
  const problems: FieldProblems = {};
  for (const { path, message } of issues) problems[String(path[0] ?? 'body')] ??= message;
  return invalidInput(problems);
};

/** Says "is required" of a missing value, and `message` of a wrong one. */
export const requiredOr = (label: string, message: string) => (issue: { input?: unknown }) =>
  (issue.input ?? '') === '' ? `${label} is required` : `${label} ${message}`;

/** Turns one of the plain rules, which return a message or nothing, into a zod check. */
export const rule =
  <Value>(problemWith: (value: Value) => string | undefined) =>
  (value: Value, context: z.RefinementCtx) => {
    const message = problemWith(value);
    if (message) context.addIssue({ code: 'custom', message });
  };

/** Drops invisible characters, unless that would leave the text too short to be taken. */
export const trimmedText = (label: string, minLength = 1) =>
  z.string({ error: requiredOr(label, 'must be text') }).overwrite((text) => {
    const visible = withoutInvisibles(text).trim();
    return visible.length >= minLength ? visible : text.trim();
  });

export const boundedText = (label: string, maxLength: number = LIMITS.nameLength, minLength = 1) =>
  trimmedText(label, minLength)
    .superRefine(rule((text) => textProblem(label, text, maxLength)))
    .meta({ maxLength });

export const requiredText = (label: string, maxLength?: number) =>
  boundedText(label, maxLength).min(1, `${label} is required`);

/** Left out it stays undefined; blank, it becomes null. */
export const optional = (text: z.ZodString) =>
  text
    .nullable()
    .overwrite((value) => value || null)
    .optional();

export const idField = (label: string) =>
  z.guid({ error: requiredOr(label, 'must be a UUID') }).toLowerCase();

const inThisEra = (text: string) => text >= '2000' && text < '2200';
const ERA = 'must be between the years 2000 and 2199';

/** ISO 8601 lets a time leave out its seconds, and an offset its colon or minutes. zod does not. */
const writtenInFull = (instant: string) =>
  instant
    .replace(/(T\d\d:\d\d)(?!:)/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)?$/, (_, hours: string, minutes = '00') => `${hours}:${minutes}`);

export const instantField = (label: string) => {
  const error = requiredOr(label, 'must be an ISO 8601 time, like 2027-01-07T14:05:00Z');
  return z
    .string({ error })
    .overwrite(writtenInFull)
    .check(z.iso.datetime({ offset: true, abort: true, error }))
    .refine(inThisEra, `${label} ${ERA}`)
    .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString()));
};

export const dayField = (label: string) =>
  z.iso
    .date({ abort: true, error: requiredOr(label, 'must be a date, like 2027-01-07') })
    .refine(inThisEra, `${label} ${ERA}`);

export const choiceField = <const Choices extends readonly string[]>(
  label: string,
  choices: Choices,
) => z.enum(choices, { error: requiredOr(label, `must be one of ${choices.join(', ')}`) });

export const wholeNumber = (label: string) =>
  z.int({ error: requiredOr(label, 'must be a whole number') });

export const booleanField = (label: string) =>
  z.boolean({ error: requiredOr(label, 'must be true or false') });

export const body = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object(shape, { error: 'The request body must be a JSON object' });

export const idParams = z.object({ id: idField('Id') });

export const centerQuery = z.object({ center: idField('Center') });

export const pageQuery = centerQuery.extend({
  cursor: boundedText('Cursor').optional(),
  limit: z.coerce
    .number<number>({ error: 'Limit must be a number' })
    .int('Limit must be a whole number')
    .min(1, 'Limit must be at least 1')
    .max(LIMITS.pageRows, `A page can have at most ${LIMITS.pageRows} rows`)
    .default(50),
});

export type PageQuery = z.input<typeof pageQuery>;
