import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, instantAt } from '@outgate/domain';
import { expect } from 'vitest';
import { PHOTO, contract, each, eventIn, eventOn, refusalOf, visitorAt } from './contract.ts';

contract('events with no trip', {
  async 'a visitor is stored once with its photos, whoever sends it again'(yard) {
    const { agent, traffic, center } = yard;
    const photo = { id: randomUUID(), center_id: center.id, file: PHOTO };
    const { path } = await agent.uploadPhoto(photo);
    expect(await agent.uploadPhoto(photo)).toEqual({ path });

    const entry = visitorAt(center, 'vis 001', { note: 'Pallets', photo_paths: [path] });
    const replies = await Promise.all([agent, agent].map((who) => who.recordYardEvent(entry)));
    const [{ event }] = replies;
    expect(event).toMatchObject({
      ...entry,
      trip_id: null,
      seen: { unit_plate: 'VIS001', driver_name: 'Ana Ruiz' },
      recorded_by_name: 'Omar',
      inside: true,
    });
    expect(replies[1]).toEqual({ event });
    expect(await traffic.recordYardEvent({ ...entry, note: 'Other' })).toEqual({ event });
    expect(await traffic.yardEvent(event.id)).toEqual({ event });
    expect(await traffic.board(center.id)).toMatchObject({ trips: [], visitors: [event] });
  },

  async 'a visitor’s flag is named for a visitor’s entry'({ agent, center }) {
    const entry = visitorAt(center, 'VIS-001', { raises_flag: true });
    const { event } = await agent.recordYardEvent(entry);
    expect(each(event.flags, 'title')).toEqual(['Visitor entry']);
  },

  async 'a bad one is refused with its cause'({ agent, center, clock, makeTrip, elsewhere }) {
    const other = await elsewhere();
    const photo = { id: randomUUID(), center_id: other.center.id, file: PHOTO };
    const { path } = await other.agent.uploadPhoto(photo);
    const theirs = (await other.agent.recordYardEvent(eventIn(other.center, 'note'))).event;
    const trip = await makeTrip();
    const onTrip = (await agent.recordEvent(eventOn(trip, 'note'))).event;
    const refusal = (key, fields?) =>
      refusalOf(agent.recordYardEvent(eventIn(center, key, fields)));

    expect([
      await refusal('arrival'),
      await refusal('party'),
      await refusal('gate:entry', { seen: { driver_name: 'Ana' } }),
      await refusal('gate:exit'),
      await refusal('gate:entry', { seen: { unit_plate: 'AB' } }),
      await refusal('note', { occurred_at: instantAt(clock.now().getTime() - 2 * DAY) }),
      await refusal('note', { photo_paths: [path] }),
      await refusal('note', { id: theirs.id }),
      await refusal('note', { id: onTrip.id }),
      await refusalOf(agent.recordEvent(eventOn(trip, 'note', { id: theirs.id }))),
      await refusalOf(agent.uploadPhoto({ ...photo, center_id: center.id })),
      await refusal('note', { center_id: other.center.id }),
      await refusalOf(agent.uploadPhoto(photo)),
      await refusalOf(agent.yardEvent(theirs.id)),
      await refusalOf(agent.voidYardEvent(theirs.id, 'Not ours')),
    ]).toEqual([
      '422 Arrival needs a trip',
      '422 This center has no such event type',
      '422 Plate is required',
      '422 Plate is required',
      '422 Plate must be 5 to 10 letters, digits or hyphens',
      '422 Time can be at most 24 hours ago',
      '422 A photo was not uploaded for this center',
      '409 Another event has this id',
      '409 Another event has this id',
      '409 Another event has this id',
      '409 Another photo has this id',
      '403 You do not work in this center',
      '403 You do not work in this center',
      '404 Event not found',
      '404 Event not found',
    ]);
  },

  async 'a refused arrival can be kept as an entry, with its id and photos'(yard) {
    const { agent, center, makeTrip } = yard;
    const trip = await makeTrip({ status: 'cancelled' });
    const photo = { id: randomUUID(), file: PHOTO };
    const { path } = await agent.uploadPhoto({ ...photo, trip_id: trip.id });
    const kept = { id: randomUUID(), photo_paths: [path] };
    await refusalOf(agent.recordEvent(eventOn(trip, 'arrival', kept)));

    expect(await agent.uploadPhoto({ ...photo, center_id: center.id })).toEqual({ path });
    const { event } = await agent.recordYardEvent(visitorAt(center, trip.unit_plate, kept));
    expect(event).toMatchObject({ ...kept, inside: true });
  },

  async 'it is voided like any other, and counts in reports until then'(yard) {
    const { agent, traffic, supervisor, center, clock } = yard;
    const { event } = await agent.recordYardEvent(visitorAt(center, 'VIS-001'));
    const entries = async () => {
      const report = await traffic.report({
        center: center.id,
        from: '2027-01-07',
        to: '2027-01-07',
      });
      return report.events.find(({ key }) => key === 'gate:entry')?.events ?? 0;
    };
    expect(await entries()).toBe(1);
    expect(await refusalOf(traffic.voidYardEvent(event.id, 'Wrong'))).toMatch(/^403 .* else’s/);
    clock.advance(31 * MINUTE);
    expect(await refusalOf(agent.voidYardEvent(event.id, 'Wrong'))).toMatch(/^403 .* 30 minutes/);

    const voided = await supervisor.voidYardEvent(event.id, 'Wrong plate');
    expect(voided.event).toMatchObject({ voided: true, void_reason: 'Wrong plate', inside: false });
    expect(await supervisor.voidYardEvent(event.id, 'Again')).toEqual(voided);
    expect(await agent.yardEvent(event.id)).toEqual(voided);
    expect((await agent.board(center.id)).visitors).toEqual([]);
    expect(await entries()).toBe(0);
  },

  async 'a flag keeps it on Board until it is cleared or voided'(yard) {
    const { agent, traffic, supervisor, center, clock } = yard;
    const report = async (fields) =>
      (await agent.recordYardEvent(eventIn(center, 'incident', fields))).event;
    const fence = await report({ note: 'Cut fence' });
    const mistake = await report({ note: 'Smoke' });
    const quiet = await report({ note: 'Spill', raises_flag: false });
    const flagged = async () => each((await agent.board(center.id)).flagged_events, 'note').sort();
    expect(fence.flags).toMatchObject([{ event_id: fence.id, title: 'Incident' }]);
    clock.advance(3 * DAY);
    expect(await flagged()).toEqual(['Cut fence', 'Smoke']);

    await supervisor.voidYardEvent(mistake.id, 'It was steam');
    expect(await flagged()).toEqual(['Cut fence']);
    expect(await refusalOf(agent.clearYardEventFlag(fence.id, 'Mended it'))).toMatch(/^403/);
    expect(await refusalOf(traffic.clearYardEventFlag(quiet.id, 'Mopped it'))).toMatch(/^409/);
    const [first, second] = await Promise.all(
      [traffic, supervisor].map((who) => who.clearYardEventFlag(fence.id, 'Mended it')),
    );
    expect(first.event).toMatchObject({ flags: [], clearings: [{ reason: 'Mended it' }] });
    expect(second).toEqual(first);
    expect(await agent.yardEvent(fence.id)).toEqual(first);
    expect(await flagged()).toEqual([]);
  },
});
