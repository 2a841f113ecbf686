import fc from 'fast-check';
import * as z from 'zod';
import { START } from './testServer.ts';

/** Values at the edges of JavaScript, JSON, PostgreSQL, paths and patterns. */
export const AWKWARD: unknown[] = [
  ...[undefined, null, true, [], [null], ['\0'], { toString: 0 }],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308],
  ...['', ' ', '-', 'A\0BCDE', 'ABCDE\udfff', '\u200b', '\u0085', 'a\r\nb: c'],
  ...[`%'"{$1\\`, '../..', '__proto__', 'constructor'],
  ...['9'.repeat(30), 'ß'.repeat(200), '😀'.repeat(200), 'x'.repeat(201), 'x'.repeat(2001)],
  ...['0000-01-01', '2027-02-30', '2000-01-01T00:00:00+23:59', '2027-01-07T24:00:00Z'],
];

const awkward = fc.constantFrom(...AWKWARD);

const now = Date.parse(START);
const instant = fc
  .oneof(
    fc.integer({ min: now - 90_000_000, max: now + 200_000 }),
    fc.integer({ min: Date.parse('1999'), max: Date.parse('2201') }),
  )
  .map((time) => new Date(time).toISOString());

const text = ({ format, pattern }: any) => {
  if (format === 'date-time') return instant;
  if (format === 'date') return instant.map((each) => each.slice(0, 10));
  if (format === 'uuid') return fc.uuid();
  if (pattern?.includes('@')) return fc.emailAddress();
  return pattern
    ? fc.stringMatching(new RegExp(pattern))
    : fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
};

/** Values that fit a JSON schema, so that they get past validation to the rules and the SQL. */
const fitting = (schema: any): fc.Arbitrary<unknown> => {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(fitting));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const [type] = [schema.type].flat();
  if (type === 'string') return text(schema);
  if (type === 'array') return fc.array(fc.oneof(fitting(schema.items), awkward), { maxLength: 4 });
  if (type === 'boolean') return fc.boolean();
  if (type === 'null') return fc.constant(null);
  return fc.integer({ min: schema.minimum, max: schema.maximum });
};

const anyJson = fc.jsonValue({ maxDepth: 2 });

export const anyText = fc.oneof(
  awkward.filter((value) => typeof value === 'string'),
  fc.string({ unit: 'binary' }),
);

export const anyValue = fc.oneof(awkward, awkward, anyJson);

/** For each field of a zod object, values of every kind: fitting, awkward and arbitrary. */
export const valuesFor = (schema: z.ZodType) =>
  Object.entries(z.toJSONSchema(schema, { io: 'input' }).properties).map(([field, shape]) => ({
    field,
    values: fc.oneof({ weight: 3, arbitrary: fitting(shape) }, anyValue),
  }));

/** Bodies that are not what their type says. */
export const garbledBody = fc.record({
  type: fc.constantFrom(
    'application/json',
    'application/json; charset=utf-16',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'multipart/form-data; boundary=b',
    'text/plain',
    'nonsense',
    '',
  ),
  bytes: fc.oneof(
    fc.uint8Array(),
    fc.json(),
    fc.constant('--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut sho'),
  ),
});
