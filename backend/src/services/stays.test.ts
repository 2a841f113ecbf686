import { randomUUID } from 'node:crypto';
import { MINUTE } from '@outgate/domain';
import { afterAll, expect, it } from 'vitest';
import { testClient } from '../../test/testClient.ts';
import { PUBLIC_URL, startTestServer } from '../../test/testServer.ts';
import { accepted, testYard } from '../../test/testTrips.ts';
import { buildServer } from '../app.ts';
import { findLaterRecords } from '../repositories/stays.ts';

const server = await startTestServer();
afterAll(server.close);

const reason = { reason: 'A mistake' };

const gate = async () => {
  const yard = await testYard(server);
  const { center, supervisor } = yard;
  const aMinuteLater =
    (call) =>
    (...args) => {
      server.clock.advance(MINUTE);
      return call(...args);
    };
  return {
    ...yard,
    addTrip: aMinuteLater((status, unit_plate) => yard.addTrip(status, { unit_plate })),
    log: aMinuteLater(async (type_key, unit_plate) => {
      const entry = { id: randomUUID(), center_id: center.id, type_key, seen: { unit_plate } };
      return (await accepted(supervisor.post('/yard-events', entry))).event;
    }),
    board: () => accepted(supervisor.get('/board', { center: center.id })),

    /** Posts to a server that dies between committing the write and looking for stays. */
    async postAndDie(path) {
      const query = (statement, ...rest) =>
        statement.name === 'find-stays-touched'
          ? Promise.reject(new Error('Died'))
          : server.pool.query(statement, ...rest);
      await using dying = buildServer(
        { ...server.deps, pool: { query } },
        { publicUrl: PUBLIC_URL },
      );
      expect((await testClient(dying, supervisor.token).post(path, reason)).status).toBe(500);
    },
  };
};

const restart = async () => {
  await using next = buildServer(server.deps, { publicUrl: PUBLIC_URL });
  await next.listen({ host: '127.0.0.1', port: 0 });
};

it('ends at its start the stays of cancellations that a server died on', async () => {
  const { addTrip, board, postAndDie } = await gate();
  const [gone, movedOff] = [
    await addTrip('arrived', 'AAA-111'),
    await addTrip('loading', 'BBB-222'),
  ];
  await addTrip('loading', 'AAA-111');
  for (const { id } of [gone, movedOff]) await postAndDie(`/trips/${id}/cancel`);
  expect((await board()).cancelled_inside).toHaveLength(2);

  await restart();
  expect((await board()).cancelled_inside).toMatchObject([{ id: movedOff.id, at_dock: false }]);
});

it('brings back at its start the stays of voids that a server died on, and no others', async () => {
  const { addTrip, advance, log, board, postAndDie } = await gate();
  const entries = [await log('gate:entry', 'AAA-111'), await log('gate:entry', 'BBB-222')];
  await log('gate:entry', 'CCC-333');
  await log('gate:exit', 'CCC-333');
  const exit = await log('gate:exit', 'AAA-111');
  const { event: arrival } = await advance(await addTrip('assigned', 'BBB-222'));
  for (const { id } of [exit, arrival]) await postAndDie(`/events/${id}/void`);
  expect((await board()).visitors).toEqual([]);

  await restart();
  const idsOf = (records) => records.map(({ id }) => id).sort();
  expect(idsOf((await board()).visitors)).toEqual(idsOf(entries));
});

it('reads only the first of the trips that have loaded at an old stay’s dock', async () => {
  const { addTrip, center, supervisor } = await gate();
  const forgotten = await addTrip('loading', 'AAA-111');
  const next = await addTrip('loading', 'BBB-222');
  await addTrip('loading', 'CCC-333');
  const { trip } = await accepted(supervisor.post(`/trips/${forgotten.id}/cancel`, reason));

  expect(trip.stay).toMatchObject({ ended_by: null, dock_taken_by: next.id });
  const read = await findLaterRecords(server.pool, center.id, trip.stay);
  expect(read.filter((id) => id !== trip.id)).toEqual([next.id]);
});
