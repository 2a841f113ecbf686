import { DAY, HOUR, MINUTE, instantAt } from '@outgate/domain';
import { expect } from 'vitest';
import { contract, each, eventOn, visitorAt } from './contract.ts';

/** The gate's work at a yard, a minute to each call. */
const gateOf = ({ supervisor, center, clock, makeTrip }) => {
  const timed =
    (call) =>
    (...args) => {
      clock.advance(MINUTE);
      return call(...args);
    };
  const log = timed(async (plate, fields?) => {
    return (await supervisor.recordYardEvent(visitorAt(center, plate, fields))).event;
  });
  const record = timed((trip, key, fields?) => supervisor.recordEvent(eventOn(trip, key, fields)));
  const plan = timed((unit_plate, status?) => makeTrip({ unit_plate, status, stepMinutes: 0 }));
  const cancel = timed(async ({ id }) => (await supervisor.cancelTrip(id, 'No load')).trip);
  return {
    log,
    record,
    plan,
    cancel,
    letOut: (plate, fields?) => log(plate, { type_key: 'gate:exit', ...fields }),
    arrive: async (plate, fields?) => record(await plan(plate), 'arrival', fields),
    cancelAtDock: async (plate) => cancel(await plan(plate, 'loading')),
    visitors: async () => each((await supervisor.board(center.id)).visitors, 'id'),
    now: () => instantAt(clock.now().getTime()),
  };
};

