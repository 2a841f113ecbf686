import { randomUUID } from 'node:crypto';
import { STEPS, type Center, type Trip, type YardStatus } from '@outgate/domain';
import sharp from 'sharp';
import { START, type TestCaller, type TestServer } from './testServer.ts';

export const PLAN = {
  destination: 'Saltillo',
  carrier: 'Fletes del Norte',
  unit_plate: 'ABC-123',
  driver_name: 'Raúl Peña',
  planned_load_at: START,
};

export const BILLING_FIELDS = {
  document_no: 'F-2041',
  amount_minor: 125_000,
  currency: 'MXN',
  document_date: '2027-01-07',
};

export const picture = (width = 80, height = 60, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

const SMALL_JPEG = await picture().jpeg().toBuffer();

export const photoForm = (
  tripId: string,
  bytes: Buffer = SMALL_JPEG,
  id: string = randomUUID(),
) => {
  const form = new FormData();
  form.append('id', id);
  form.append('trip_id', tripId);
  form.append('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return form;
};

/** An event for the trip as it was last seen. */
export const eventFor = (trip: Trip, type_key: string, fields: object = {}) => ({
  id: randomUUID(),
  trip_id: trip.id,
  type_key,
  trip_version: trip.version,
  ...fields,
});

/** The data of a call that has to succeed for the test to mean anything. */
export const accepted = async (call: ReturnType<TestCaller['get']>) => {
  const { data, body } = await call;
  if (!data) throw new Error(`Refused: ${body}`);
  return data;
};

/** A center with a dock and a person of each role, and ways to move its trips through the API. */
export const testYard = async (server: TestServer, fields: Partial<Center> = {}) => {
  const center = await server.addCenter(fields);
  const dock = await server.addDock(center, 'D1');
  const traffic = await server.signIn('traffic', center);
  const agent = await server.signIn('operations', center);
  const supervisor = await server.signIn('supervisor', center);

  const addPhoto = async (trip: Trip): Promise<string> =>
    (await accepted(agent.post('/photos', photoForm(trip.id)))).path;

  /** Takes the trip's next step, and gives `{trip, event}`. */
  const advance = async (trip: Trip, given: object = {}) => {
    const { key } = STEPS.find(({ from }) => from === trip.status)!;
    if (key === 'billing') {
      return accepted(traffic.post(`/trips/${trip.id}/billing`, { ...BILLING_FIELDS, ...given }));
    }
    const needed = {
      arrival: {},
      loading_start: { dock_id: dock.id },
      loading_end: { pallet_count: 22, seal_no: 'S-100' },
      departure: key === 'departure' && { seal_no: 'S-100', photo_paths: [await addPhoto(trip)] },
    }[key];
    return accepted(agent.post('/events', eventFor(trip, key, { ...needed, ...given })));
  };

  const addTrip = async (status: YardStatus = 'assigned', plan: object = {}): Promise<Trip> => {
    let { trip } = await accepted(
      traffic.post('/trips', { center_id: center.id, ...PLAN, ...plan }),
    );
    while (trip.status !== status) ({ trip } = await advance(trip));
    return trip;
  };

  const recordOf = (trip: Trip) => accepted(supervisor.get(`/trips/${trip.id}`));

  return { center, dock, traffic, agent, supervisor, addPhoto, advance, addTrip, recordOf };
};
