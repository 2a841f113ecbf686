import { randomUUID } from 'node:crypto';
import { unitPhoto } from '@outgate/dev/sampleYard/unitPhoto.ts';
import { tripMaker } from '@outgate/dev/tripMaker.ts';
import { Refusal } from '@outgate/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { START } from '../../backend/test/testServer.ts';
import { BACKENDS } from './backends.ts';

export const PHOTO = new Blob([await unitPhoto()], { type: 'image/jpeg' });

let centers = 0;

/** A new center, and the calls of one person in each role. */
const yardOn = async (backend) => {
  const code = `DC${++centers}`;
  const center = await backend.addCenter({ code, name: code, timezone: 'America/Mexico_City' });
  const hire = async (role, fields?) => {
    const { token, user } = await backend.signIn(role, center, fields);
    return { token, user, ...backend.api.actAs(token) };
  };
  const supervisor = await hire('supervisor', { name: 'Sofía' });
  const now = () => backend.clock.now().getTime();
  const { makeTrip } = tripMaker(supervisor, { now, newId: randomUUID, photo: PHOTO });
  return {
    ...backend,
    center,
    supervisor,
    traffic: await hire('traffic', { name: 'Teresa' }),
    agent: await hire('operations', { name: 'Omar' }),
    makeTrip: (wanted?) => makeTrip(center, wanted),
    elsewhere: () => yardOn(backend),
  };
};

/** Runs the same tests on every `Api`. Each gets a yard of its own, at noon on 7 January 2027. */
export const contract = (subject: string, tests: Record<string, (yard) => Promise<void>>) =>
  describe.each(Object.entries(BACKENDS))(`${subject}, %s`, (_where, start) => {
    let backend;
    beforeAll(async () => void (backend = await start()));
    afterAll(() => backend.close());

    test.each(Object.entries(tests))('%s', async (_name, run) => {
      backend.clock.set(START);
      await run(await yardOn(backend));
    });
  });

/** How a call was refused, as `409 Trip is cancelled`. */
export const refusalOf = async (call: Promise<unknown>) => {
  const outcome = await call.catch((error) => error);
  expect(outcome).toBeInstanceOf(Refusal);
  return `${outcome.status} ${outcome.message}`;
};

export const eventOn = (trip, type_key: string, fields = {}) => ({
  id: randomUUID(),
  trip_id: trip.id,
  trip_version: trip.version,
  type_key,
  ...fields,
});

export const each = (items, field: string) => items.map((item) => item[field]);

export const eventIn = (center, type_key: string, fields = {}) => ({
  id: randomUUID(),
  center_id: center.id,
  type_key,
  ...fields,
});

export const visitorAt = (center, unit_plate: string, fields = {}) =>
  eventIn(center, 'gate:entry', { seen: { unit_plate, driver_name: 'Ana Ruiz' }, ...fields });
