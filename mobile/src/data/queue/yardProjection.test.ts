import { projectYard } from './yardProjection';

const queued = (type_key, time, fields = {}) => {
  const captured_at = `2027-01-07T${time}:00.000Z`;
  return {
    id: type_key,
    state: 'pending',
    center_id: 'mty',
    owner: { id: 'omar', name: 'Omar' },
    trip: { code: 'MTY-1001', unit_plate: 'ABC-123', driver_name: 'Luis' },
    payload: { trip_id: 'cancelled', type_key, occurred_at: captured_at, captured_at },
    ...fields,
  };
};

const insideWith = (...ops) =>
  projectYard({ centerId: 'mty', trips: [], yardEvents: [] }, new Map([['cancelled', ops]]), 'omar')
    .units;

test('a unit whose trip has left Board is inside by its queued arrival, until its queued exit', () => {
  const arrival = queued('arrival', '10:00');
  expect(insideWith(arrival)).toMatchObject([{ unit_plate: 'ABC-123', driver_name: 'Luis' }]);
  expect(insideWith(arrival, queued('gate:exit', '10:05'))).toEqual([]);
});

test('another center’s arrival, a refused one and a note put nobody inside', () => {
  expect(insideWith(queued('arrival', '10:00', { center_id: 'gdl' }))).toEqual([]);
  expect(insideWith(queued('arrival', '10:00', { state: 'failed' }))).toEqual([]);
  expect(insideWith(queued('note', '10:00'))).toEqual([]);
});