contract('who is inside', {
  async 'a visitor stays until an exit with its plate, and is back if that is voided'(yard) {
    const { log, letOut, visitors } = gateOf(yard);
    const entry = await log('VIS-001');
    await letOut('VIS-002');
    await gateOf(await yard.elsewhere()).letOut('VIS-001');
    yard.clock.advance(3 * DAY);
    expect(await visitors()).toEqual([entry.id]);

    const exit = await letOut('vis 001');
    expect(await visitors()).toEqual([]);
    expect((await yard.agent.yardEvent(entry.id)).event).toMatchObject({
      inside: false,
      stay: { ended_by: exit.id },
      revision: 2,
    });
    await yard.supervisor.voidYardEvent(exit.id, 'Wrong unit');
    expect(await visitors()).toEqual([entry.id]);
  },

  async '“Still here” confirms a stay until it is voided, and never ends or renews one'(yard) {
    const { log, record, letOut, cancelAtDock, visitors } = gateOf(yard);
    const entry = await log('VIS-001');
    const cancelled = await cancelAtDock('CAN-001');
    const confirmed = async () => {
      const board = await yard.agent.board(yard.center.id);
      return [...board.visitors, ...board.cancelled_inside].map(({ stay }) => stay.confirmed_at);
    };
    yard.clock.advance(2 * DAY);
    const first = await log('VIS001', { type_key: 'yard:present' });
    const second = await log('VIS-001', { type_key: 'yard:present' });
    const { trip, event } = await record(cancelled, 'yard:present');
    expect(trip).toMatchObject({ at_dock: true, stay: { confirmed_at: event.captured_at } });
    expect(await confirmed()).toEqual([second.captured_at, event.captured_at]);
    expect(await visitors()).toEqual([entry.id]);

    await yard.supervisor.voidYardEvent(second.id, 'Wrong unit');
    await yard.supervisor.voidEvent(event.id, 'Wrong unit');
    expect(await confirmed()).toEqual([first.captured_at, null]);

    await letOut('VIS-001');
    await log('VIS-001', { type_key: 'yard:present' });
    expect(await visitors()).toEqual([]);
  },

  async 'a plate that is logged twice is inside once, and may come again after its exit'(yard) {
    const { log, letOut, visitors } = gateOf(yard);
    await log('VIS-001');
    const second = await log('VIS-001');
    expect(await visitors()).toEqual([second.id]);
    await letOut('VIS-001');
    await yard.supervisor.voidYardEvent(second.id, 'Logged twice');
    expect(await visitors()).toEqual([]);
    const third = await log('VIS-001');
    expect(await visitors()).toEqual([third.id]);
  },

  async 'any live step of a trip ends its plate’s visit'(yard) {
    const { log, arrive, plan, record, visitors } = gateOf(yard);
    const early = await log('VIS-001');
    const { event } = await arrive('VIS001');
    expect(await visitors()).toEqual([]);
    await yard.supervisor.voidEvent(event.id, 'Wrong trip');
    expect(await visitors()).toEqual([early.id]);

    const trip = await plan('VIS-001', 'loading');
    const late = await log('VIS-001');
    await record(trip, 'note');
    expect(await visitors()).toEqual([late.id]);
    await record(trip, 'loading_end', { seal_no: 'S-1', pallet_count: 1 });
    expect(await visitors()).toEqual([]);
  },

  async 'replacing the billing of a trip that has departed ends no visit'(yard) {
    const { log, plan, visitors } = gateOf(yard);
    const trip = await plan('VIS-001', 'departed');
    const { id, ...figures } = (await yard.traffic.tripRecord(trip.id)).billing;
    const entry = await log('VIS-001');
    yard.clock.advance(HOUR);
    await yard.supervisor.voidEvent(id, 'Wrong customer');
    await yard.traffic.recordBilling(trip.id, figures);
    expect(await visitors()).toEqual([entry.id]);
  },

  async 'the plate that was seen counts, in place of the planned one'(yard) {
    const { log, arrive, record, visitors } = gateOf(yard);
    const planned = await log('PLAN-1');
    await log('SEEN-1');
    const { trip } = await arrive('PLAN-1', { seen: { unit_plate: 'SEEN-1' } });
    expect(await visitors()).toEqual([planned.id]);

    await record(trip, 'gate:exit', { turned_away: true });
    await log('SEEN-2');
    await record(trip, 'gate:entry', { seen: { unit_plate: 'SEEN-2' } });
    expect(await visitors()).toEqual([planned.id]);
  },

  async 'an edit of the plate ends the new one’s visit, and does not renew the old one’s'(yard) {
    const { log, arrive, visitors } = gateOf(yard);
    await log('OLD-001');
    const corrected = await log('NEW-001');
    const { trip } = await arrive('OLD-001');
    expect(await visitors()).toEqual([corrected.id]);
    await yard.traffic.editTrip(trip.id, { version: trip.version, unit_plate: 'NEW-001' });
    expect(await visitors()).toEqual([]);
  },

  async 'an entry that syncs after its unit has left Board is not inside'(yard) {
    const { log, letOut, plan, arrive, now, visitors } = gateOf(yard);
    const captured_at = now();
    yard.clock.advance(HOUR);
    await plan('GONE-1', 'departed');
    await letOut('GONE-2');
    await arrive('PLAN-1', { seen: { unit_plate: 'GONE-3' } });
    yard.clock.advance(3 * DAY);
    for (const plate of ['GONE-1', 'GONE-2', 'GONE-3']) {
      expect(await log(plate, { captured_at })).toMatchObject({ inside: false });
    }
    expect(await visitors()).toEqual([]);
  },

  async 'a step or exit that syncs late does not end a later visit'(yard) {
    const { log, letOut, plan, record, now, visitors } = gateOf(yard);
    const trip = await plan('VIS-001');
    const captured_at = now();
    const entry = await log('VIS-001');
    await letOut('VIS-001', { captured_at });
    await record(trip, 'arrival', { captured_at });
    expect(await visitors()).toEqual([entry.id]);
  },

  async 'entries that reach the server together with their ends leave nobody inside'(yard) {
    const { log, letOut, plan, record, now, visitors } = gateOf(yard);
    for (let round = 0; round < 8; round++) {
      const trip = await plan(`TRIP-${round}`);
      const captured_at = now();
      await Promise.all([
        log(trip.unit_plate, { captured_at }),
        record(trip, 'arrival'),
        log(`EXIT-${round}`, { captured_at }),
        letOut(`EXIT-${round}`),
      ]);
    }
    expect(await visitors()).toEqual([]);
  },

  async 'a cancelled unit that takes another trip leaves the first, wherever it is read'(yard) {
    const { agent, supervisor, center } = yard;
    const { cancelAtDock, arrive, record } = gateOf(yard);
    const cancelled = await cancelAtDock('SWAP-1');
    const place = async () => {
      const { trip } = await agent.tripRecord(cancelled.id);
      const { items } = await agent.searchTrips({ center: center.id, status: 'cancelled' });
      const board = await agent.board(center.id);
      expect(items).toMatchObject([trip]);
      expect(board.cancelled_inside).toEqual(trip.inside ? [trip] : []);
      expect(each(board.trips, 'id')).not.toContain(trip.id);
      return [trip.inside, trip.at_dock, trip.revision - cancelled.revision];
    };
    expect(await place()).toEqual([true, true, 0]);
    const { event } = await arrive('SWAP-1');
    expect(await place()).toEqual([false, false, 1]);
    await record(cancelled, 'note');
    expect(await place()).toEqual([false, false, 2]);
    await supervisor.voidEvent(event.id, 'Wrong trip');
    expect(await place()).toEqual([true, true, 3]);
  },

  async 'a trip cancelled after its unit took another is not inside, until it comes back'(yard) {
    const { plan, cancel, record } = gateOf(yard);
    const first = await plan('SWAP-1', 'arrived');
    yard.clock.advance(HOUR);
    await plan('SWAP-1', 'departed');
    expect(await cancel(first)).toMatchObject({ inside: false });
    expect((await record(first, 'gate:entry')).trip).toMatchObject({ inside: true });
  },

  async 'a cancelled unit holds its dock until another starts loading there'(yard) {
    const { agent, supervisor, center } = yard;
    const { cancelAtDock, arrive, record } = gateOf(yard);
    const { id, dock_id } = await cancelAtDock('HELD-1');
    const [other] = await supervisor.addDocks({ center_id: center.id, labels: ['D2'] });
    const stored = async () => (await agent.tripRecord(id)).trip;

    await record((await arrive('NEXT-1')).trip, 'loading_start', { dock_id: other.id });
    const { trip } = await record((await arrive('NEXT-2')).trip, 'dock_assigned', { dock_id });
    await supervisor.editDock(dock_id, { label: 'North' });
    expect(await stored()).toMatchObject({ inside: true, at_dock: true, dock_label: 'North' });

    const { event } = await record(trip, 'loading_start', { dock_id });
    expect(await stored()).toMatchObject({ inside: true, at_dock: false, dock_id });
    await supervisor.voidEvent(event.id, 'Wrong dock');
    expect(await stored()).toMatchObject({ inside: true, at_dock: true });
  },

  async 'a closed trip stays on Board while it is flagged, and in one list only'(yard) {
    const { supervisor, center, clock } = yard;
    const { plan, record, cancel } = gateOf(yard);
    const { trip, event } = await record(await plan('FLAG-1', 'arrived'), 'incident');
    const departed = (await record(await plan('FLAG-2', 'departed'), 'incident')).trip;
    const listsWith = async ({ id }) =>
      Object.entries(await supervisor.board(center.id))
        .filter(([, list]) => each(list, 'id').includes(id))
        .map(([name]) => name);

    await cancel(trip);
    expect(await listsWith(trip)).toEqual(['cancelled_inside']);
    await record(trip, 'gate:exit');
    expect(await listsWith(trip)).toEqual(['flagged_trips']);
    await supervisor.clearFlag(event.id, 'Dealt with');
    expect(await listsWith(trip)).toEqual([]);

    expect(await listsWith(departed)).toEqual(['trips']);
    clock.advance(2 * DAY);
    expect(await listsWith(departed)).toEqual(['flagged_trips']);
  },
});
