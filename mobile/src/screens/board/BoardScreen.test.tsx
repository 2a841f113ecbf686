import { DAY, MINUTE, Refusal, instantAt } from '@outgate/domain';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Dimensions, RefreshControl } from 'react-native';
import { yardFor } from '../../../test/renderApp';
import { press } from '../../../test/taps';
import { useWait } from '../../features/common/useWait';
import { lightTheme } from '../../theme/theme';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

// Every card asks for its wait as it draws, so the calls tell which cards drew.
jest.mock('../../features/common/useWait', () => ({
  useWait: jest.fn(jest.requireActual('../../features/common/useWait').useWait),
}));

const cardsDrawn = () => new Set(jest.mocked(useWait).mock.calls.map(([trip]) => trip.code));
const card = ({ code }) => screen.getByRole('button', { name: new RegExp(code) });
const codes = (area = screen) => area.queryAllByText(/^MTY-/).map((code) => code.props.children);
const inMinutes = (minutes) => instantAt(Date.now() + minutes * MINUTE);
const AMBER = { backgroundColor: lightTheme.tones.late.wash };

const phone = Dimensions.get('window');
const widenWindow = () => Dimensions.set({ window: { ...phone, width: 1280, fontScale: 1 } });

const realNow = Date.now;
let skipped = 0;
Date.now = () => realNow() + skipped;

beforeEach(() => {
  jest.clearAllMocks();
  Dimensions.set({ window: phone });
});

