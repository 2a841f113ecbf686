import { DAY } from '@outgate/domain';
import { expect } from 'vitest';
import { csvRows } from '../../backend/test/csvRows.ts';
import { contract, each, eventOn, refusalOf } from './contract.ts';

contract('flags', {
  async 'a flag is found until Traffic clears it, long after its trip has closed'({
    agent,
    traffic,
    supervisor,
    center,
    clock,
    makeTrip,
  }) {
    await makeTrip();
    const trip = await makeTrip({ status: 'departed' });
    const raised = await agent.recordEvent(eventOn(trip, 'incident', { note: 'Hit the gate' }));
    const { id } = raised.event;
    expect(raised.trip.flags).toMatchObject([
      { event_id: id, title: 'Incident', note: 'Hit the gate', raised_by_name: 'Omar' },
    ]);

    clock.advance(3 * DAY);
    const flagged = async (more?) =>
      (await agent.searchTrips({ center: center.id, flagged: 'true', ...more })).items;
    expect(await flagged()).toEqual([raised.trip]);
    expect(await flagged({ q: center.code })).toEqual([raised.trip]);
    expect(await refusalOf(agent.clearFlag(id, 'Fine'))).toMatch(/^403/);
    expect(await refusalOf(traffic.clearFlag(id, ' '))).toBe('422 Reason is required');

    const replies = await Promise.all(
      [traffic, supervisor].map((person) => person.clearFlag(id, 'The carrier pays')),
    );
    expect(replies).toMatchObject([{ trip: { flags: [] } }, { trip: { flags: [] } }]);
    expect(await flagged()).toEqual([]);
    expect(await agent.tripRecord(trip.id)).toMatchObject({
      trip: { version: trip.version },
      changes: [],
      clearings: [{ event_id: id, title: 'Incident', reason: 'The carrier pays' }],
    });
  },

  async 'the CSV has the flags that stand, and those that were cleared'({
    agent,
    traffic,
    center,
    makeTrip,
  }) {
    const trip = await makeTrip({ status: 'billed' });
    const { event } = await agent.recordEvent(
      eventOn(trip, 'seal_replaced', { seal_no: 'S-2', note: 'ok' }),
    );
    await agent.recordEvent(eventOn(trip, 'incident', { note: 'Said "no", and left' }));
    await agent.recordEvent(eventOn(trip, 'gate:exit'));
    await traffic.clearFlag(event.id, 'Customs');
    const { bytes } = await traffic.reportCsv({
      center: center.id,
      from: '2027-01-07',
      to: '2027-01-07',
    });
    expect(csvRows(new TextDecoder().decode(bytes))).toMatchObject([
      {
        Flags: 'Incident: Said "no", and left | Left without departure',
        'Cleared flags': 'Seal replaced (Customs)',
      },
    ]);
  },

  async 'a type gives its checklist and its flag, and an event keeps the words it had'({
    agent,
    supervisor,
    center,
    makeTrip,
  }) {
    const types = await agent.eventTypes(center.id);
    const typeOf = (wanted) => types.find(({ key }) => key === wanted);
    expect(typeOf('inspection').checklist).toHaveLength(7);
    const flagging = types.filter((type) => type.raises_flag);
    expect(each(flagging, 'key')).toEqual(['incident']);

    const fields = { label: 'Reefer', raises_flag: true, checklist: [' Fuel ', 'Cold, "2 °C"'] };
    const type = await supervisor.addEventType({ center_id: center.id, ...fields });
    const checks = type.checklist.map((item) => ({ item, passed: item === 'Fuel' }));
    const { trip } = await agent.recordEvent(eventOn(await makeTrip(), type.key, { checks }));
    const edited = await supervisor.editEventType(type.id, { raises_flag: false, checklist: [] });
    expect(edited).toMatchObject({ raises_flag: false, checklist: [] });
    expect(await agent.eventTypes(center.id)).toContainEqual(edited);
    const { events } = await agent.tripRecord(trip.id);
    expect(events[1]).toMatchObject({ raises_flag: true, checks });
    expect(trip.flags).toMatchObject([{ title: 'Inspection failed', detail: 'Cold, "2 °C"' }]);

    const refusal = (id, edit) => refusalOf(supervisor.editEventType(id, edit));
    const many = Array.from({ length: 31 }, (_, at) => `Point ${at}`);
    expect([
      await refusal(type.id, { checklist: many }),
      await refusal(type.id, { checklist: ['Roof', 'roof'] }),
      await refusal(typeOf('arrival').id, { checklist: ['Roof'] }),
      await refusal(typeOf('arrival').id, { raises_flag: true }),
    ]).toEqual([
      '422 A checklist can have at most 30 points',
      '422 “roof” is on the checklist twice',
      '422 Arrival cannot have a checklist',
      '422 Arrival cannot raise a flag',
    ]);
  },
});
