import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, eventFieldsOf } from '@outgate/domain';
import sharp from 'sharp';
import { expect } from 'vitest';
import { SAMPLE_FIELDS } from '../../domain/test/sampleFields.ts';
import { PHOTO, contract, each, eventOn, refusalOf } from './contract.ts';

contract('events', {
  async 'each step moves the trip on, and raises its version by one'({ agent, makeTrip }) {
    const made = await makeTrip({ status: 'departed', seal_no: 'S-1', outgoingSeal: 'S-2' });
    const { trip, events } = await agent.tripRecord(made.id);
    expect(trip).toEqual(made);
    expect(trip).toMatchObject({ dock_label: 'D1', seal_no: 'S-2', seal_mismatch: true });
    expect(events.map((event) => `${event.trip_version} ${event.type_key}`)).toEqual([
      '1 trip_assigned',
      '2 arrival',
      '3 loading_start',
      '4 loading_end',
      '5 billing',
      '6 departure',
    ]);
  },

  async 'every field of an event is stored, and is empty where it was left out'({
    agent,
    makeTrip,
  }) {
    const trip = await makeTrip({ status: 'loading' });
    const { path } = await agent.uploadPhoto({ id: randomUUID(), trip_id: trip.id, file: PHOTO });
    const fields = { ...SAMPLE_FIELDS, dock_id: trip.dock_id, photo_paths: [path] };
    const { event } = await agent.recordEvent(eventOn(trip, 'note', fields));
    const { events } = await agent.tripRecord(trip.id);
    expect(event).toMatchObject(fields);
    expect(events.at(-1)).toEqual(event);
    expect(events[0]).toMatchObject(eventFieldsOf({}));
  },

  async 'a send moves a unit only if it had seen the loading start, also after a void'({
    agent,
    supervisor,
    makeTrip,
  }) {
    const trip = await makeTrip({ status: 'billed' });
    const [other] = await supervisor.addDocks({ center_id: trip.center_id, labels: ['D9'] });
    const send = (trip_version) =>
      agent.recordEvent(eventOn(trip, 'dock_assigned', { dock_id: other.id, trip_version }));

    expect((await send(2)).trip.dock_label).toBe('D1');
    expect((await send(-(2 ** 40))).trip.dock_label).toBe('D1');
    const move = await send(3);
    expect(move.trip.dock_label).toBe('D9');
    expect((await agent.voidEvent(move.event.id, 'Wrong unit')).trip.dock_label).toBe('D1');
  },

  async 'an id that is held answers with the stored event, whatever happened since'({
    agent,
    traffic,
    makeTrip,
  }) {
    const arrival = eventOn(await makeTrip(), 'arrival');
    const { event } = await agent.recordEvent(arrival);
    const { trip } = await traffic.cancelTrip(arrival.trip_id, 'No stock');
    expect(await agent.recordEvent(arrival)).toEqual({ trip, event });

    const onAnother = eventOn(await makeTrip(), 'arrival', { id: arrival.id });
    expect(await refusalOf(agent.recordEvent(onAnother))).toBe('409 Another event has this id');
  },

  async 'a closed trip is refused before a transition, a version and the fields'({
    agent,
    makeTrip,
  }) {
    const endLoading = async (status, fields) =>
      refusalOf(
        agent.recordEvent(
          eventOn(await makeTrip({ status }), 'loading_end', { pallet_count: 0, ...fields }),
        ),
      );
    const stale = { trip_version: 99 };

    expect(await endLoading('cancelled', stale)).toBe('409 Trip is cancelled');
    expect(await endLoading('arrived', stale)).toBe(
      '409 Loading end needs the trip to be Loading, but it is Arrived',
    );
    expect(await endLoading('loading', stale)).toBe('409 Trip has changed since you last saw it');
    expect(await endLoading('loading', {})).toBe('422 Pallet count must be at least 1');
  },

  async 'of two arrivals at once, one is stored'({ agent, supervisor, makeTrip }) {
    const trip = await makeTrip();
    const tries = await Promise.allSettled(
      [agent, supervisor].map((person) => person.recordEvent(eventOn(trip, 'arrival'))),
    );
    expect(each(tries, 'status').sort()).toEqual(['fulfilled', 'rejected']);
    expect((await agent.tripRecord(trip.id)).events).toHaveLength(2);
  },

  async 'the 24 hours count back from capture'({ agent, makeTrip, clock }) {
    const trip = await makeTrip();
    const thursday = clock.now().toISOString();
    const arrival = eventOn(trip, 'arrival', { occurred_at: thursday });
    clock.advance(3 * DAY);

    expect(await refusalOf(agent.recordEvent(arrival))).toBe(
      '422 Time can be at most 24 hours ago',
    );
    const { event } = await agent.recordEvent({ ...arrival, captured_at: thursday });
    expect(event).toMatchObject({ occurred_at: thursday, synced_at: clock.now().toISOString() });
  },

  async 'a void rolls back, and after 30 minutes takes a supervisor'({
    agent,
    supervisor,
    makeTrip,
    clock,
  }) {
    const { event } = await agent.recordEvent(eventOn(await makeTrip(), 'arrival'));
    clock.advance(31 * MINUTE);
    expect(await refusalOf(agent.voidEvent(event.id, 'Wrong unit'))).toBe(
      '403 Only a supervisor can void an event after 30 minutes',
    );
    expect(await supervisor.voidEvent(event.id, 'Wrong unit')).toMatchObject({
      trip: { status: 'assigned', version: 3 },
      event: { voided: true, void_reason: 'Wrong unit', voided_by_name: 'Sofía' },
    });
  },

  async 'a photo is stored once, for its own trip, and can be shown'({ agent, makeTrip }) {
    const [trip, other] = [await makeTrip(), await makeTrip()];
    const photo = { id: randomUUID(), trip_id: trip.id, file: PHOTO };
    const { path } = await agent.uploadPhoto(photo);
    expect(await agent.uploadPhoto(photo)).toEqual({ path });
    expect(await refusalOf(agent.uploadPhoto({ ...photo, trip_id: other.id }))).toBe(
      '409 Another photo has this id',
    );

    const arrive = (unit) => agent.recordEvent(eventOn(unit, 'arrival', { photo_paths: [path] }));
    expect(await refusalOf(arrive(other))).toBe('422 A photo was not uploaded for this trip');
    expect((await arrive(trip)).event.photo_paths).toEqual([path]);

    const { uri, headers } = agent.photoSource(path, 'full');
    const shown = await (await fetch(uri, { headers })).arrayBuffer();
    expect(await sharp(shown).metadata()).toMatchObject({ width: 640, height: 480 });
  },
});
