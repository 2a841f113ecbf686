import { QueryClient } from '@tanstack/react-query';
import { createTripCache } from './tripCache';
import { yardKeys } from './yardKeys';

const trip = (id, revision, status = 'arrived') => ({
  id,
  center_id: 'mty',
  revision,
  status,
  flags: [],
});

const visitor = (id, revision, inside = true) => ({
  id,
  center_id: 'mty',
  type_key: 'gate:entry',
  revision,
  inside,
  stay: {
    plate: 'VIS001',
    captured_at: '2027-01-07T12:00:00.000Z',
    confirmed_at: null,
    ended_by: null,
    dock_taken_by: null,
  },
  flags: [],
});

const boardOf = (trips, others = {}) => ({
  trips,
  cancelled_inside: [],
  visitors: [],
  flagged_trips: [],
  flagged_events: [],
  ...others,
});

const cacheOver = (api) => {
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const cache = createTripCache(queries, api);
  return {
    ...cache,
    queries,
    readBoard: () => queries.fetchQuery(cache.boardQuery('mty')),
    events: () => queries.getQueryData(yardKeys.yardEvents('mty')),
    board: () => queries.getQueryData(yardKeys.board('mty')),
  };
};

test('a slow read of Board does not undo the pushes that overtook it', async () => {
  const cache = cacheOver({
    board: async () => boardOf([trip('a', 1), trip('b', 1), trip('c', 5)]),
  });
  const reading = cache.readBoard();
  cache.absorbPushed('mty', [trip('a', 2), trip('b', 2, 'cancelled'), trip('c', 4), trip('d', 1)]);
  await reading;
  expect(cache.board()).toEqual([trip('a', 2), trip('c', 5), trip('d', 1)]);
});

test('a late reply does not bring back a trip that was cancelled since', async () => {
  const cache = cacheOver({ board: async () => boardOf([trip('a', 1)]) });
  await cache.readBoard();
  cache.absorbPushed('mty', [trip('a', 3, 'cancelled')]);
  cache.absorb({ trip: trip('a', 2) });
  expect(cache.board()).toEqual([]);
});

test('a cancelled trip is kept while it is inside or flagged, and a void brings it back', async () => {
  const cancelled = (revision, fields) => ({ ...trip('a', revision, 'cancelled'), ...fields });
  const flagged = { ...trip('b', 1, 'cancelled'), flags: [{}] };
  const lists = { cancelled_inside: [cancelled(1, { inside: true })], flagged_trips: [flagged] };
  const cache = cacheOver({ board: async () => boardOf([], lists) });
  expect(await cache.readBoard()).toHaveLength(2);
  cache.absorbPushed('mty', [cancelled(2, { inside: false })]);
  expect(cache.board()).toEqual([flagged]);
  cache.absorbPushed('mty', [cancelled(3, { inside: true })]);
  expect(cache.board()).toHaveLength(2);
});

test('neither a slow read nor a late reply brings back a visitor that has left', async () => {
  const cache = cacheOver({ board: async () => boardOf([], { visitors: [visitor('a', 1)] }) });
  const reading = cache.readBoard();
  cache.absorbYardEvents('mty', [visitor('a', 2, false), visitor('b', 1)]);
  await reading;
  cache.absorb({ event: visitor('a', 1) });
  expect([cache.board(), cache.events()]).toEqual([[], [visitor('b', 1)]]);
});

test('the reply to an exit ends the visit, with no push or read to follow it', async () => {
  const cache = cacheOver({ board: async () => boardOf([], { visitors: [visitor('a', 1)] }) });
  await cache.readBoard();
  const exit = { type_key: 'gate:exit', captured_at: '2027-01-07T13:00:00.000Z', stay: null };
  cache.absorb({ event: { ...visitor('b', 1, false), ...exit, seen: { unit_plate: 'VIS-001' } } });
  expect(cache.events()).toEqual([]);
});

test('a trip that did not change stays the same object, wherever it moved to', async () => {
  const boards = [
    [trip('a', 1), trip('b', 1)],
    [trip('c', 1), trip('b', 2), trip('a', 1)],
  ];
  const cache = cacheOver({ board: async () => boardOf(boards.shift()) });
  await cache.readBoard();
  const [a] = cache.board();
  await cache.readBoard();
  expect(cache.board()[2]).toBe(a);
});

test('a timeline overtaken by a push is read again', async () => {
  let revision = 0;
  const cache = cacheOver({ tripRecord: async () => ({ trip: trip('a', ++revision) }) });
  const reading = cache.queries.fetchQuery(cache.recordQuery('a'));
  cache.absorbPushed('mty', [trip('a', 2)]);
  expect((await reading).trip.revision).toBe(2);
});
