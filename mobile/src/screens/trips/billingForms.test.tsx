import { MINUTE, instantAt } from '@outgate/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { yardFor } from '../../../test/renderApp';
import { choose, press, type } from '../../../test/taps';

// Late on the 7th in Monterrey, and already the 8th in UTC.
const realNow = Date.now;
const offset = Date.parse('2027-01-08T04:00:00Z') - realNow();
Date.now = () => realNow() + offset;

const billing = async (wanted = {}) => {
  const yard = yardFor('traffic');
  const trip = await yard.api.makeTrip(yard.center, { status: 'loaded', ...wanted });
  await yard.open(`/trips/${trip.id}`);
  await press('Record billing');
  await type('Document number', 'F-77');
  await type('Amount', '1250.00');
  return { ...yard, trip, stored: () => yard.api.records.trips.get(trip.id) };
};

const backOnline = () =>
  waitFor(() => expect(screen.queryAllByText(/You’re offline/).length).toBe(0));

const save = async () => {
  await press('Save billing');
  await screen.findByLabelText('Status: Billed');
};

test('starts with the center’s today, and shows the amount to 2 decimals', async () => {
  const { stored } = await billing();
  await save();
  expect(screen.getByText('1,250.00 MXN')).toBeOnTheScreen();
  expect(screen.getByText('7 Jan 2027')).toBeOnTheScreen();
  expect(stored().billing).toMatchObject({ amount_minor: 125_000, document_date: '2027-01-07' });
});

test('echoes the amount that it read, and asks about one that could be read two ways', async () => {
  const { stored } = await billing();
  await type('Amount', '1.250,5');
  expect(screen.getByText('Read as 1,250.50 MXN')).toBeOnTheScreen();

  await type('Amount', '1.250');
  await press('Save billing');
  await screen.findByText('1.250 is ambiguous. Type 1250 or 1.25');
  await type('Amount', '0');
  await screen.findByText('Amount must be above 0');
  expect(stored().billing).toBeNull();
});

test('an amount with another currency’s sign is refused until that currency is chosen', async () => {
  const { stored } = await billing();
  await type('Amount', 'R$ 2.310,75');
  await press('Save billing');
  await screen.findByText('Amount is in R$, but the currency chosen is MXN');

  await choose('Currency', 'BRL');
  await screen.findByText('Read as 2,310.75 BRL');
  await save();
  expect(stored().billing).toMatchObject({ amount_minor: 231_075, currency: 'BRL' });
});

test('the next billing starts in the last currency used', async () => {
  const { api, center } = await billing();
  await choose('Currency', 'COP');
  await save();
  expect(screen.getByText('1,250.00 COP')).toBeOnTheScreen();

  const next = await api.makeTrip(center, { status: 'loaded' });
  fireEvent.press(screen.getByRole('tab', { name: 'Board' }));
  await press(new RegExp(next.code));
  await press('Record billing');
  await type('Amount', '9');
  expect(screen.getByText('Read as 9.00 COP')).toBeOnTheScreen();
});

test('can be backdated, as far as the end of loading', async () => {
  const { stored } = await billing({ minutesAgo: 40 });
  await choose('Billed at', instantAt(Date.now() - 50 * MINUTE));
  await press('Save billing');
  await screen.findByText(/Time cannot be before the previous step/);

  const earlier = instantAt(Date.now() - 20 * MINUTE);
  await choose('Billed at', earlier);
  await save();
  expect(stored().trip.billed_at).toBe(earlier);
  expect(screen.getAllByText('Backdated')).toHaveLength(2);
});

test('with no signal it says “online only” at once, and sends nothing later', async () => {
  const { api } = await billing();
  await act(async () => void api.fail('unreachable'));
  await screen.findByText(/You’re offline/);
  await press('Save billing');
  await screen.findByText(/Billing is online only/);

  await act(async () => api.recover());
  await backOnline();
  expect(api.calls.map(({ name }) => name)).not.toContain('recordBilling');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1250.00');
});

