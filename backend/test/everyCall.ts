import { ROLES, type Role, type YardStatus } from '@outgate/domain';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { testKey } from './testKey.ts';
import { START, type TestServer } from './testServer.ts';
import { accepted, eventFor, BILLING_FIELDS, photoForm, PLAN, type testYard } from './testTrips.ts';

export interface Input {
  params?: Record<string, unknown>;
  querystring?: Record<string, unknown>;
  body?: unknown;
}

type Yard = Awaited<ReturnType<typeof testYard>>;

interface Call {
  roles: readonly Role[];
  /** What a supervisor of another center gets: 403 for naming the center, 404 for its records. */
  outsider: 200 | 403 | 404;
  /** Arranges the yard so that the call succeeds, and gives its input. */
  prepare: (yard: Yard, server: TestServer) => Input | Promise<Input>;
}

const TRAFFIC: Role[] = ['traffic', 'supervisor'];
const OPERATIONS: Role[] = ['operations', 'supervisor'];
const SUPERVISOR: Role[] = ['supervisor'];
const TODAY = START.slice(0, 10);

let serial = 0;
const unique = (text: string) => `${text}${++serial}`;

const aboutCaller: Call = { roles: ROLES, outsider: 200, prepare: () => ({}) };

const readsCenter = (roles: Call['roles'], query = {}): Call => ({
  roles,
  outsider: 403,
  prepare: ({ center }) => ({ querystring: { center: center.id, ...query } }),
});

const writesCenter = (roles: Call['roles'], fields: () => object): Call => ({
  roles,
  outsider: 403,
  prepare: ({ center }) => ({ body: { center_id: center.id, ...fields() } }),
});

const onRecord = (
  roles: Call['roles'],
  make: (yard: Yard, server: TestServer) => Promise<{ id: string }>,
  body?: object,
): Call => ({
  roles,
  outsider: 404,
  prepare: async (yard, server) => ({ params: { id: (await make(yard, server)).id }, body }),
});

const onTrip = (roles: Call['roles'], status: YardStatus, body?: object) =>
  onRecord(roles, (yard) => yard.addTrip(status), body);

const onPerson = (body?: object) =>
  onRecord(
    SUPERVISOR,
    async ({ center }, server) => (await server.signIn('traffic', center)).user,
    body,
  );

const visitorEntry = () => ({
  id: crypto.randomUUID(),
  type_key: 'gate:entry',
  seen: { unit_plate: 'VIS-001' },
});

const tripList = () => {
  const form = new FormData();
  const rows = `Destination,Carrier,Plate,Driver,Planned loading\nSaltillo,Norte,ABC-123,Raúl,${START}`;
  form.append('answers', '{}');
  form.append('file', new Blob([rows]), 'trips.csv');
  return form;
};

