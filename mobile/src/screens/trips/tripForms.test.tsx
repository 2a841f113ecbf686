import { DAY, HOUR, instantAt } from '@outgate/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { yardFor } from '../../../test/renderApp';
import { choose, press, type } from '../../../test/taps';

const PLANNED = '2027-03-01T16:00:00.000Z';

const field = (label) => screen.getByLabelText(label);
const stored = (api) => [...api.records.trips.values()];
const detailShows = (status) => screen.findByLabelText(`Status: ${status}`);

const backOnline = () =>
  waitFor(() => expect(screen.queryAllByText(/You’re offline/).length).toBe(0));

const fillPlan = async (texts = {}) => {
  const plan = {
    Destination: 'León',
    Carrier: 'Muñoz',
    'Unit plate': 'ABC-123',
    'Driver name': 'Ana',
  };
  for (const [label, text] of Object.entries({ ...plan, ...texts })) await type(label, text);
  await choose('Planned loading time', PLANNED);
};

describe('a new trip', () => {
  test('is Assigned, with its first event; its plate is upper-cased only on leaving the field', async () => {
    const { api, open } = yardFor('traffic');
    await open('/trips/new');
    await fillPlan({ 'Unit plate': 'abc-123' });
    expect(field('Unit plate')).toHaveDisplayValue('abc-123');
    await act(async () => fireEvent(field('Unit plate'), 'blur'));
    expect(field('Unit plate')).toHaveDisplayValue('ABC-123');
    await press('Create trip');

    await detailShows('Assigned');
    expect(stored(api)).toMatchObject([
      {
        trip: { unit_plate: 'ABC-123', planned_load_at: PLANNED, trailer_no: null, notes: null },
        events: [{ type_key: 'trip_assigned' }],
      },
    ]);
  });

  test('gets each problem beside its field, the server’s too, and keeps what was typed', async () => {
    const { api, center, open } = yardFor('traffic');
    await api.makeTrip(center, { code: 'T-1042' });
    await open('/trips/new');
    await type('Unit plate', 'ab');
    await type('Trip code', 't-1042');
    await choose('Assigned at', instantAt(Date.now() - 2 * DAY));
    await press('Create trip');
    await screen.findByText('Destination is required');
    expect(screen.getByText('Plate must be 5 to 10 letters, digits or hyphens')).toBeOnTheScreen();
    expect(screen.getByText('Planned loading time is required')).toBeOnTheScreen();
    expect(screen.getByText('Time can be at most 24 hours ago')).toBeOnTheScreen();

    const assigned_at = instantAt(Date.now() - HOUR);
    await fillPlan({ 'Unit plate': 'abc 123' });
    await choose('Assigned at', assigned_at);
    await press('Create trip');
    await screen.findByText(/T-1042/);
    expect(field('Trip code')).toHaveProp('aria-invalid', true);

    await type('Trip code', 't-1043');
    await press('Create trip');
    await detailShows('Assigned');
    expect(stored(api)[1].trip).toMatchObject({
      code: 'T-1043',
      unit_plate: 'ABC123',
      assigned_at,
    });
  });

  test('needs more than hyphens for a plate', async () => {
    const { api, open } = yardFor('traffic');
    await open('/trips/new');
    await fillPlan({ 'Unit plate': '-----' });
    await press('Create trip');
    await screen.findByText('Plate must have a letter or a digit');
    expect(stored(api)).toEqual([]);
  });

  test('warns of a planned time that is far from today, and still takes it', async () => {
    await yardFor('traffic').open('/trips/new');
    await fillPlan();
    const plan = (days) => choose('Planned loading time', instantAt(Date.now() + days * DAY));
    await plan(3);
    expect(screen.queryByText('Check the date')).toBeNull();
    await plan(365);
    expect(screen.getByText(/365 days from now/)).toBeOnTheScreen();
    await plan(-365);
    expect(screen.getByText(/365 days in the past/)).toBeOnTheScreen();

    await press('Create trip');
    await detailShows('Assigned');
  });

  test('that repeats a recent one takes four taps', async () => {
    const { api, center, open } = yardFor('traffic');
    const plan = {
      destination: 'Tampico',
      carrier: 'Golfo',
      unit_plate: 'TAM-900',
      trailer_no: 'R-7',
      driver_name: 'Luz',
    };
    await api.makeTrip(center, plan);
    await api.makeTrip(center);
    await open('/trips/new');
    await press('Tampico');
    await press('TAM-900');
    expect(screen.getByText(/This unit is also on MTY-\d+, which is Assigned/)).toBeOnTheScreen();
    await act(async () => fireEvent.press(screen.getAllByText(/^\d\d:30$/)[0]));
    await press('Create trip');

    await detailShows('Assigned');
    expect(stored(api)[2].trip).toMatchObject(plan);
  });

  test('whose reply is lost is made once, with whatever was changed before trying again', async () => {
    const { api, open } = yardFor('traffic');
    await open('/trips/new');
    await fillPlan();
    api.fail('lostReply', { only: 'createTrip', times: 1 });
    await press('Create trip');
    await screen.findByText(/Creating a trip is online only/);
    await backOnline();

    await type('Driver name', 'Beto');
    await type('Trip code', 'LATE-1');
    await press('Create trip');
    await screen.findByText(/its code and assigned time stand/);
    await detailShows('Assigned');
    expect(stored(api)).toMatchObject([{ trip: { driver_name: 'Beto' } }]);
  });

  test('copied from a cancelled one has its plan, but not a planned time that has passed', async () => {
    const { api, center, open } = yardFor('traffic');
    const planned_load_at = instantAt(Date.now() - HOUR);
    const trip = await api.makeTrip(center, {
      status: 'cancelled',
      planned_load_at,
      notes: 'Keep cold',
    });
    await open(`/trips/${trip.id}`);
    await press('Copy as new trip');
    await press('Create trip');
    await screen.findByText('Planned loading time is required');

    await choose('Planned loading time', PLANNED);
    await press('Create trip');
    await detailShows('Assigned');
    expect(stored(api)[1].trip).toMatchObject({ unit_plate: trip.unit_plate, notes: 'Keep cold' });
  });

  test('is not dropped without a question', async () => {
    await yardFor('traffic').open('/trips/new');
    await type('Destination', 'León');
    await press('Back');
    await press('Keep editing');
    expect(field('Destination')).toHaveDisplayValue('León');
  });
});

