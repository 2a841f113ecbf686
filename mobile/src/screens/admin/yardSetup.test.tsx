import { limitFor, Refusal } from '@outgate/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { yardFor } from '../../../test/renderApp';
import { choose, press, type } from '../../../test/taps';

const callsOf = (api, name) =>
  api.calls.filter((call) => call.name === name).map(({ args }) => args);

describe('docks', () => {
  it('are added as a run, and listed as people count', async () => {
    const { open } = yardFor('supervisor');
    await open('/more/admin/docks');
    await screen.findByText('No docks yet');

    await press('Add docks');
    await type('Label', 'D1 to D500');
    await press('Add');
    await screen.findByText('A run can have at most 200 docks');
    await type('Label', 'D9 to D11, D2');
    await screen.findByText('4 docks: D9, D10, D11, D2');
    await press('Add');

    await screen.findByText('4 docks added');
    expect((await screen.findAllByText(/^D\d+$/)).map(({ props }) => props.children)).toEqual([
      'D2',
      'D9',
      'D10',
      'D11',
    ]);
  });

  it('keep what was typed when a label is taken, and send only what changed', async () => {
    const { api, center, open } = yardFor('supervisor');
    const dock = api.addDock(center, 'D2');
    await open('/more/admin/docks');

    const label = 'D1 already exists';
    api.fail(new Refusal('duplicate', label, { label }), { only: 'editDock', times: 1 });
    await press('Edit D2');
    await type('Label', 'd1');
    await press('Save');
    expect(await screen.findByHintText(label)).toHaveDisplayValue('d1');

    await type('Label', 'D2');
    await choose('Active', false);
    await press('Save');
    await screen.findByText('Deactivated · 1');
    expect(callsOf(api, 'editDock').at(-1)).toEqual([dock.id, { active: false }]);
  });

  it('show a failed read as a failure, and not as an empty yard', async () => {
    const { api, open } = yardFor('supervisor');
    const recover = api.fail(new Refusal('server_error', 'The database is down'), {
      only: 'docks',
    });
    await open('/more/admin/docks');

    await screen.findByText('The database is down');
    expect(screen.queryByText('No docks yet')).toBeNull();
    const retry = screen.getByRole('button', { name: 'Retry' });
    recover();
    fireEvent.press(retry);
    await screen.findByText('No docks yet');
  });
});

describe('event types', () => {
  it('are added with their photo rule', async () => {
    const { center, session, open } = yardFor('supervisor');
    await open('/more/admin/event-types');

    await press('Add event type');
    await type('Label', 'Fumigation');
    await choose('Requires photo', true);
    await press('Add');

    await screen.findByRole('button', { name: 'Fumigation' });
    expect(await session.yard.eventTypes(center.id)).toContainEqual(
      expect.objectContaining({ label: 'Fumigation', requires_photo: true }),
    );
  });

  it('offer no way to deactivate Departure or to drop its photo', async () => {
    await yardFor('supervisor').open('/more/admin/event-types');

    await press('Departure');

    expect(screen.getByText('This is fixed for this type.')).toBeVisible();
    expect(screen.queryByLabelText('Active')).toBeNull();
  });
});

describe('thresholds', () => {
  it('save what was changed, and leave alone what another supervisor changed meanwhile', async () => {
    const { center, session, open } = yardFor('supervisor');
    await open('/more/admin/thresholds');

    await type('Arrived is late after', '45');
    await type('Billed is late after', 'soon');
    await choose('Billed', false);
    await type('Free time', '0');
    await session.yard.setThreshold({ center_id: center.id, status: 'loading', max_minutes: 200 });
    await press('Save');

    await screen.findByRole('heading', { name: 'Admin' });
    const saved = await session.yard.thresholds(center.id);
    expect(['arrived', 'loading', 'billed'].map((status) => limitFor(status, saved))).toEqual([
      45,
      200,
      null,
    ]);
    expect((await session.yard.me()).centers[0].free_minutes).toBe(0);
  });

  it('follow another supervisor while untouched, and get their minutes back when turned on', async () => {
    const { center, session, open } = yardFor('supervisor');
    const set = (max_minutes) =>
      session.yard.setThreshold({ center_id: center.id, status: 'arrived', max_minutes });
    await set(45);
    await open('/more/admin/thresholds');
    await screen.findByLabelText('Arrived is late after');
    await set(null);
    await screen.findByText('Never late');

    await choose('Arrived', true);
    expect(screen.getByLabelText('Arrived is late after')).toHaveDisplayValue('45');
  });

  it('say beside each field what is wrong with it', async () => {
    const { api, open } = yardFor('supervisor');
    await open('/more/admin/thresholds');

    await type('Assigned is late after', '0');
    await type('Arrived is late after', '1.5');
    await type('Loading is late after', '99999');
    await type('Free time', '');
    await press('Save');

    await screen.findByText('Minutes must be at least 1');
    expect(screen.getByHintText('Minutes must be a whole number')).toHaveDisplayValue('1.5');
    expect(screen.getByHintText('Minutes can be at most 43,200')).toHaveDisplayValue('99999');
    expect(screen.getByText('Free minutes is required')).toBeVisible();
    expect(callsOf(api, 'setThreshold')).toEqual([]);
  });

  it('are online only, and a save that got half way can still be undone', async () => {
    const { api, center, session, open } = yardFor('supervisor');
    await open('/more/admin/thresholds');

    await type('Arrived is late after', '45');
    await type('Free time', '90');
    api.fail('unreachable', { only: 'editCenter', times: 1 });
    await press('Save');
    await screen.findByText(/Admin is online only/);
    expect(screen.getByLabelText('Free time')).toHaveDisplayValue('90');

    await type('Arrived is late after', '60');
    await waitFor(() => expect(screen.queryByText(/offline/i)).toBeNull());
    await press('Save');
    await screen.findByRole('heading', { name: 'Admin' });
    expect(limitFor('arrived', await session.yard.thresholds(center.id))).toBe(60);
  });
});

describe('the checklist', () => {
  it('asks whether the center plans ahead, and if so turns the Assigned threshold off', async () => {
    const { center, session, open } = yardFor('supervisor');
    await open('/more/admin');
    await press('Do you plan trips ahead?');
    await press('Go by Overdue');

    await waitFor(() => expect(screen.queryAllByText('Do you plan trips ahead?')).toHaveLength(0));
    expect(limitFor('assigned', await session.yard.thresholds(center.id))).toBeNull();
  });

  it('leads a new center’s supervisor to what is left, and then goes', async () => {
    const { api, center, open } = yardFor('supervisor');
    api.addPerson('operations', [center]);
    await open('/more/admin');
    await screen.findByText('1 of 2 done');

    await press('Add your docks');
    await press('Add docks');
    await type('Label', 'D1');
    await press('Add');
    await screen.findByRole('button', { name: 'Edit D1' });
    await press('Back');

    await screen.findByRole('heading', { name: 'Admin' });
    expect(screen.queryByText('Add your docks')).toBeNull();
  });
});
