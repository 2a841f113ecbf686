import { QueryClient } from '@tanstack/react-query';
import { createTripCache } from './tripCache';
import { yardKeys } from './yardKeys';

const trip = (id, revision, status = 'arrived') => ({ id, center_id: 'mty', revision, status });

const cacheOver = (api) => {
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const cache = createTripCache(queries, api);
  return {
    ...cache,
    queries,
    readBoard: () => queries.fetchQuery(cache.boardQuery('mty')),
    board: () => queries.getQueryData(yardKeys.board('mty')),
  };
};

test('a slow read of Board does not undo the pushes that overtook it', async () => {
  const cache = cacheOver({ board: async () => [trip('a', 1), trip('b', 1), trip('c', 5)] });
  const reading = cache.readBoard();
  cache.absorbPushed('mty', [trip('a', 2), trip('b', 2, 'cancelled'), trip('c', 4), trip('d', 1)]);
  await reading;
  expect(cache.board()).toEqual([trip('a', 2), trip('c', 5), trip('d', 1)]);
});

test('a late reply does not bring back a trip that was cancelled since', async () => {
  const cache = cacheOver({ board: async () => [trip('a', 1)] });
  await cache.readBoard();
  cache.absorbPushed('mty', [trip('a', 3, 'cancelled')]);
  cache.absorb({ trip: trip('a', 2) });
  expect(cache.board()).toEqual([]);
});

test('a trip that did not change stays the same object, wherever it moved to', async () => {
  const boards = [
    [trip('a', 1), trip('b', 1)],
    [trip('c', 1), trip('b', 2), trip('a', 1)],
  ];
  const cache = cacheOver({ board: async () => boards.shift() });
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
