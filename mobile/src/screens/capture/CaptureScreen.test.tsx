import { camera, sizeOfPhoto } from '../../../test/fakeCamera';
import { HOUR, NO_TRIP_FOR_CODE, instantAt, tripLink } from '@outgate/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { yardFor } from '../../../test/renderApp';
import { press, type } from '../../../test/taps';

const atTheGate = async (...wanted) => {
  const yard = yardFor('operations');
  const trips = [];
  for (const trip of wanted) trips.push(await yard.api.makeTrip(yard.center, trip));
  await yard.open('/capture');
  if (camera.permission === 'granted') await scannerReady();
  return { ...yard, trips, recordOf: (trip) => yard.api.records.trips.get(trip.id) };
};

const scannerReady = () => waitFor(() => expect(camera.view?.onBarcodeScanned).toBeDefined());

const enter = async (text, label = 'Trip code or plate') => {
  await type(label, text);
  await act(async () =>
    fireEvent(screen.getByLabelText(label), 'submitEditing', { nativeEvent: { text } }),
  );
};

const T1042 = { code: 'T-1042', unit_plate: 'ABC-123' };
const T1043 = { code: 'T-1043', unit_plate: 'XYZ-987', status: 'arrived' };

test('a scan and four taps save an arrival with a photo, with the server yet to answer', async () => {
  const { api, trips, recordOf } = await atTheGate(T1042);
  const release = api.hold({ only: ['uploadPhoto', 'recordEvent', 'tripRecord'] });
  await press('Turn the torch on');

  await camera.sees(tripLink('MTY', 'T-1042'));
  for (const tap of ['Register arrival', 'Take photo', 'Shutter', 'Save']) await press(tap);
  await screen.findByText('Saved');
  await scannerReady();
  await waitFor(() => expect(camera.view.enableTorch).toBe(true));

  const { file } = await waitFor(
    () => api.calls.find(({ name }) => name === 'uploadPhoto').args[0],
  );
  expect(sizeOfPhoto(file.uri)).toBe('1200x1600');
  await act(async () => release());
  expect(recordOf(trips[0]).events[1]).toMatchObject({
    type_key: 'arrival',
    photo_paths: [expect.any(String)],
  });
});