/** Every call that needs a session: who may make it, and an example that succeeds. */
export const CALLS: Record<string, Call> = {
  'GET /me': aboutCaller,
  'GET /time-zones': aboutCaller,
  'DELETE /auth/session': aboutCaller,

  'GET /board': readsCenter(ROLES),
  'GET /stream': readsCenter(ROLES),
  'GET /changes': readsCenter(ROLES),
  'GET /trips': readsCenter(ROLES),
  'GET /trips/suggestions': readsCenter(ROLES),
  'GET /trips/:id': onTrip(ROLES, 'departed'),
  'POST /trips': writesCenter(TRAFFIC, () => PLAN),
  'PATCH /trips/:id': onTrip(TRAFFIC, 'assigned', { version: 1, carrier: 'Another' }),
  'POST /trips/:id/cancel': onTrip(TRAFFIC, 'assigned', { reason: 'Plans changed' }),
  'POST /trips/:id/billing': onTrip(TRAFFIC, 'loaded', BILLING_FIELDS),
  'PATCH /trips/:id/billing': onTrip(TRAFFIC, 'billed', { amount_minor: 100, reason: 'A typo' }),

  'POST /events': {
    roles: OPERATIONS,
    outsider: 404,
    prepare: async ({ addTrip }) => ({ body: eventFor(await addTrip(), 'arrival') }),
  },
  // The event is someone else's.
  'POST /events/:id/void': onRecord(
    SUPERVISOR,
    async ({ addTrip, advance }) => (await advance(await addTrip())).event,
    { reason: 'Wrong truck' },
  ),
  'POST /events/:id/clear-flag': onRecord(
    TRAFFIC,
    async ({ addTrip, agent }) =>
      (await agent.post('/events', eventFor(await addTrip(), 'incident'))).data.event,
    { reason: 'Dealt with' },
  ),
  'POST /yard-events': writesCenter(ROLES, visitorEntry),
  'GET /yard-events/:id': onRecord(ROLES, async ({ agent, center }) => {
    const entry = { ...visitorEntry(), center_id: center.id };
    await accepted(agent.post('/yard-events', entry));
    return entry;
  }),
  'POST /photos': {
    roles: ROLES,
    outsider: 404,
    prepare: async ({ addTrip }) => ({ body: photoForm((await addTrip()).id) }),
  },
  'GET /photos/:path': {
    roles: ROLES,
    outsider: 404,
    prepare: async ({ addTrip, addPhoto }) => ({
      params: { path: await addPhoto(await addTrip()) },
    }),
  },

  'POST /trips/import': {
    roles: TRAFFIC,
    outsider: 403,
    prepare: ({ center }) => ({
      querystring: { center: center.id, commit: true },
      body: tripList(),
    }),
  },
  'GET /trips/:id/pass.pdf': onTrip(ROLES, 'assigned'),
  'GET /trips/:id/record.pdf': onTrip(ROLES, 'assigned'),
  'GET /trips/passes.pdf': {
    roles: ROLES,
    outsider: 403,
    prepare: async ({ addTrip, center }) => {
      await addTrip('assigned', { planned_load_at: '2027-01-09T18:00:00Z' });
      return { querystring: { center: center.id, day: '2027-01-09' } };
    },
  },
  'GET /reports': readsCenter(TRAFFIC, { from: TODAY, to: TODAY }),
  'GET /reports/trips.csv': readsCenter(TRAFFIC, { from: TODAY, to: TODAY }),
  'GET /events': readsCenter(TRAFFIC, { from: TODAY, to: TODAY }),
  'GET /events.csv': readsCenter(TRAFFIC, { from: TODAY, to: TODAY }),

  'PATCH /centers/:id': onRecord(SUPERVISOR, async ({ center }) => center, { free_minutes: 90 }),
  'GET /docks': readsCenter(ROLES),
  'POST /docks': writesCenter(SUPERVISOR, () => ({ label: unique('Bay ') })),
  'POST /docks/run': writesCenter(SUPERVISOR, () => ({ labels: [unique('Bay ')] })),
  'PATCH /docks/:id': onRecord(SUPERVISOR, ({ center }, server) => server.addDock(center), {
    active: false,
  }),
  'GET /event-types': readsCenter(ROLES),
  'POST /event-types': writesCenter(SUPERVISOR, () => ({ label: unique('Check ') })),
  'PATCH /event-types/:id': onRecord(
    SUPERVISOR,
    ({ center, supervisor }) =>
      accepted(supervisor.post('/event-types', { center_id: center.id, label: unique('Check ') })),
    { active: false },
  ),
  'GET /thresholds': readsCenter(ROLES),
  'PUT /thresholds': writesCenter(SUPERVISOR, () => ({ status: 'arrived', max_minutes: 45 })),
  'GET /users': readsCenter(SUPERVISOR),
  'POST /users': {
    roles: SUPERVISOR,
    outsider: 403,
    prepare: ({ center }) => ({
      body: {
        external_subject: `${unique('new')}@example.com`,
        name: 'Nora',
        role: 'traffic',
        center_ids: [center.id],
      },
    }),
  },
  'PATCH /users/:id': onPerson({ role: 'operations' }),
  'DELETE /users/:id/sessions': onPerson(),
  'DELETE /users/:id/sign-in-limits': onPerson(),
  'GET /keys': readsCenter(SUPERVISOR),
  'POST /keys': writesCenter(SUPERVISOR, () => ({ name: 'Night import', access: 'traffic' })),
  'DELETE /keys/:id': onRecord(
    SUPERVISOR,
    async (yard, server) => (await testKey(server, yard, 'read')).key,
  ),
  'GET /admin-log': readsCenter(SUPERVISOR),
};

/** The router's own list, named as in CALLS. Call it before the server's first request. */
export const routesOf = async (app: FastifyInstance) => {
  const routes = new Map<string, RouteOptions>();
  app.addHook('onRoute', (route) => {
    for (const method of [route.method].flat().filter((each) => each !== 'HEAD')) {
      routes.set(`${method} ${route.url.replace('/api/v1', '')}`, route);
    }
  });
  await app.ready();
  return routes;
};

/** Makes a call over a real connection, and hangs up on any reply that is not JSON. */
export const send = async (origin: string, name: string, input: Input, token?: string) => {
  const [method, pattern] = name.split(' ');
  const { params, querystring = {}, body } = input;
  const path = pattern.replace(/:(\w+)/g, (_, key) =>
    encodeURIComponent(asText(params[key]).toWellFormed()),
  );
  const query = Object.entries(querystring).flatMap(([key, value]) =>
    value === undefined ? [] : [value].flat().map((each) => [key, asText(each)]),
  );
  const asJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
  const reply = await fetch(`${origin}/api/v1${path}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(asJson && { 'content-type': 'application/json' }),
    },
    body: asJson ? JSON.stringify(body) : (body as BodyInit),
  });
  const isJson = reply.headers.get('content-type')?.includes('json');
  return { status: reply.status, json: isJson ? await reply.json() : await reply.body?.cancel() };
};

export const asText = (value: unknown) =>
  typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
