import { randomUUID } from 'node:crypto';
import { isOnBoard, MINUTE, OPEN_STATUSES, Refusal, STEPS } from '@outgate/domain';
import { applyCommand } from '@outgate/domain/server';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { START, startTestServer } from '../../../test/testServer.ts';
import { eventFor, BILLING_FIELDS, testYard } from '../../../test/testTrips.ts';
import { listDocks } from '../../repositories/docks.ts';
import { listEventTypes } from '../../repositories/eventTypes.ts';
import { listThresholds } from '../../repositories/thresholds.ts';

const server = await startTestServer();
afterAll(server.close);

/** Each history has a center to itself, so that no other trip ends its unit's stay. */
const emptyYard = async () => {
  const yard = await testYard(server);
  const { center } = yard;
  await server.addDock(center, 'Andén 2');
  const setup = {
    timezone: center.timezone,
    docks: await listDocks(server.pool, center.id),
    event_types: await listEventTypes(server.pool, center.id),
    thresholds: await listThresholds(server.pool, center.id),
  };
  return { ...yard, setup };
};

const OTHER_TYPES = ['note', 'seal_replaced', 'dock_assigned', 'inspection', 'arrival', 'unknown'];
const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([value, count]) => Array(count).fill(value)));

const moves = fc.record({
  action: weighted({ step: 14, voidLast: 4, voidAny: 2, other: 3, edit: 2, correct: 3, cancel: 1 }),
  person: fc.constantFrom(...Array(8).fill('supervisor'), 'traffic', 'agent'),
  wait: fc.oneof(fc.constant(0), fc.nat(100 * MINUTE)),
  backdate: fc.constantFrom(0, 0, 0, 1, 7 * MINUTE),
  pick: fc.nat(99),
  text: fc.constantFrom('S-1', 's 1', 'Muñoz, "Norte"', '{a,b}\\', 'null', '🚚\n\t€', '2027-01-07'),
});

/** A move as the domain's command, and as the call that asks the server for the same. */
const commandFor = ({ action, pick, text, backdate }, { trip, events }, photo, setup) => {
  const occurred_at = new Date(server.clock.now().getTime() - backdate).toISOString();
  const command = (kind, method, path, input) => ({ kind, method, path, input });
  const address = `/trips/${trip.id}`;
  const figures = { ...BILLING_FIELDS, document_no: text, amount_minor: 1 + pick * 2 ** 40 };

  if (action.startsWith('void')) {
    const { id } =
      (action === 'voidLast' && events.findLast(({ voided }) => !voided)) ||
      events[pick % events.length];
    return command('voidEvent', 'POST', `/events/${id}/void`, { id, reason: text });
  }
  if (action === 'edit') {
    const edit = { trailer_no: text, planned_load_at: occurred_at, version: trip.version };
    return command('editTrip', 'PATCH', address, edit);
  }
  if (action === 'cancel') {
    return command('cancelTrip', 'POST', `${address}/cancel`, { reason: `Called off: ${text}` });
  }
  if (action === 'correct') {
    return command('correctBilling', 'PATCH', `${address}/billing`, { ...figures, reason: text });
  }
  const step = action === 'step' && STEPS.find(({ from }) => from === trip.status)?.key;
  if (step === 'billing') {
    const bill = { ...figures, id: randomUUID(), occurred_at };
    return command('recordBilling', 'POST', `${address}/billing`, bill);
  }
  const event = eventFor(trip, step || OTHER_TYPES[pick % OTHER_TYPES.length], {
    occurred_at,
    note: text,
    seal_no: text,
    pallet_count: pick,
    dock_id: setup.docks[pick % 2].id,
    photo_paths: [photo],
  });
  return command('recordEvent', 'POST', '/events', event);
};

const domainAnswer = (record, command, context) => {
  try {
    return applyCommand(record, command, context);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { record, refusal: { code: error.code, message: error.message, fields: error.fields } };
  }
};

it('stores and returns exactly what the domain computes, over random histories', async () => {
  const seen = new Set();

  const agrees = fc.asyncProperty(fc.array(moves, { minLength: 14 }), async (history) => {
    server.clock.set(START);
    const { center, traffic, agent, supervisor, addTrip, addPhoto, recordOf, setup } =
      await emptyYard();
    let record = await recordOf(await addTrip());
    const photo = await addPhoto(record.trip);

    for (const move of history) {
      server.clock.advance(move.wait);
      const now = server.clock.now().toISOString();
      const person = { supervisor, traffic, agent }[move.person];
      const command = commandFor(move, record, photo, setup);
      const expected = domainAnswer(record, command, { ...setup, actor: person.user, now });
      ({ record } = expected);

      const reply = await person.call(command.method, command.path, { body: command.input });
      expect(reply.error).toEqual(expected.refusal);
      expect(await recordOf(record.trip)).toStrictEqual(record);
      if (reply.error) continue;
      expect(reply.data.trip).toStrictEqual(record.trip);
      expect({ ...record, event: expected.event }).toMatchObject(reply.data);
      seen.add(`${command.kind} ${record.trip.status}`);
    }

    const { trips } = (await agent.get('/board', { center: center.id })).data;
    expect(trips.filter(({ id }) => id === record.trip.id)).toStrictEqual(
      isOnBoard(record.trip, server.clock.now().toISOString()) ? [record.trip] : [],
    );
  });
  await fc.assert(agrees, { seed: 1042, numRuns: 40, unbiased: true, endOnFailure: true });

  expect([...seen]).toEqual(
    expect.arrayContaining([
      ...OPEN_STATUSES.map((status) => `voidEvent ${status}`),
      'editTrip arrived',
      'correctBilling departed',
      'recordEvent cancelled',
    ]),
  );
});
