import { expect, test } from 'vitest';
import {
  BILLING_FIELDS,
  agent,
  minute,
  otherAgent,
  refusalOf,
  tripUnderTest,
} from '../../test/tripUnderTest.ts';
import { stepLostOnVoid } from './voiding.ts';

test('voiding the last step returns to the one before, with its dock and clock', () => {
  const trip = tripUnderTest().at(5).reach('arrived');
  trip.at(8).add('dock_assigned');
  const start = trip.at(10).add('loading_start', {}, agent);
  trip.at(20).void(start, agent);
  expect(trip.trip).toMatchObject({
    status: 'arrived',
    status_since: minute(5),
    dock_label: 'D2',
    loading_at: null,
    version: 4,
  });
});

test('a later live event holds the status, until it is voided too', () => {
  const trip = tripUnderTest().reach('arrived');
  const start = trip.at(10).add('loading_start');
  const note = trip.add('note');

  trip.void(start);
  expect(trip.trip).toMatchObject({
    status: 'loading',
    status_since: minute(10),
    dock_label: 'D1',
    loading_at: null,
    version: 3,
  });
  trip.void(note);
  expect(trip.trip).toMatchObject({ status: 'arrived', dock_label: null });
});

test('a step recorded again at an earlier time is the one that counts', () => {
  const trip = tripUnderTest();
  trip.void(trip.at(30).add('arrival'));
  trip.add('arrival', { occurred_at: minute(10) });
  trip.void(trip.at(40).add('note'));
  expect(trip.trip).toMatchObject({ status: 'arrived', status_since: minute(10) });
});

test('people void their own events for 30 minutes from capture, and a repeat changes nothing', () => {
  const trip = tripUnderTest().at(60);
  const [first, second] = [1, 2].map(() => trip.add('note', { occurred_at: minute(1) }, agent));

  expect(refusalOf(() => trip.void(first, otherAgent))).toMatch('forbidden');
  expect(trip.at(90).void(first, agent).changed).toBe(true);
  expect(refusalOf(() => trip.at(91).void(second, agent))).toMatch('forbidden');
  expect(trip.void(first, agent).changed).toBe(false);
});

test('voiding the assignment changes no status or clock, and a trip can still return to it', () => {
  const trip = tripUnderTest().at(5);
  trip.void({ id: 'assignment' });
  expect(trip.trip).toMatchObject({ status: 'assigned', status_since: minute(0), version: 1 });
  trip.void(trip.add('arrival'));
  expect(trip.trip).toMatchObject({ status: 'assigned', status_since: minute(0) });
});

test('nothing can be dated before the assignment, even once that is voided', () => {
  const trip = tripUnderTest().at(30);
  trip.void({ id: 'assignment' });
  const arrival = trip.add('arrival');
  const early = () => trip.add('note', { captured_at: minute(10), occurred_at: minute(-60) });
  expect(refusalOf(early)).toMatch('Time cannot be before the previous step');

  trip.cancel();
  trip.void(arrival);
  expect(refusalOf(early)).toMatch('Time cannot be before the previous step');
});

test('a cancelled trip stays cancelled', () => {
  const trip = tripUnderTest();
  const arrival = trip.add('arrival');
  trip.cancel();
  expect(trip.void(arrival).record.trip.status).toBe('cancelled');
});

test('voided billing keeps its figures, and the trip can be billed again', () => {
  const trip = tripUnderTest().reach('loaded');
  trip.void(trip.add('billing'));
  trip.add('billing', { document_no: 'F-2' });
  expect(trip.record.events.flatMap(({ billing }) => billing?.document_no ?? [])).toEqual([
    'F-1',
    'F-2',
  ]);
  expect(trip.record.billing.document_no).toBe('F-2');
});

test('a billing repeated after its void gives its own figures, and bills nothing', () => {
  const trip = tripUnderTest().reach('loaded');
  const { id } = trip.void(trip.add('billing')).event;
  expect(trip.apply('recordBilling', { id, ...BILLING_FIELDS })).toMatchObject({
    changed: false,
    billing: { id, ...BILLING_FIELDS },
    record: { billing: null },
  });
});

test('a step over a day old is lost by a void, unless it is a billing that can be replaced', () => {
  const trip = tripUnderTest().reach('loaded');
  const lost = (event, minutes) => stepLostOnVoid(trip.record, event, minute(minutes))?.type_key;
  const billing = trip.add('billing');
  expect(lost(billing, 1441)).toBe('billing');

  const [departure, note] = [trip.add('departure'), trip.add('note')];
  expect([lost(departure, 1440), lost(departure, 1441)]).toEqual([undefined, 'departure']);
  expect([lost(billing, 1441), lost(note, 1441)]).toEqual([undefined, undefined]);

  // Now only the note keeps the trip Departed.
  trip.void(departure);
  expect(lost(note, 1441)).toBe('departure');
});