describe('an edit', () => {
  const editing = async () => {
    const yard = yardFor('traffic');
    const trip = await yard.api.makeTrip(yard.center);
    await yard.open(`/trips/${trip.id}/edit`);
    await type('Carrier', 'Mine');
    return { ...yard, trip };
  };

  test('shows on the timeline, before and after', async () => {
    await editing();
    await press('Save changes');
    await screen.findByText('Carrier: Fletes del Norte → Mine');
  });

  test('that meets another’s shows theirs first, and then keeps both people’s work', async () => {
    const { api, center, trip } = await editing();
    const { yard } = api.signIn('traffic', center, { name: 'Irene' });
    await yard.editTrip(trip.id, { version: 1, carrier: 'Theirs', destination: 'Reynosa' });
    await press('Save changes');

    await screen.findByText(/Irene edited it while you had it open/);
    expect(screen.getByText('Theirs')).toBeOnTheScreen();
    expect(screen.getByText(/Yours will replace it/)).toHaveTextContent(/Mine$/);
    expect(stored(api)[0].trip.carrier).toBe('Theirs');

    await press('Save my changes');
    await detailShows('Assigned');
    expect(stored(api)[0].trip).toMatchObject({ carrier: 'Mine', destination: 'Reynosa' });
  });

  test('whose reply is lost is no conflict with itself', async () => {
    const { api } = await editing();
    api.fail('lostReply', { only: 'editTrip', times: 1 });
    await press('Save changes');
    await screen.findByText(/online only/);
    await backOnline();
    await press('Save changes');
    await detailShows('Assigned');
    expect(stored(api)[0].changes).toHaveLength(1);
  });

  test('overtaken by loading says so, and keeps what was typed', async () => {
    const { api, trip } = await editing();
    await api.advanceTrip(trip, 'loading');
    await screen.findByText('This trip is Loading, so it can no longer be edited.');
    expect(field('Carrier')).toHaveDisplayValue('Mine');
  });
});
