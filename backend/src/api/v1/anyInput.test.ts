import { REFUSAL_CODES } from '@outgate/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  anyText,
  anyValue,
  AWKWARD,
  garbledBody,
  valuesFor,
} from '../../../test/arbitraryInput.ts';
import { asText, CALLS, routesOf, send } from '../../../test/everyCall.ts';
import { signInVisit } from '../../../test/signInVisit.ts';
import { START, startTestServer } from '../../../test/testServer.ts';
import { eventFor, PLAN, testYard } from '../../../test/testTrips.ts';

const RUNS_PER_FIELD = Number(process.env.INPUT_RUNS ?? 10);
const seed = 20270107;

const server = await startTestServer({
  deps: { mailer: { send: async () => {}, check: async () => {} } },
});
afterAll(server.close);
const routes = await routesOf(server.app);
const origin = await server.listen();

const calls = {
  ...CALLS,
  'POST /auth/session': { prepare: () => ({ body: { grant: 'a', code_verifier: 'b' } }) },
};

const forAll = (values, check, fields = 1) =>
  fc.assert(fc.asyncProperty(values, check), { seed, numRuns: fields * RUNS_PER_FIELD });

const PARTS = ['params', 'querystring', 'body'];
const takesInput = ([name]) =>
  name.startsWith('POST') || PARTS.some((part) => routes.get(name).schema[part]);

describe.each(Object.entries(calls).filter(takesInput))(
  '%s serves or clearly refuses',
  (name, { prepare }) => {
    const { schema, method } = routes.get(name);

    let yard, good;
    beforeAll(async () => void (yard = await testYard(server)));

    const tryWith = async (alter) => {
      good ??= await prepare(yard, server);
      const input = alter(good);
      const { status, json } = await send(origin, name, input, yard.supervisor.token);
      // A write that went through has used its example up.
      if (status < 400 && method !== 'GET') good = undefined;
      expect(status, JSON.stringify(input)).toBeOneOf([
        200, 201, 401, 403, 404, 409, 413, 422, 429,
      ]);
      if (status < 400) return;
      expect(json.error.code).toBeOneOf(REFUSAL_CODES);
      // zod's own wording is not fit to show.
      expect(json.error.message).toMatch(/^(?!Invalid|Too (big|small))./);
    };

    const fields = PARTS.filter((part) => schema[part]).flatMap((part) =>
      valuesFor(schema[part]).map((field) => ({ ...field, part })),
    );
    const changes = fields.map(({ values, ...place }) =>
      values.map((value) => ({ ...place, value })),
    );
    const applied = (input, { part, field, value }) => ({
      ...input,
      [part]: { ...input[part], [field]: value },
    });

    it.each(fields)('a good call with each awkward value as its $field', async (place) => {
      for (const value of AWKWARD) await tryWith((input) => applied(input, { ...place, value }));
    });

    if (changes.length > 0) {
      it('a good call with any value in one or two of its fields', () =>
        forAll(
          fc.array(fc.oneof(...changes), { minLength: 1, maxLength: 2 }),
          (chosen) => tryWith((input) => chosen.reduce(applied, input)),
          changes.length,
        ));
    }

    if (method === 'POST' && !schema.body) {
      it('a good upload with any value in one of its parts', () =>
        forAll(
          fc.tuple(fc.nat(), anyValue, fc.boolean()),
          ([index, value, asFile]) =>
            tryWith((input) => {
              const [body, parts] = [new FormData(), [...input.body]];
              parts[index % parts.length][1] = asFile ? new Blob([asText(value)]) : asText(value);
              for (const [part, content] of parts) body.append(part, content);
              return { ...input, body };
            }),
          3,
        ));
    }

    if (method !== 'GET' && method !== 'DELETE') {
      it('any bytes as its body', () =>
        forAll(garbledBody, ({ bytes, type }) =>
          tryWith((input) => ({ ...input, body: new Blob([bytes], { type }) })),
        ));
    }
  },
);

it.each(['ask', 'enter'])('shows a page whatever is typed at the sign-in step "%s"', (step) => {
  const visit = signInVisit(server, 'nobody@example.com');
  const field = fc.constantFrom(...Object.keys(visit.link), 'email', 'code');
  return forAll(
    fc.dictionary(field, anyValue.map(asText), { maxKeys: 2 }),
    async (fields) => {
      const { status, headers } = await visit[step](
        ...(step === 'ask' ? [fields] : ['123456', fields]),
      );
      expect(status).toBeOneOf([200, 422, 429]);
      expect(headers['content-type']).toContain('text/html');
    },
    5,
  );
});

it('reads back, in every way, whatever text it let a trip hold', () =>
  forAll(anyText, async (text) => {
    const { center, supervisor } = await testYard(server);
    const plan = { ...PLAN, destination: text, carrier: text, driver_name: text, notes: text };
    const { data } = await supervisor.post('/trips', { center_id: center.id, ...plan });
    fc.pre(data !== undefined);
    await supervisor.post('/events', eventFor(data.trip, 'arrival', { note: text, seal_no: text }));

    const day = START.slice(0, 10);
    const query = { center: center.id, from: day, to: day };
    const trip = `/trips/${data.trip.id}`;
    const lists = ['/board', '/trips', '/trips/suggestions', '/reports', '/reports/trips.csv'];
    for (const path of [trip, `${trip}/pass.pdf`, `${trip}/record.pdf`, ...lists]) {
      expect((await supervisor.get(path, query)).status, path).toBe(200);
    }
  }));
