import '../../../test/fakeCamera';
import { memoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import { HOUR, MINUTE, NO_TRIP_FOR_CODE, instantAt } from '@outgate/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { renderApp, yardFor } from '../../../test/renderApp';
import { choose, press, type } from '../../../test/taps';

const seen = { unit_plate: 'VIS-001', driver_name: 'Rosa Luna' };

const yardOf = (role) => {
  const yard = yardFor(role);
  const { yard: guard } = yard.api.signIn('operations', [yard.center]);
  const record = async (fields, ago = 0) => {
    const captured_at = instantAt(Date.now() - ago);
    const head = { id: randomUUID(), center_id: yard.center.id, captured_at };
    return (await guard.recordYardEvent({ ...head, ...fields })).event;
  };
  return {
    ...yard,
    logVisitor: (ago) => record({ type_key: 'gate:entry', seen }, ago),
    board: () => guard.board(yard.center.id),
  };
};

const lookUp = async (text) => {
  const input = await screen.findByLabelText('Trip code or plate');
  await act(async () => fireEvent(input, 'submitEditing', { nativeEvent: { text } }));
};

test('a unit with no trip needs its plate, and is logged in and out with no signal', async () => {
  const { api, open, board } = yardOf('operations');
  await open('/capture');
  await lookUp('MTY-9999');
  await screen.findByText(NO_TRIP_FOR_CODE);
  await act(async () => void api.fail('unreachable'));
  await press('Log this unit');
  await press('Save');
  await screen.findByText('Plate is required');
  await type('Plate', 'vis-001');
  await type('Driver name', 'Rosa Luna');
  await press('Save');

  await lookUp('vis001');
  expect(screen.getByText('Rosa Luna')).toBeOnTheScreen();
  await press('Log its exit');
  await press('Save');
  await lookUp('VIS-001');
  await screen.findByText(NO_TRIP_FOR_CODE);

  await act(async () => api.recover());
  await press(/Last unit: VIS-001/);
  await press('Void Visitor exit');
  await type('Reason', 'Wrong unit');
  await press('Void event');
  await screen.findByText(/Wrong unit/);
  expect((await board()).visitors).toMatchObject([{ seen }]);
});

test('a unit whose last trip has departed can be logged, and is then found as a visitor', async () => {
  const { api, center, open } = yardOf('operations');
  await api.makeTrip(center, { ...seen, status: 'departed', minutesAgo: 600 });
  await open('/capture');
  await lookUp('VIS-001');
  await screen.findByText('This trip has already departed');
  await press('Log this unit');
  await press('Save');
  await lookUp('VIS-001');
  expect(screen.getByRole('button', { name: 'Log its exit' })).toBeOnTheScreen();
  expect(screen.queryByText('Still here?')).toBeNull();
});

test('a visitor of over 24 hours is asked about, until someone says that it is here', async () => {
  const { api, open, logVisitor, board } = yardOf('operations');
  const { id } = await logVisitor(25 * HOUR);
  await open('/capture');
  await lookUp('VIS-001');
  await screen.findByText('Still here?');
  const release = api.hold({ only: 'recordYardEvent' });
  await press('Yes, it is here');
  await screen.findByText('Point at the trip’s QR code');
  await lookUp('VIS-001');
  expect(screen.queryByText('Still here?')).toBeNull();

  await act(async () => release());
  const confirmed = [{ id, stay: { confirmed_at: expect.any(String) } }];
  await waitFor(async () => expect((await board()).visitors).toMatchObject(confirmed));
  expect(screen.getByRole('button', { name: 'Log its exit' })).toBeOnTheScreen();
  expect(screen.queryByText('Still here?')).toBeNull();
});

test.each(['Capture', 'Trip detail'])('%s asks the same of a cancelled unit', async (place) => {
  let ahead = -25 * HOUR;
  const api = memoryApi({ newId: randomUUID, now: () => Date.now() + ahead });
  const center = api.addCenter();
  const session = api.signIn('supervisor', [center]);
  const { id, code } = await api.makeTrip(center, { status: 'loading' });
  await session.yard.cancelTrip(id, 'No stock');
  ahead = 0;
  await renderApp(api, session, place === 'Capture' ? '/capture' : `/trips/${id}`);
  if (place === 'Capture') await lookUp(code);
  await press('Yes, it is here');

  const confirmed = { at_dock: true, stay: { confirmed_at: expect.any(String) } };
  await waitFor(() => expect(api.records.trips.get(id).trip).toMatchObject(confirmed));
  expect(screen.queryByText('Still here?')).toBeNull();
});

test('logging a plate that a trip awaits leads to that trip', async () => {
  const { api, center, open } = yardOf('operations');
  const { code } = await api.makeTrip(center, seen);
  await open('/capture');
  await lookUp('MTY-9999');
  await press('Log this unit');
  expect(screen.queryByText('A trip awaits this plate')).toBeNull();
  await type('Plate', 'vis001');
  await screen.findByText('A trip awaits this plate');
  await press('Open trip');
  expect(await screen.findByText(`${code} · VIS-001`)).toBeOnTheScreen();
});

test('a trip started from a visitor is assigned, and arrives, when the unit came in', async () => {
  const { open, logVisitor, board } = yardOf('supervisor');
  const { id, occurred_at } = await logVisitor(95 * MINUTE);
  await open(`/board/event/${id}`);
  await press('Start a trip');
  await type('Destination', 'Saltillo');
  await type('Carrier', 'Fletes del Norte');
  await choose('Planned loading time', instantAt(Date.now() + HOUR));
  await press('Create trip');
  await press('Register arrival');
  await screen.findByText(/when this unit was logged as a visitor/);
  await press('Save');

  const trip = { ...seen, assigned_at: occurred_at, arrived_at: occurred_at };
  await waitFor(async () => expect(await board()).toMatchObject({ trips: [trip], visitors: [] }));
});

test('the arrival of a trip that was assigned after the unit came in starts from now', async () => {
  const { api, center, open, logVisitor, board } = yardOf('operations');
  await logVisitor(5 * HOUR);
  await api.makeTrip(center, seen);
  await open('/capture');
  await lookUp('VIS-001');
  await screen.findByText(/^Inside as a visitor since/);
  await press('Register arrival');
  await press('Save');
  await waitFor(async () => expect((await board()).trips).toMatchObject([{ status: 'arrived' }]));
});

test('a unit whose arrival for another trip is still queued is no visitor', async () => {
  const { api, center, open } = yardOf('operations');
  const [first, second] = [await api.makeTrip(center, seen), await api.makeTrip(center, seen)];
  await open('/capture');
  await lookUp(first.code);
  await press('Register arrival');
  await act(async () => void api.fail('unreachable'));
  await press('Save');
  await lookUp(second.code);
  await press('Register arrival');
  await screen.findByLabelText('Seal number');
  expect(screen.queryByText(/logged as a visitor/)).toBeNull();
});

test('Board shows a unit that waited outside and then loaded, all with no signal, at its dock', async () => {
  const { api, center, open } = yardOf('operations');
  const dock = api.addDock(center);
  const trip = await api.makeTrip(center, { status: 'arrived' });
  await open('/capture');
  await lookUp(trip.code);
  await press('Left the yard');
  await act(async () => void api.fail('unreachable'));
  await press('Save');
  await lookUp(trip.code);
  await press('Start loading');
  await act(async () => fireEvent.press(screen.getByLabelText(`${dock.label}, Free`)));
  await press('Save');
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Board' })));
  await screen.findByText('Waiting to sync');
  expect(screen.queryByText('Outside the yard')).toBeNull();
});

test('with no signal, a phone that missed a unit’s exit can still record its return', async () => {
  const { api, center, open, board } = yardOf('operations');
  const trip = await api.makeTrip(center, { status: 'arrived' });
  await open('/capture');
  await lookUp(trip.code);
  await screen.findByText('Left the yard');
  expect(screen.queryByText(/Came back/)).toBeNull();
  await act(async () => void api.fail('unreachable'));
  for (const tap of [/^If it has moved on since/, 'Came back']) await press(tap);
  await act(async () => api.recover());
  await press('Save');
  const returned = [{ inside: true, gate_crossed_at: expect.any(String) }];
  await waitFor(async () => expect((await board()).trips).toMatchObject(returned));
});

test('an incident with no trip is flagged until it is cleared', async () => {
  const { open, board } = yardOf('supervisor');
  await open('/capture');
  await press('Event with no trip');
  await choose('Event type', 'incident');
  await type('Note', 'Fence cut by dock 12');
  await press('Save');
  await press(/Last event/);
  await press('Clear flag: Incident');
  expect((await board()).flagged_events).toMatchObject([{ note: 'Fence cut by dock 12' }]);

  await type('Reason', 'Fence mended');
  await act(async () => fireEvent(screen.getByLabelText('Reason'), 'submitEditing'));
  await screen.findByText('Reason: Fence mended');
  expect((await board()).flagged_events).toEqual([]);
});

test('the Sync queue keeps a refused arrival as a visitor’s entry', async () => {
  const { api, center, open, board } = yardOf('operations');
  const trip = await api.makeTrip(center, seen);
  await open('/capture');
  await lookUp(trip.code);
  await press('Register arrival');
  const release = api.hold({ only: 'recordEvent' });
  await press('Save');
  await act(async () => {
    await api.signIn('traffic', [center]).yard.cancelTrip(trip.id, 'No stock');
    release();
  });

  await press(/Last unit: VIS-001/);
  for (const tap of ['Review', /^Keep as visitor/, 'Log the visitor']) await press(tap);
  await screen.findByText('Everything is sent');
  expect((await board()).visitors).toMatchObject([{ seen }]);
});

test('an unknown event says that it was not found', async () => {
  await yardOf('traffic').open(`/board/event/${randomUUID()}`);
  expect(await screen.findByText('Event not found')).toBeOnTheScreen();
});
