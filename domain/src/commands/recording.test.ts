import { describe, expect, test } from 'vitest';
import { agent, minute, refusalOf, traffic, tripUnderTest } from '../../test/tripUnderTest.ts';

describe('the order of checks', () => {
  const allWrong = { trip_version: 99, pallet_count: 0, occurred_at: minute(500) };

  test('each answer hides those after it', () => {
    const cancelled = tripUnderTest();
    cancelled.cancel();
    const loading = tripUnderTest().reach('loading');
    const answers = [
      () => cancelled.add('loading_end', allWrong, traffic),
      () => cancelled.add('loading_end', allWrong),
      () => tripUnderTest().add('loading_end', allWrong),
      () => loading.add('loading_end', allWrong),
      () => loading.add('loading_end', { ...allWrong, trip_version: 3 }),
      () => loading.add('loading_end', { occurred_at: minute(500) }),
    ];
    expect(answers.map(refusalOf)).toEqual([
      'forbidden: Only Operations can record this event',
      'trip_closed: Trip is cancelled',
      'invalid_transition: Loading end needs the trip to be Loading, but it is Assigned',
      'version_mismatch: Trip has changed since you last saw it',
      'invalid_input: Pallet count must be at least 1',
      'invalid_input: Time cannot be in the future: the latest is 10:00',
    ]);
  });

  test('an id already held gives the stored event, whatever has happened since', () => {
    const trip = tripUnderTest();
    const arrival = trip.add('arrival', {}, agent);
    trip.cancel();
    const before = trip.record;
    expect(trip.add('arrival', { ...allWrong, id: arrival.id }, agent)).toEqual(arrival);
    expect(trip.record).toBe(before);
  });
});

test.each([
  ['arrived', 'loading_start', { dock_id: null }, 'Dock is required'],
  ['arrived', 'loading_start', { dock_id: 'D9' }, 'This center has no such dock'],
  ['loading', 'loading_end', { pallet_count: null }, 'Pallet count must be at least 1'],
  ['loading', 'loading_end', { pallet_count: 2.5 }, 'Pallet count must be a whole number'],
  ['loading', 'loading_end', { pallet_count: 10_000 }, 'Pallet count can be at most 9,999'],
  ['loading', 'loading_end', { seal_no: null }, 'Seal number is required'],
  ['billed', 'departure', { photo_paths: [] }, 'A photo is required'],
  ['billed', 'note', { photo_paths: [...'abcd'] }, 'An event can have at most 3 photos'],
  ['billed', 'note', { note: 'x'.repeat(2001) }, 'Note can have at most 2,000 characters'],
  ['billed', 'note', { note: 'a\0b' }, 'Note has a character that cannot be stored'],
  ['billed', 'seal_replaced', { note: null }, 'Note is required'],
  ['assigned', 'arrival', { trip_version: null }, 'Trip version is required for this event'],
  ['assigned', 'fumigation', {}, 'This center has no such event type'],
  ['assigned', 'trip_assigned', {}, 'Trip assigned is not recorded as an event'],
])('when %s, %s with %j is refused', (status, key, fields, message) => {
  const trip = tripUnderTest().reach(status);
  expect(refusalOf(() => trip.add(key, fields))).toBe(`invalid_input: ${message}`);
});

describe('time', () => {
  test('an event captured on Friday syncs on Monday, at its own time', () => {
    const arrival = tripUnderTest()
      .at(3 * 1440)
      .add('arrival', { captured_at: minute(30) });
    expect(arrival).toMatchObject({ occurred_at: minute(30), synced_at: minute(3 * 1440) });
  });

  test('two minutes of drift past either bound store the bound, and three are refused', () => {
    const start = (at) =>
      tripUnderTest()
        .at(10)
        .reach('arrived')
        .at(20)
        .add('loading_start', { occurred_at: minute(at) });
    expect(start(8).occurred_at).toBe(minute(10));
    expect(start(22).occurred_at).toBe(minute(20));
    expect(() => start(7)).toThrow('Time cannot be before the previous step, at 10:10');
    expect(() => start(23)).toThrow('Time cannot be in the future');
    expect(() => start(-2880)).toThrow('Time can be at most 24 hours ago');
  });

  test('a note captured offline takes its place before the steps that synced first', () => {
    const trip = tripUnderTest().at(40).reach('departed');
    trip.add('note', { captured_at: minute(20) }, agent);
    expect(trip.record.events[1].type_key).toBe('note');
    expect(refusalOf(() => trip.at(50).add('note', { occurred_at: minute(20) }))).toMatch('10:40');
  });

  test('a note with no step before its capture is kept, though a step would be refused', () => {
    const early = { captured_at: minute(-3000) };
    expect(tripUnderTest().add('note', early).occurred_at).toBe(early.captured_at);
    expect(() => tripUnderTest().add('arrival', early)).toThrow('before the previous step');
  });
});

test.each([
  [
    'dock',
    (yard) => Object.assign(yard.docks[0], { active: false, deactivated_at: minute(20) }),
    'loading_start',
    'Dock D1 is deactivated',
  ],
  [
    'type',
    (yard) => Object.assign(yard.event_types.at(-1), { active: false, deactivated_at: minute(20) }),
    'incident',
    'Event type Incident is deactivated',
  ],
  [
    'photo rule',
    (yard) =>
      Object.assign(yard.event_types.at(-1), {
        requires_photo: true,
        photo_required_at: minute(20),
      }),
    'incident',
    'A photo is required',
  ],
])('a changed %s fails only events captured after the change', (_, change, key, message) => {
  const trip = tripUnderTest().reach('arrived').at(40);
  change(trip.yard);
  expect(() => trip.add(key, { captured_at: minute(30) })).toThrow(message);
  expect(trip.add(key, { captured_at: minute(10) }).type_key).toBe(key);
});

test('a stage is judged by the threshold in force when it ended', () => {
  const trip = tripUnderTest().at(120).reach('arrived').at(181).reach('loading');
  for (const threshold of trip.yard.thresholds) threshold.max_minutes = null;
  expect(trip.at(999).reach('loaded').trip.over_limit).toEqual(['arrived']);
});

describe('the seal check', () => {
  const leavesWith = (seal_no, trip = tripUnderTest().reach('billed')) => {
    trip.add('departure', { seal_no });
    return trip;
  };

  test('flags another seal, but not another spelling', () => {
    expect(leavesWith('S-101').trip).toMatchObject({
      seal_mismatch: true,
      expected_seal: 'S-100',
      seal_no: 'S-101',
    });
    expect(leavesWith('s 1-00').trip.seal_mismatch).toBe(false);
  });

  test('expects a replacement made in the yard, and not one dated after departure', () => {
    const replaced = tripUnderTest().reach('billed');
    replaced.add('seal_replaced');
    expect(leavesWith('S-200', replaced).trip.seal_mismatch).toBe(false);

    const gone = leavesWith('S-200');
    gone.at(5).add('seal_replaced');
    expect(gone.trip.seal_mismatch).toBe(true);
  });
});

test.each([
  ['assigned', 'arrival', 'invalid_transition: Arrival'],
  ['loading', 'loading_end', 'invalid_transition: Loading end'],
  ['billed', 'departure', 'trip_closed: Departure'],
])('the second of two who move a %s trip on is told of the first', (status, key, refused) => {
  const trip = tripUnderTest().reach(status);
  trip.add(key, {}, agent);
  expect(refusalOf(() => trip.add(key))).toBe(`${refused} was already recorded by ${agent.name}`);
});