test('groups trips by status with counts, the longest wait first and the last departure first', async () => {
  const { api, center, open } = yardFor('operations');
  const gone = await api.makeTrip(center, { status: 'departed', minutesAgo: 90 });
  const justGone = await api.makeTrip(center, { status: 'departed', minutesAgo: 5 });
  const recent = await api.makeTrip(center, { status: 'arrived', minutesAgo: 5 });
  const waiting = await api.makeTrip(center, { status: 'arrived', minutesAgo: 40 });
  const loading = await api.makeTrip(center, { status: 'loading', unit_plate: 'ABC-123' });
  await api.makeTrip(center, { status: 'cancelled' });
  widenWindow();
  await open();

  await screen.findByRole('heading', { name: 'Arrived: 2' });
  expect(codes()).toEqual([waiting, recent, loading, justGone, gone].map(({ code }) => code));
  expect(codes(within(screen.getByLabelText('Loading')))).toEqual([loading.code]);
  expect(card(loading)).toHaveTextContent(/ABC-123.*Dock D1.*\d min/);
  expect(screen.getByRole('heading', { name: 'Billed: 0' })).toBeOnTheScreen();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('left alone, a card turns amber at 61 minutes and a departed trip drops off after a day', async () => {
  const { api, center, open } = yardFor('supervisor');
  const arrived = await api.makeTrip(center, { status: 'arrived', minutesAgo: 60 });
  const departed = await api.makeTrip(center, { status: 'departed' });
  await open();
  await screen.findByText('60 min');
  expect(card(arrived)).not.toHaveStyle(AMBER);
  api.hold();

  skipped += MINUTE;
  await screen.findByText('Late · 61 min');
  expect(card(arrived)).toHaveStyle(AMBER);
  expect(codes()).toContain(departed.code);

  skipped += DAY;
  await waitFor(() => expect(codes()).toEqual([arrived.code]));
  expect(useKeepAwake).not.toHaveBeenCalled();
});

test('an Assigned card says when it is due, in the center’s time, or how overdue it is', async () => {
  const { api, center, open } = yardFor('traffic');
  const due = await api.makeTrip(center, { planned_load_at: '2099-01-07T19:00:00Z' });
  const overdue = await api.makeTrip(center, {
    planned_load_at: instantAt(Date.now() - 35 * MINUTE),
  });
  await open();

  await screen.findByText(due.code);
  expect(card(due)).toHaveTextContent(/Due 7 Jan 2099, 13:00/);
  expect(card(overdue)).toHaveTextContent(/Overdue 35 min/);
  expect(card(overdue)).not.toHaveStyle(AMBER);
});

test('from ten trips that are late but not yet due, a supervisor can go by Overdue in one tap', async () => {
  const { api, center, open } = yardFor('supervisor');
  const planAhead = () =>
    api.makeTrip(center, { minutesAgo: 200, planned_load_at: inMinutes(600) });
  for (let made = 0; made < 9; made++) await planAhead();
  await api.makeTrip(center, { minutesAgo: 200, planned_load_at: inMinutes(-5) });
  await open();
  await screen.findByRole('radio', { name: 'Late 10' });
  expect(screen.getAllByText('Late · 3 h 20 min')).not.toHaveLength(0);
  expect(screen.queryByText('Go by Overdue')).toBeNull();

  await act(planAhead);
  await press('Go by Overdue');
  await screen.findByRole('radio', { name: 'Late 0' });
  expect(screen.queryByText('Go by Overdue')).toBeNull();
});

test('filters to Late, to Flagged and to one status', async () => {
  const { api, center, open } = yardFor('traffic');
  const prompt = await api.makeTrip(center);
  const late = await api.makeTrip(center, { status: 'arrived', minutesAgo: 75 });
  const flagged = await api.makeTrip(center, { status: 'departed', outgoingSeal: 'S-9' });
  await open('/board?show=late');
  await screen.findByText(late.code);
  expect(codes()).toEqual([late.code]);

  fireEvent.press(screen.getByRole('radio', { name: /Flagged/ }));
  expect(codes()).toEqual([flagged.code]);
  expect(card(flagged)).toHaveTextContent(/Seal mismatch/);

  fireEvent.press(screen.getByRole('radio', { name: /Late/ }));
  fireEvent.press(screen.getByRole('checkbox', { name: /Only Assigned/ }));
  await press('Clear filters');
  fireEvent.press(screen.getByRole('checkbox', { name: /Only Assigned/ }));
  expect(codes()).toEqual([prompt.code]);
});

test('Assigned is in order of planned loading, and under Late the units inside come first', async () => {
  const { api, center, open } = yardFor('traffic');
  const later = await api.makeTrip(center, { minutesAgo: 300, planned_load_at: inMinutes(600) });
  const overdue = await api.makeTrip(center, { planned_load_at: inMinutes(-60) });
  const waiting = await api.makeTrip(center, { status: 'arrived', minutesAgo: 100 });
  await open();
  await screen.findByRole('heading', { name: 'Assigned: 2, 1 overdue, 1 late' });
  expect(codes().slice(0, 2)).toEqual([overdue.code, later.code]);

  fireEvent.press(screen.getByRole('radio', { name: 'Overdue 1' }));
  expect(codes()).toEqual([overdue.code]);
  fireEvent.press(screen.getByRole('radio', { name: 'Late 2' }));
  expect(codes()).toEqual([waiting.code, later.code]);
});

test('Flagged keeps closed trips, and events with no trip, which the six groups leave out', async () => {
  const { api, center, session, open } = yardFor('traffic');
  const incident = (note) => ({ id: api.records.newId(), type_key: 'incident', note });
  await api.makeTrip(center, { status: 'departed', outgoingSeal: 'S-9' });
  const cancelled = await api.makeTrip(center, { status: 'cancelled' });
  await session.yard.recordEvent({ ...incident('Forged papers'), trip_id: cancelled.id });
  await session.yard.recordYardEvent({ ...incident('Cut fence'), center_id: center.id });
  skipped += 2 * DAY;
  widenWindow();
  await open('/board?show=flagged');

  await screen.findByRole('heading', { name: 'No trip: 1' });
  expect(card(cancelled)).toHaveTextContent(/Forged papers/);
  expect(screen.getByRole('radio', { name: 'Flagged 3' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'All 0' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Incident Cut fence/ })).toBeOnTheScreen();
});

test('of 300 trips it draws a few, and a pushed change redraws that card and the counts alone', async () => {
  const { api, center, session, open } = yardFor('traffic');
  const first = await api.makeTrip(center, { minutesAgo: 30 });
  for (let made = 1; made < 300; made++) await api.makeTrip(center);
  widenWindow();
  await open();
  await screen.findByRole('heading', { name: 'Assigned: 300' });
  const before = cardsDrawn();
  expect(before.size).toBeLessThan(20);

  jest.mocked(useWait).mockClear();
  const { trip } = await session.yard.editTrip(first.id, { version: 1, unit_plate: 'NEW-123' });
  await screen.findByText('NEW-123');
  expect([...cardsDrawn()]).toEqual([first.code]);

  jest.mocked(useWait).mockClear();
  await api.advanceTrip(trip, 'arrived');
  await screen.findByRole('heading', { name: 'Assigned: 299' });
  expect([...cardsDrawn()].filter((code) => before.has(code))).toEqual([first.code]);
});

test('a pull and the Refresh button each read the yard again', async () => {
  const { api, open } = yardFor('operations');
  await open();
  await screen.findByText('The yard is clear');
  const reads = () => api.calls.filter(({ name }) => name === 'board').length;
  const before = reads();

  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
  expect(reads()).toBe(before + 1);
  await press('Refresh');
  expect(reads()).toBe(before + 2);
});

test('a failure never looks like an empty yard', async () => {
  const { api, center, open } = yardFor('traffic');
  const trip = await api.makeTrip(center);
  api.fail(new Refusal('server_error', 'Something broke'), { only: 'board' });
  await open();
  await screen.findByText('Something broke');
  expect(screen.queryByText('The yard is clear')).toBeNull();

  const retry = screen.getByRole('button', { name: 'Retry' });
  api.recover();
  fireEvent.press(retry);
  await press(new RegExp(trip.code));
  await screen.findByLabelText('Status: Assigned');
});

test('Docks shows what holds each active dock, in the order people count', async () => {
  const { api, center, session, open } = yardFor('supervisor');
  const [d10, d2, d3, d1, closed] = ['D10', 'D2', 'D3', 'D1', 'D4'].map((label) =>
    api.addDock(center, label),
  );
  await session.yard.editDock(closed.id, { active: false });
  await api.makeTrip(center, { status: 'departed', dock_id: d1.id });
  await api.makeTrip(center, { status: 'billed', dock_id: d2.id, unit_plate: 'OLD-111' });
  await api.makeTrip(center, { status: 'loading', dock_id: d2.id, unit_plate: 'NEW-222' });
  await api.makeTrip(center, { status: 'billed', dock_id: d3.id, minutesAgo: 45 });
  const sent = await api.makeTrip(center, { status: 'arrived' });
  const toDock = { id: api.records.newId(), trip_id: sent.id, type_key: 'dock_assigned' };
  await session.yard.recordEvent({ ...toDock, dock_id: d10.id });
  await open();
  await press('Docks');

  const labels = () => screen.getAllByText(/^D\d+$/).map((label) => label.props.children);
  expect(await screen.findByLabelText('D1')).toHaveTextContent(/^D1Free/);
  expect(labels()).toEqual(['D1', 'D2', 'D3', 'D10']);
  expect(screen.getByLabelText('D2')).toHaveTextContent(/^D2LoadingNEW-222.*OLD-111/);
  expect(screen.getByLabelText('D3')).toHaveTextContent(/^D3Loaded.*Late · 4\d min/);
  expect(screen.getByLabelText('D10')).toHaveTextContent(/^D10Reserved/);

  fireEvent.press(screen.getByRole('radio', { name: /Free/ }));
  expect(labels()).toEqual(['D1']);
});
