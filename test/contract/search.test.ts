import { expect } from 'vitest';
import { contract, each, eventOn } from './contract.ts';

const searchIn = ({ agent, center }) => {
  const find = async (filter) => (await agent.searchTrips({ center: center.id, ...filter })).items;
  return {
    codes: async (filter) => each(await find(filter), 'code'),
    /** For each trip found, the fields that matched. */
    matched: async (text) => each(await find({ text }), 'matched').map(String),
  };
};

const PLAN = {
  code: 'OUT-1',
  unit_plate: 'JAL-900',
  trailer_no: 'R-7',
  carrier: 'Rápidos Cañedo, S.A.',
  driver_name: 'Inés O’Hara',
  destination: 'León 100%',
};

contract('search', {
  async 'text finds each field however it is typed, and says which'(yard) {
    const { matched, codes } = searchIn(yard);
    const wanted = { ...PLAN, status: 'billed', billing: { document_no: 'F-20417' } };
    await yard.makeTrip(wanted);
    await (await yard.elsewhere()).makeTrip(wanted);

    for (const [text, fields] of Object.entries({
      'out 1': 'code',
      jal9: 'unit_plate',
      r7: 'trailer_no',
      'CANEDO sa': 'carrier',
      "ines o'hara": 'driver_name',
      'leo\u0301n': 'destination',
      '00%': 'destination',
      '20-417': 'document_no',
      's 1001': 'seal_no',
    })) {
      expect(await matched(text), text).toEqual([fields]);
    }
    for (const text of ['ed', 'saleon', 'le_n', '%%%', '...']) {
      expect(await matched(text), text).toEqual([]);
    }
    expect(await codes({ q: 'León' })).toEqual([]);
  },

  async 'any seal that a trip has carried is found, but only whole'(yard) {
    const { matched } = searchIn(yard);
    const trip = await yard.makeTrip({ status: 'loaded', seal_no: 'K-48213, K-48214' });
    const replace = (seal_no) =>
      yard.agent.recordEvent(eventOn(trip, 'seal_replaced', { seal_no, note: 'Recount' }));
    await yard.agent.voidEvent((await replace('K-55555')).event.id, 'Wrong unit');
    await replace('K-77777');

    for (const text of ['k48213', 'K-48214', 'K-48213 K-48214', 'K-77777']) {
      expect(await matched(text), text).toEqual(['seal_no']);
    }
    for (const text of ['K-7777', '77777', 'K-4821', 'K-55555']) {
      expect(await matched(text), text).toEqual([]);
    }
  },

  async 'search follows an edit, what was seen, and a billing’s correction and void'(yard) {
    const { agent, traffic, makeTrip } = yard;
    const { matched, codes } = searchIn(yard);
    const { id } = await makeTrip(PLAN);
    const { trip } = await traffic.editTrip(id, { version: 1, destination: 'Tepic' });
    const seen = { unit_plate: 'XYZ-987', driver_name: 'Ulises Paz' };
    const { event } = await agent.recordEvent(eventOn(trip, 'arrival', { seen }));
    expect(await Promise.all(['León', 'tepic', 'ulises', 'inés'].map(matched))).toEqual([
      [],
      ['destination'],
      ['driver_name'],
      ['driver_name'],
    ]);
    expect([await codes({ q: 'xyz9' }), await codes({ q: 'jal9' })]).toEqual([
      ['OUT-1'],
      ['OUT-1'],
    ]);
    expect(await codes({ flagged: 'true', text: 'tepic' })).toEqual(['OUT-1']);
    await agent.voidEvent(event.id, 'Wrong trip');
    expect([await codes({ q: 'xyz9' }), await codes({ flagged: 'true' })]).toEqual([[], []]);

    const billed = await makeTrip({ status: 'billed', billing: { document_no: 'FAC-1' } });
    await traffic.correctBilling(billed.id, { document_no: 'FAC-2', reason: 'Mistyped' });
    expect([await matched('fac1'), await matched('fac2')]).toEqual([[], ['document_no']]);
    await yard.supervisor.voidEvent((await traffic.tripRecord(billed.id)).billing.id, 'Wrong trip');
    expect(await matched('fac2')).toEqual([]);
  },

  async 'a unit that was turned away still finds the trip that another took'(yard) {
    const { matched, codes } = searchIn(yard);
    const trip = await yard.makeTrip(PLAN);
    const record = (key, fields?) => yard.agent.recordEvent(eventOn(trip, key, fields));
    const seen = { unit_plate: 'XYZ-987', trailer_no: 'C-4410', driver_name: 'Ulises Paz' };
    await record('arrival', { seen });
    await record('gate:exit', { turned_away: true });
    expect((await record('gate:entry')).trip.seen).toBeNull();

    expect(await codes({ q: 'xyz9' })).toEqual(['OUT-1']);
    expect(await Promise.all(Object.values(seen).map(matched))).toEqual(
      Object.keys(seen).map((field) => [field]),
    );
  },

  async 'a carrier is matched whole, as the carrier table groups it'(yard) {
    const { code } = await yard.makeTrip({ carrier: 'Fletes Muñoz' });
    await yard.makeTrip({ carrier: 'Fletes Muñoz Hermanos', destination: 'Fletes Muñoz' });
    expect(await searchIn(yard).codes({ carrier: 'FLETES MUNOZ' })).toEqual([code]);
  },

  async 'matches in different fields share one order across pages'({ agent, center, makeTrip }) {
    const ways = [
      { unit_plate: 'ZZZ-555' },
      { trailer_no: 'ZZZ-555' },
      { status: 'loaded', seal_no: 'ZZZ-555' },
      { unit_plate: 'ZZZ-555', trailer_no: 'ZZZ-555' },
    ];
    const latestFirst = [];
    for (const [hour, way] of [...ways, ...ways].entries()) {
      const trip = await makeTrip({ ...way, planned_load_at: `2027-01-08T0${hour}:00:00Z` });
      latestFirst.unshift(trip.code);
    }
    const found = [];
    for (let cursor; cursor !== null;) {
      const page = await agent.searchTrips({ center: center.id, text: 'zzz555', limit: 3, cursor });
      found.push(...each(page.items, 'code'));
      cursor = page.next_cursor;
    }
    expect(found).toEqual(latestFirst);
  },
});