test('a code reported 30 times opens one form, and the next scan works after Back', async () => {
  await atTheGate(T1042, T1043);
  await camera.sees(...Array(30).fill(tripLink('MTY', 'T-1042')));
  await press('Register arrival');
  expect(screen.getAllByLabelText('Seal number', { includeHiddenElements: true })).toHaveLength(1);
  expect(camera.view).toBeUndefined();

  await press('Back');
  await scannerReady();
  await camera.sees(tripLink('MTY', 'T-1043'));
  expect(screen.getByText('XYZ-987')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start loading' })).toBeOnTheScreen();
});

test('a handheld scanner gives two right matches in a row, and its Enter saves no form', async () => {
  const { api } = await atTheGate(T1042, { ...T1043, status: 'assigned' });
  await enter("t'1042");
  expect(screen.getByText('ABC-123')).toBeOnTheScreen();
  await enter('T-1043');
  expect([screen.queryByText('ABC-123'), screen.queryByText('XYZ-987')]).toEqual([
    null,
    expect.anything(),
  ]);

  await press('Register arrival');
  await enter('S-77', 'Seal number');
  expect(screen.getByDisplayValue('S-77')).toBeOnTheScreen();
  expect(api.calls.map(({ name }) => name)).not.toContain('recordEvent');
});

test('a web address finds no trip, is never opened, and does not displace a trip’s code', async () => {
  const { api } = await atTheGate(T1042);
  await camera.sees('https://freight.example/T-1042');
  expect(screen.getByText('No trip found for this code in your center')).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();
  expect(api.calls.map(({ name }) => name)).not.toContain('searchTrips');

  await camera.sees(tripLink('MTY', 'T-1042'), 'https://freight.example/T-1042');
  expect(screen.getByText('ABC-123')).toBeOnTheScreen();
});

test('several matches are listed, and none is chosen', async () => {
  await atTheGate(T1042, { ...T1043, unit_plate: 'ABC-123' });
  await enter('abc123');
  expect(screen.getByText('2 trips match. Choose one')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Register arrival' })).toBeNull();

  await press(/T-1043/);
  expect(screen.getByRole('button', { name: 'Start loading' })).toBeOnTheScreen();
});

test('a miss on the phone is put to the server, which knows of a cancelled trip', async () => {
  await atTheGate({ ...T1042, status: 'cancelled' });
  await camera.sees(tripLink('MTY', 'T-1042'));
  expect(await screen.findByText('This trip is cancelled')).toBeOnTheScreen();

  await enter('T-9999');
  expect(await screen.findByText(NO_TRIP_FOR_CODE)).toBeOnTheScreen();
});

test('a cancelled trip’s pass does not open a trip whose code looks like it', async () => {
  await atTheGate({ code: 'R1-12', status: 'cancelled' }, { code: 'R11-2' });
  await enter(`]Q1${tripLink('MTY', 'R1-12')}`);
  expect(await screen.findByText('This trip is cancelled')).toBeOnTheScreen();
});

describe('a plate that departed yesterday, and whose trip today is cancelled', () => {
  const yesterday = { ...T1042, status: 'departed', minutesAgo: 1200 };
  const today = { ...T1042, code: 'T-1050', status: 'cancelled' };

  test('lists today’s first, and gives no answer until the server has', async () => {
    const { api } = await atTheGate(yesterday, today);
    const release = api.hold({ only: 'searchTrips' });
    await enter('abc123');
    expect(screen.queryByText('This trip has already departed')).toBeNull();

    await act(async () => release());
    await screen.findByText('2 trips match. Choose one');
    const [first] = screen.getAllByRole('button', { name: /ABC-123/ });
    expect(first).toHaveTextContent(/Cancelled.*T-1050/);
  });

  test('says with no signal that a newer trip may exist, which a trip code does not', async () => {
    const { api } = await atTheGate(yesterday, today);
    await act(async () => void api.fail('unreachable'));
    await enter('abc123');
    expect(await screen.findByText('A newer trip may exist')).toBeOnTheScreen();
    await enter('T-1042');
    expect(screen.queryByText('A newer trip may exist')).toBeNull();
  });
});

test('later steps are offered only with no signal, after a warning', async () => {
  const { api, trips, recordOf } = await atTheGate({ ...T1042, status: 'loaded' });
  await enter('T-1042');
  expect(screen.queryByText(/Register departure/)).toBeNull();

  await act(async () => void api.fail('unreachable'));
  await api.advanceTrip(trips[0], 'billed');
  await press('Register departure, Came back');
  expect(screen.getByText(/^Loaded at the last update, .*\d\d:\d\d$/)).toBeOnTheScreen();
  await press('Register departure');
  await type('Outgoing seal number', 'S-1001');
  for (const tap of ['Take photo', 'Shutter', 'Save']) await press(tap);
  await screen.findByText('Saved');

  await act(async () => api.recover());
  await waitFor(() => expect(recordOf(trips[0]).trip.status).toBe('departed'));
});

test('the later steps’ warning gives the last update’s status, not a queued one', async () => {
  const { api } = await atTheGate(T1042);
  await act(async () => void api.fail('unreachable'));
  await enter('T-1042');
  for (const tap of ['Register arrival', 'Save']) await press(tap);
  await scannerReady();
  await enter('T-1042');
  await press('End loading, Register departure, Came back');
  expect(screen.getByText(/^Assigned at the last update/)).toBeOnTheScreen();
});

test('with no signal the card says that a unit is far too early, and what its papers should say', async () => {
  const early = { ...T1042, planned_load_at: instantAt(Date.now() + 20.5 * HOUR) };
  const { api, trips, recordOf } = await atTheGate(early, { ...T1043, status: 'billed' });
  await act(async () => void api.fail('unreachable'));
  await enter('T-1042');
  expect(screen.getByText(/not due to load for another 20 h \d+ min/)).toBeOnTheScreen();

  await enter('T-1043');
  expect(screen.queryByText('Far too early')).toBeNull();
  expect(screen.getByText(recordOf(trips[1]).billing.document_no)).toBeOnTheScreen();
  expect(screen.getByText('22')).toBeOnTheScreen();
});

test('with no signal the card gives the status that Board gives, and says that it is unsent', async () => {
  const { api } = await atTheGate(T1042);
  await act(async () => void api.fail('unreachable'));
  await enter('T-1042');
  for (const tap of ['Register arrival', 'Save', /Last unit: ABC-123/]) await press(tap);
  expect(screen.getByText('Arrived')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('a dock that a colleague takes does not move the others under the thumb', async () => {
  const { api, center, open } = yardFor('operations');
  const { yard } = api.signIn('supervisor', center);
  const [d1, d2] = await yard.addDocks({ center_id: center.id, labels: ['D1', 'D2', 'D3'] });
  await api.makeTrip(center, { status: 'loading', dock_id: d1.id });
  await api.makeTrip(center, T1043);
  await open('/capture');
  await scannerReady();
  await enter('T-1043');
  await press('Start loading');
  await screen.findByRole('radio', { name: 'D2, Free' });

  await act(() => api.makeTrip(center, { status: 'loading', dock_id: d2.id }));
  await screen.findByRole('radio', { name: 'D2, Loading' });
  const labels = screen.getAllByText(/^D\d$/).map(({ props }) => props.children);
  expect(labels).toEqual(['D2', 'D3', 'D1']);
});

test('after Save, the last unit is one tap away', async () => {
  await atTheGate(T1042, { ...T1043, unit_plate: 'ABC-123' });
  await enter('T-1042');
  for (const tap of ['Register arrival', 'Save', /Last unit: ABC-123/]) await press(tap);
  expect(screen.getByText('T-1042')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start loading' })).toBeOnTheScreen();
});

test('the camera is asked for once, and not again for each unit', async () => {
  camera.permission = 'undetermined';
  await atTheGate(T1042);
  await scannerReady();
  await enter('T-1042');
  await press('Scan another');
  await scannerReady();
  expect(camera.timesAsked).toBe(1);
});

test('the camera is not asked for behind a form that a link opened', async () => {
  camera.permission = 'undetermined';
  const yard = yardFor('operations');
  await yard.open('/capture/record');
  await screen.findByLabelText('Event type');
  expect(camera.timesAsked).toBe(0);

  await press('Back');
  await scannerReady();
  expect(camera.timesAsked).toBe(1);
});

test('a camera that could not start is tried again after a form', async () => {
  await atTheGate();
  await act(async () => camera.view.onMountError());
  expect(screen.getByText(/^The scanner could not start/)).toBeOnTheScreen();

  await press('Event with no trip');
  await press('Back');
  await scannerReady();
});

test('with the camera denied a code can be typed, and allowing it in Settings starts the scanner', async () => {
  camera.permission = 'denied';
  AppState.addEventListener.mockClear();
  await atTheGate(T1042);
  await enter('T-1042');
  expect(await screen.findByRole('button', { name: 'Register arrival' })).toBeOnTheScreen();

  await press('Scan another');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  camera.permission = 'granted';
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
  await scannerReady();
});

test('an unsent arrival on a new trip ends the unit’s stay on its cancelled one, and frees that dock', async () => {
  const { api, center, open } = yardFor('operations');
  await api.advanceTrip(
    await api.makeTrip(center, { ...T1042, status: 'loading', minutesAgo: 30 }),
    'cancelled',
  );
  await api.makeTrip(center, { ...T1042, code: 'T-1044' });
  await open('/capture');
  await enter('T-1042');
  await screen.findByText('Still inside');
  await press('Scan another');
  await act(async () => void api.fail('unreachable'));

  await enter('T-1044');
  for (const tap of ['Register arrival', 'Save']) await press(tap);
  await enter('T-1042');
  await screen.findByText('This trip is cancelled');
  expect(screen.queryByText('Still inside')).toBeNull();

  await press('Scan another');
  await enter('T-1044');
  await press('Start loading');
  expect(await screen.findByRole('radio', { name: 'D1, Free' })).toBeOnTheScreen();
});