test('a lost reply bills once, and a figure changed before trying again is not lost', async () => {
  const { api, stored } = await billing();
  api.fail('lostReply', { only: 'recordBilling', times: 1 });
  await press('Save billing');
  await screen.findByText(/the server did not answer/);
  await backOnline();

  await type('Amount', '1300');
  await save();
  expect(stored().events.filter((event) => event.billing)).toHaveLength(1);
  expect(stored().billing.amount_minor).toBe(130_000);
});

test('a colleague who replaces a voided billing first is named', async () => {
  const { api, center, open } = yardFor('traffic');
  const trip = await api.makeTrip(center, { status: 'departed' });
  const { yard, user } = api.signIn('supervisor', center);
  const { id, ...figures } = api.records.trips.get(trip.id).billing;
  await yard.voidEvent(id, 'Wrong customer');
  await open(`/trips/${trip.id}/billing`);
  await type('Document number', 'F-77');
  await type('Amount', '1250');

  await act(() => yard.recordBilling(trip.id, figures));
  await screen.findByText('This trip is already billed.');
  await press('Save billing');
  await screen.findByText(`Billing was already recorded by ${user.name}`);
});

test('a correction needs a reason and a change, and leaves another’s correction standing', async () => {
  const { api, center, open } = yardFor('traffic');
  const trip = await api.makeTrip(center, { status: 'departed' });
  await open(`/trips/${trip.id}`);
  await press('Correct billing');
  await press('Save correction');
  await screen.findByText('Reason is required');
  await type('Reason', 'Typo');
  await press('Save correction');
  await screen.findByText(/Change at least one figure/);

  const { yard } = api.signIn('traffic', center);
  await yard.correctBilling(trip.id, { document_no: 'F-2', reason: 'Reissued' });
  await type('Amount', '1520');
  await press('Save correction');
  await screen.findByText('Amount: 1,250.00 → 1,520.00');
  expect(api.records.trips.get(trip.id)).toMatchObject({
    trip: { status: 'departed' },
    billing: { document_no: 'F-2', amount_minor: 152_000 },
  });
});

describe('while a correction of the amount is being typed', () => {
  const correcting = async () => {
    const { api, center, open } = yardFor('traffic');
    const trip = await api.makeTrip(center, { status: 'departed' });
    await open(`/trips/${trip.id}`);
    await press('Correct billing');
    await type('Amount', '1520');
    await type('Reason', 'Typo');
    const stored = () => api.records.trips.get(trip.id).billing;
    return { trip, stored, ...api.signIn('supervisor', center) };
  };

  test('another’s correction of it is shown before it is saved over', async () => {
    const { trip, stored, yard, user } = await correcting();
    const theirs = { amount_minor: 130_000, document_no: 'F-2', reason: 'Tolls' };
    await act(() => yard.correctBilling(trip.id, theirs));
    await press('Save correction');
    await screen.findByText(new RegExp(`^${user.name} edited it`));
    expect(screen.getByText('Yours will replace it: 1,520.00')).toBeOnTheScreen();
    expect(stored().amount_minor).toBe(130_000);

    await press('Save my changes');
    await screen.findByText('Amount: 1,300.00 → 1,520.00');
    expect(stored()).toMatchObject({ amount_minor: 152_000, document_no: 'F-2' });
    // The Billing row is still what its author entered.
    expect(screen.getByText(new RegExp(`^1,250.00 MXN · F-${trip.code} of`))).toBeOnTheScreen();
  });

  test('a void and a replacement lose nothing, and are asked about', async () => {
    const { trip, stored, yard } = await correcting();
    const { id, ...figures } = stored();
    await act(() => yard.voidEvent(id, 'Wrong customer'));
    await press('Save correction');
    await screen.findByText('This trip’s billing is voided');

    await act(() => yard.recordBilling(trip.id, { ...figures, amount_minor: 900 }));
    await press('Save correction');
    await screen.findByText(/^It was voided, and .* recorded another/);
    await press('Save my changes');
    await screen.findByText('Amount: 9.00 → 1,520.00');
  });
});
