import { describe, expect, test } from 'vitest';
import { agent, minute, refusalOf, traffic, tripUnderTest } from '../../test/tripUnderTest.ts';
import { eventsAsEntered } from './billing.ts';

/** Loaded at minute 0 and billed at 70, which is late. An inspection then holds the status. */
const withVoidedBilling = (status) => {
  const trip = tripUnderTest().reach('loaded');
  const billed = trip.at(70).add('billing');
  trip.at(75).add('inspection');
  trip.reach(status).void(billed);
  return trip;
};

const correct = (trip, figures) => trip.apply('correctBilling', { reason: 'Typo', ...figures });

test('a trip carries its live document number for as long as it is Billed', () => {
  const trip = tripUnderTest().reach('billed');
  correct(trip, { document_no: 'F-9' });
  expect(trip.trip.billed_document_no).toBe('F-9');
  expect(trip.reach('departed').trip.billed_document_no).toBeNull();
  expect(withVoidedBilling('billed').trip.billed_document_no).toBeNull();
});

test.each([
  ['billed', 'invalid_transition'],
  ['departed', 'trip_closed'],
])('the second of two who bill a %s trip is told of the first', (status, code) => {
  for (const trip of [tripUnderTest().reach('loaded'), withVoidedBilling(status)]) {
    trip.add('billing', {}, traffic);
    trip.reach(status);
    expect(refusalOf(() => trip.add('billing'))).toBe(
      `${code}: Billing was already recorded by ${traffic.name}`,
    );
  }
});

describe('a voided billing', () => {
  test.each(['billed', 'departed'])('of a %s trip is replaced at its own time', (status) => {
    const trip = withVoidedBilling(status).at(9000);
    const { version, status_since } = trip.trip;
    for (const threshold of trip.yard.thresholds) threshold.max_minutes = null;

    const event = trip.add('billing', { document_no: 'F-2', occurred_at: minute(8999) }, traffic);
    expect(event).toMatchObject({ occurred_at: minute(70), captured_at: minute(9000) });
    expect(trip.record).toMatchObject({
      trip: { status, version, status_since, billed_at: minute(70), over_limit: ['loaded'] },
      billing: { id: event.id, document_no: 'F-2', recorded_by: traffic.id },
    });
  });

  test('is replaced once, by Traffic, and not on a cancelled trip', () => {
    const trip = withVoidedBilling('billed');
    expect(refusalOf(() => trip.add('billing', {}, agent))).toMatch('forbidden');
    const event = trip.add('billing');
    expect(trip.add('billing', { id: event.id })).toBe(event);
    expect(refusalOf(() => trip.add('billing'))).toMatch('invalid_transition');

    trip.void(event);
    trip.cancel();
    expect(refusalOf(() => trip.add('billing'))).toMatch('trip_closed');
  });

  test('once replaced, does not hold a voided departure that has the same time', () => {
    const trip = tripUnderTest().reach('loaded');
    const [billed, departure] = [trip.add('billing'), trip.add('departure')];
    trip.void(billed);
    trip.add('billing');
    expect(trip.void(departure).record.trip.status).toBe('billed');
  });
});

describe('a correction that says which revision it saw', () => {
  test.each([{ amount_minor: 200 }, { currency: 'USD' }])(
    'is refused over a newer one of %j',
    (theirs) => {
      const trip = tripUnderTest().reach('billed');
      const mine = { amount_minor: 300, trip_revision: trip.trip.revision };
      correct(trip, theirs);
      expect(refusalOf(() => correct(trip, mine))).toMatch('version_mismatch');
      expect(correct(trip, { ...mine, trip_revision: trip.trip.revision }).changed).toBe(true);
    },
  );

  test('is refused once the billing has been replaced', () => {
    const trip = withVoidedBilling('billed');
    const mine = { amount_minor: 300, trip_revision: trip.trip.revision };
    trip.add('billing');
    expect(refusalOf(() => correct(trip, mine))).toMatch('version_mismatch');
  });

  test('passes other events and other figures, and can be repeated', () => {
    const trip = tripUnderTest().reach('billed');
    const mine = { amount_minor: 300, trip_revision: trip.trip.revision };
    correct(trip.reach('departed'), { document_no: 'F-2' });
    expect([correct(trip, mine).changed, correct(trip, mine).changed]).toEqual([true, false]);
  });
});

test('each billing reads as its author entered it, whatever was corrected since', () => {
  const trip = tripUnderTest().reach('departed');
  correct(trip, { amount_minor: 200 });
  correct(trip, { amount_minor: 300, document_no: 'F-9' });
  trip.void(trip.record.billing);
  trip.add('billing', { amount_minor: 400, currency: 'EUR' });
  correct(trip, { currency: 'USD' });

  expect(eventsAsEntered(trip.record).flatMap(({ billing }) => billing ?? [])).toMatchObject([
    { document_no: 'F-1', amount_minor: 125000, currency: 'MXN' },
    { document_no: 'F-1', amount_minor: 400, currency: 'EUR' },
  ]);
});
