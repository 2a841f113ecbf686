import { camera, photoFile } from '../../../test/fakeCamera';
import { memoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import {
  EVENT_FIELDS,
  MINUTE,
  SYSTEM_EVENT_KEYS,
  eventKind,
  invalidInput,
  isCommonField,
  isServerWritten,
  statusesAccepting,
  takesField,
} from '@outgate/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { renderApp } from '../../../test/renderApp';
import { choose, press, type } from '../../../test/taps';

/** Noon in Monterrey. */
const NOON = Date.parse('2027-01-07T18:00:00Z');

const openForm = async (typeKey, wanted = {}, { role = 'operations', now, arrange } = {}) => {
  const api = memoryApi({ now });
  const center = api.addCenter();
  await arrange?.(api, center);
  const trip = await api.makeTrip(center, wanted);
  await renderApp(api, api.signIn(role, center), `/trips/${trip.id}/record/${typeKey}`);
  const added = () =>
    api.records.trips.get(trip.id).events.filter(({ revision }) => revision > trip.revision);
  const recorded = async () => {
    await waitFor(() => expect(added()).not.toEqual([]));
    return { ...api.records.trips.get(trip.id), event: added().at(-1) };
  };
  return { api, added, recorded };
};

const takePhoto = async () => {
  await press('Take photo');
  await press('Shutter');
};

test('Save tapped twice records one event', async () => {
  const { api, recorded } = await openForm('arrival');
  const save = await screen.findByRole('button', { name: 'Save' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(save)));
  await recorded();
  expect(api.calls.filter(({ name }) => name === 'recordEvent')).toHaveLength(1);
});

test.each(SYSTEM_EVENT_KEYS.filter((key) => !isServerWritten(key)))(
  'the form for %s shows its kind’s fields, and no others',
  async (key) => {
    await openForm(key, { status: statusesAccepting(key)[0] });
    await screen.findByLabelText('Note');
    for (const [name, { label }] of Object.entries(EVENT_FIELDS)) {
      // Checks show only where the type has a checklist.
      if (isCommonField(name) || name === 'checks') continue;
      const inputs = screen.queryAllByLabelText(eventKind(key).labels?.[name] ?? label);
      const shown = inputs.length > 0 || !!screen.queryByRole('button', { name: label });
      expect([name, shown]).toEqual([name, takesField(key, name)]);
    }
  },
);

test('leaving the dock needs nothing entered, and no choice of type', async () => {
  const { recorded } = await openForm('dock:left', { status: 'loaded' });
  await screen.findByLabelText('Note');
  expect(screen.queryByLabelText('Event type')).toBeNull();
  await press('Save');
  expect((await recorded()).trip).toMatchObject({ inside: true, at_dock: false });
});

test('a return after being turned away starts from what was seen before', async () => {
  const api = memoryApi();
  const center = api.addCenter();
  const session = api.signIn('operations', center);
  const trip = await api.makeTrip(center);
  const record = (event) =>
    session.yard.recordEvent({
      id: api.records.newId(),
      trip_id: trip.id,
      trip_version: 1,
      ...event,
    });
  await record({ type_key: 'arrival', seen: { unit_plate: 'XYZ-987', driver_name: 'Ana' } });
  await record({ type_key: 'gate:exit', turned_away: true });
  await renderApp(api, session, `/trips/${trip.id}/record/gate:entry`);
  await type('Driver seen', '');
  await press('Save');
  await waitFor(() =>
    expect(api.records.trips.get(trip.id).trip.seen).toEqual({ unit_plate: 'XYZ-987' }),
  );
});

test('loading end says beside each field what is wrong with it', async () => {
  const { added, recorded } = await openForm('loading_end', { status: 'loading' });
  for (const [count, message] of [
    ['0', 'Pallet count must be at least 1'],
    ['ten', 'Pallet count must be a whole number'],
    ['1.000', 'Pallet count must be a whole number'],
    ['10000', 'Pallet count can be at most 9,999'],
  ]) {
    await type('Pallet count', count);
    await press('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect([screen.getByText('Seal number is required'), added()]).toEqual([expect.anything(), []]);

  await type('Pallet count', '22');
  for (const [seal, message] of [
    ['-', 'Seal number must have a letter or a digit'],
    ['\u200B', 'Seal number is required'],
  ]) {
    await type('Seal number', seal);
    await press('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  await type('Seal number', ' S-500 ');
  await press('Save');
  expect((await recorded()).trip).toMatchObject({
    status: 'loaded',
    pallet_count: 22,
    seal_no: 'S-500',
  });
});

test('a picked time is refused past any bound, which is named, and kept within them', async () => {
  const wanted = { status: 'arrived', minutesAgo: 120 };
  const arrange = (api, center) => api.addDock(center);
  const { recorded } = await openForm('loading_start', wanted, { now: () => NOON, arrange });
  fireEvent.press(await screen.findByRole('radio', { name: 'D1, Free' }));
  for (const [time, message] of [
    ['2027-01-07T15:50:00.000Z', 'Time cannot be before the previous step, at 10:00'],
    ['2027-01-05T18:00:00.000Z', 'Time can be at most 24 hours ago'],
    ['2027-01-07T19:00:00.000Z', /^Time cannot be in the future/],
  ]) {
    await choose('Time', time);
    await press('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  await choose('Time', '2027-01-07T16:30:00.000Z');
  await press('Save');
  expect((await recorded()).trip.loading_at).toBe('2027-01-07T16:30:00.000Z');
});

test.each([10, -10])(
  'on a phone %d minutes fast, an offline event gets the true time',
  async (minutes) => {
    let later = 0;
    const now = () => Date.now() - minutes * MINUTE + later;
    const { api, recorded } = await openForm('arrival', { minutesAgo: 60 }, { now });
    await screen.findByLabelText('Seal number');
    await act(async () => void api.fail('unreachable'));
    const savedAt = now();
    await press('Save');
    await screen.findByText('Saved');

    later = 30 * MINUTE;
    await act(async () => api.recover());
    expect(Math.abs(Date.parse((await recorded()).event.occurred_at) - savedAt)).toBeLessThan(
      MINUTE,
    );
  },
);

test('with storage full the form says so and keeps everything, and saves once there is room', async () => {
  const { added, recorded } = await openForm('arrival');
  await type('Seal number', 'S-77');
  await takePhoto();
  const copy = jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('No space left'));
  await press('Save');
  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect([screen.queryByText('Saved'), added()]).toEqual([null, []]);

  copy.mockRestore();
  await press('Save');
  expect((await recorded()).event).toMatchObject({
    seal_no: 'S-77',
    photo_paths: [expect.any(String)],
  });
});

test('an original is deleted once it is shrunk, and the shrunk copy once it is queued', async () => {
  const { recorded } = await openForm('arrival');
  camera.gallery = [photoFile()];
  await press('Gallery');
  const [shrunk] = (await screen.findByLabelText('Photo 1')).props.source;
  const existing = () => [camera.gallery[0], shrunk.uri].map((uri) => new File(uri).exists);
  expect(existing()).toEqual([false, true]);

  await press('Save');
  expect((await recorded()).event.photo_paths).toHaveLength(1);
  expect(existing()).toEqual([false, false]);
});

test('free docks come first, and a busy one is warned of but allowed', async () => {
  const arrange = async (api, center) => {
    const [first] = ['D1', 'D10', 'D2'].map((label) => api.addDock(center, label));
    await api.makeTrip(center, { status: 'loading', dock_id: first.id, unit_plate: 'BSY-001' });
  };
  const { recorded } = await openForm('dock_assigned', { status: 'arrived' }, { arrange });
  const busy = await screen.findByRole('radio', { name: 'D1, Loading' });
  const offered = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
  expect(offered).toEqual(['D2, Free', 'D10, Free', 'D1, Loading']);

  fireEvent.press(busy);
  expect(
    await screen.findByText('BSY-001 is loading there. You can still use it.'),
  ).toBeOnTheScreen();
  await press('Save');
  expect((await recorded()).trip).toMatchObject({ status: 'arrived', dock_label: 'D1' });
});

describe('the seal check', () => {
  const departWith = async (seal) => {
    const form = await openForm('departure', { status: 'billed', seal_no: 'AB-1001' });
    await type('Outgoing seal number', seal);
    await takePhoto();
    await press('Save');
    return form;
  };

  test('stops a wrong seal without showing the right one, and passes it however it is spelt', async () => {
    const { added, recorded } = await departWith('AB-1007');
    expect(screen.getByText('The seal does not match')).toBeOnTheScreen();
    expect([screen.queryByText(/AB-1001/), added()]).toEqual([null, []]);

    await press('Correct it');
    await type('Outgoing seal number', 'ab 1001');
    await press('Save');
    expect((await recorded()).trip).toMatchObject({ status: 'departed', seal_mismatch: false });
  });

  test('dates a replacement with a backdated departure, which it then explains', async () => {
    const wanted = { status: 'billed', minutesAgo: 60 };
    const { added, recorded } = await openForm('departure', wanted, { now: () => NOON });
    const occurred_at = '2027-01-07T17:30:00.000Z';
    await type('Outgoing seal number', 'NEW-5');
    expect(screen.queryByText('The seal could not be checked')).toBeNull();
    await choose('Time', occurred_at);
    await takePhoto();
    for (const tap of ['Save', 'The seal was replaced']) await press(tap);
    await screen.findByLabelText('New seal number');
    await type('Note', 'Opened by customs');
    await press('Save');
    await screen.findByLabelText('Outgoing seal number');
    for (const tap of ['Save', 'Go on']) await press(tap);

    await waitFor(() => expect(added()).toHaveLength(2));
    expect(added()).toMatchObject([{ type_key: 'seal_replaced', occurred_at }, { occurred_at }]);
    expect((await recorded()).trip).toMatchObject({ status: 'departed', seal_mismatch: false });
  });

  test('says that it could not check on a phone that missed the loading end', async () => {
    await openForm('departure', { status: 'loading' });
    expect(await screen.findByText('The seal could not be checked')).toBeOnTheScreen();
  });

  test('knows of a replacement that is still in the queue', async () => {
    const { api, added, recorded } = await departWith('NEW-5');
    const release = api.hold({ only: 'recordEvent' });
    await press('The seal was replaced');
    expect(await screen.findByLabelText('New seal number')).toHaveDisplayValue('NEW-5');
    await type('Note', 'Opened by customs');
    await press('Save');
    await screen.findByLabelText('Outgoing seal number');
    for (const tap of ['Save', 'Go on']) await press(tap);

    await act(async () => release());
    await waitFor(() => expect(added()).toHaveLength(2));
    expect((await recorded()).trip).toMatchObject({ status: 'departed', seal_mismatch: false });
  });
});

test('with the camera denied, a departure says so and takes up to three photos from the gallery', async () => {
  camera.permission = 'denied';
  const { recorded } = await openForm('departure', { status: 'billed' });
  expect(await screen.findByText('Camera access is needed for this event')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  await type('Outgoing seal number', 'S-1001');
  await press('Save');
  expect(screen.getByText('A photo is required')).toBeOnTheScreen();

  camera.gallery = [photoFile('not', 'an image')];
  await press('Gallery');
  expect(await screen.findByText(/^That photo could not be added/)).toBeOnTheScreen();
  camera.gallery = [1, 2, 3, 4].map(() => photoFile());
  await press('Gallery');
  expect(await screen.findByText('An event can have at most 3 photos')).toBeOnTheScreen();
  await press('Remove photo 3');
  await press('Save');
  expect((await recorded()).event.photo_paths).toHaveLength(2);
});

test('any role adds an other event to a closed trip, without fields that its type hides', async () => {
  const { recorded } = await openForm('', { status: 'cancelled' }, { role: 'traffic' });
  await press('Save');
  expect(screen.getByText('Event type is required')).toBeOnTheScreen();
  await choose('Event type', 'seal_replaced');
  await type('New seal number', 'S-9');
  await choose('Event type', 'incident');
  await type('Note', 'Hit the barrier');
  await press('Save');
  expect((await recorded()).event).toMatchObject({
    type_key: 'incident',
    note: 'Hit the barrier',
    seal_no: null,
  });
});

test.each(['note', 'incident'])('an empty %s is not saved, and a photo is enough', async (key) => {
  const { added, recorded } = await openForm(key);
  await press('Save');
  expect([screen.getByText(/^Note is required/), added()]).toEqual([expect.anything(), []]);

  await takePhoto();
  await waitFor(() => expect(screen.queryAllByText(/^Note is required/).length).toBe(0));
  await press('Save');
  expect((await recorded()).event).toMatchObject({ type_key: key, note: null });
});

test.each([
  ['traffic', 'arrival'],
  ['supervisor', 'billing'],
  ['operations', 'constructor'],
])('an address gives %s no form for %s', async (role, typeKey) => {
  await openForm(typeKey, {}, { role });
  expect(await screen.findByText('You cannot record this event')).toBeOnTheScreen();
});

test('a dock that is deactivated while the form is open has to be chosen again', async () => {
  const arrange = (api, center) => ['D1', 'D2'].map((label) => api.addDock(center, label));
  const { api, added } = await openForm('loading_start', { status: 'arrived' }, { arrange });
  fireEvent.press(await screen.findByText('D1'));
  const { yard } = api.signIn('supervisor', api.records.centers);
  await yard.editDock(api.records.docks[0].id, { active: false });
  await waitFor(() => expect(screen.queryByText('D1')).toBeNull());

  await press('Save');
  expect([screen.getByText('Dock is required'), added()]).toEqual([expect.anything(), []]);
});

test('a step that failed for the last person on this phone can be taken afresh', async () => {
  const { api, recorded } = await openForm('arrival');
  api.fail(invalidInput({ note: 'Not today' }), { only: 'recordEvent', times: 1 });
  await press('Save');
  await screen.findByRole('tab', { name: 'More, 1 failed to sync' });
  screen.unmount();

  const next = api.signIn('operations', api.records.centers);
  const [tripId] = api.records.trips.keys();
  await renderApp(api, next, `/trips/${tripId}`);
  await press('Register arrival');
  await press('Save');
  expect((await recorded()).event).toMatchObject({
    type_key: 'arrival',
    recorded_by: next.user.id,
  });
});

test('a save that ends after its form was left closes no other screen', async () => {
  const { api, recorded } = await openForm('arrival');
  await takePhoto();
  let finishCopy;
  const copying = new Promise((resolve) => (finishCopy = resolve));
  const { copy } = File.prototype;
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(function (...args) {
    return Promise.all([copy.apply(this, args), copying]);
  });
  await press('Save');
  await press('Back');
  await press('Discard');
  const [{ trip }] = api.records.trips.values();
  await press(new RegExp(trip.code));
  await screen.findByText('Timeline');

  await act(async () => finishCopy());
  await recorded();
  expect(screen.getByText('Timeline')).toBeOnTheScreen();
});

describe('a crossing of the gate cannot be dated before the last one', () => {
  const captured_at = '2027-01-07T17:30:20.000Z';

  const atNoon = () => {
    const api = memoryApi({ now: () => NOON });
    const center = api.addCenter();
    return { api, center, guard: api.signIn('operations', center) };
  };

  const saveAtEleven = async () => {
    await choose('Time', '2027-01-07T17:00:00.000Z');
    await press('Save');
  };

  const REFUSAL = 'Time cannot be before the previous step, at 11:30';

  test.each([
    ['gate:entry', 'gate:exit', { inside: true }],
    ['gate:exit', 'gate:entry', { inside: false }],
    ['dock:left', 'dock_assigned', { at_dock: false }],
  ])('for a %s after a %s that is known from Board alone', async (next, type_key, outcome) => {
    const { api, center, guard } = atNoon();
    const trip = await api.makeTrip(center, { status: 'arrived', minutesAgo: 120 });
    const move = { type_key, captured_at, dock_id: api.addDock(center).id };
    await guard.yard.recordEvent({ id: randomUUID(), trip_id: trip.id, ...move });
    api.fail('unreachable', { only: 'tripRecord' });
    await renderApp(api, guard, `/trips/${trip.id}/record/${next}`);
    await saveAtEleven();
    expect(await screen.findByText(REFUSAL)).toBeOnTheScreen();

    await choose('Time', '2027-01-07T17:30:00.000Z');
    await press('Save');
    await waitFor(() => expect(api.records.trips.get(trip.id).trip).toMatchObject(outcome));
  });

  test('for a visitor that leaves', async () => {
    const { api, center, guard } = atNoon();
    const entry = { type_key: 'gate:entry', seen: { unit_plate: 'VIS-001' }, captured_at };
    await guard.yard.recordYardEvent({ id: randomUUID(), center_id: center.id, ...entry });
    await renderApp(api, guard, '/capture');
    const input = await screen.findByLabelText('Trip code or plate');
    await act(async () => fireEvent(input, 'submitEditing', { nativeEvent: { text: 'VIS-001' } }));
    await press('Log its exit');
    await saveAtEleven();
    expect(await screen.findByText(REFUSAL)).toBeOnTheScreen();
  });
});
