import { Refusal } from '@outgate/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, yardFor } from '../../../test/renderApp';
import { choose, press, type } from '../../../test/taps';

const TIJUANA = { code: 'TIJ', name: 'Tijuana' };

it('adds a person, who can then be found without their accents', async () => {
  await yardFor('supervisor').open('/more/admin/people');

  await press('Add person');
  await type('Work email', 'not an address');
  await press('Add and invite');
  await screen.findByText('Email must be an address, like name@company.com');
  expect(screen.getByText('Name is required')).toBeVisible();

  await type('Work email', ' JM@Example.com');
  await type('Name', 'José Muñoz');
  await choose('Role', 'traffic');
  await press('Add and invite');

  await type('Search by name or email', 'munoz');
  await screen.findByText('Traffic · 1');
  expect(screen.getByText('jm@example.com')).toBeVisible();
  expect(screen.queryByText('You')).toBeNull();
});

it('gives a person another role and center, and logs before and after', async () => {
  const { api, center } = yardFor('traffic');
  const tijuana = api.addCenter(TIJUANA);
  api.addPerson('operations', [center], { name: 'Ana' });
  await renderApp(api, api.signIn('supervisor', [center, tijuana]), '/more/admin');

  await press('People');
  await press('Ana');
  await choose('Role', 'traffic');
  await choose('Tijuana', true);
  await press('Save');
  await screen.findByText('Traffic · 2');
  await press('Back');
  await press('Change log');

  await screen.findByText('Role: from Operations to Traffic');
  expect(screen.getByText('Centers: from Monterrey to Monterrey, Tijuana')).toBeVisible();
});

it('deactivates and restores a person, asking first', async () => {
  const { api, center, open } = yardFor('supervisor');
  const ana = api.signIn('operations', [center], { name: 'Ana' });
  await open(`/more/admin/person/${ana.user.id}`);

  await press('Deactivate this person');
  await expect(ana.yard.me()).resolves.toBeDefined();
  await press('Deactivate');
  await screen.findByText('Ana is deactivated and cannot sign in.');
  await expect(ana.yard.me()).rejects.toMatchObject({ status: 401 });

  await waitFor(() => expect(screen.queryByText('Deactivate this person?')).toBeNull());
  await press('Restore this person');
  await press('Restore');
  await screen.findByRole('button', { name: 'End all sessions' });
});

it('offers only removal for someone who also works where the supervisor does not', async () => {
  const { api, center, open } = yardFor('supervisor');
  const tijuana = api.addCenter(TIJUANA);
  const ana = api.signIn('operations', [center, tijuana], { name: 'Ana' });
  await open(`/more/admin/person/${ana.user.id}`);

  await screen.findByText(/Ana also works in a center that you do not supervise/);
  expect(screen.queryByRole('button', { name: /Save|Deactivate|End all sessions/ })).toBeNull();
  await press('Remove from Monterrey');
  await press('Remove');

  await screen.findByRole('heading', { name: 'People' });
  expect((await ana.yard.me()).user.center_ids).toEqual([tijuana.id]);
});

it('says when the person was already here, or got no mail', async () => {
  const { api, center, session } = yardFor('supervisor');
  const ana = api.addPerson('operations', [center], { name: 'Ana' });
  const actAs = (token) => ({
    ...api.actAs(token),
    addUser: async (person) => ({ ...(await api.actAs(token).addUser(person)), invited: false }),
  });
  await renderApp({ ...api, actAs }, session, '/more/admin/people');

  for (const [email, outcome] of [
    [ana.external_subject, 'Ana was already here'],
    ['leo@example.com', 'Leo added, but no mail has gone'],
  ]) {
    await press('Add person');
    await type('Work email', email);
    await type('Name', 'Leo');
    await press('Add and invite');
    expect(await screen.findByText(outcome)).toBeOnTheScreen();
  }
});

describe('while another supervisor changes the person', () => {
  const openAna = async () => {
    const { api, center } = yardFor('traffic');
    const centers = [center, api.addCenter(TIJUANA), api.addCenter({ name: 'Puebla' })];
    const ana = api.signIn('operations', centers.slice(0, 2), { name: 'Ana' });
    const other = api.signIn('supervisor', centers).yard;
    await renderApp(api, api.signIn('supervisor', centers), `/more/admin/person/${ana.user.id}`);
    await screen.findByLabelText('Name');
    return {
      ids: centers.map(({ id }) => id),
      edit: (fields) => act(() => other.editUser(ana.user.id, fields)),
      centersOfAna: async () => (await ana.yard.me()).centers.map(({ name }) => name),
    };
  };

  it('an untouched screen follows', async () => {
    const { edit } = await openAna();
    await edit({ name: 'Ana Luisa' });
    await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana Luisa'));
    await edit({ center_ids: [] });
    await screen.findByText('This person does not work here');
  });

  it('a save does not put back the center that they took away', async () => {
    const { ids, edit, centersOfAna } = await openAna();
    await choose('Puebla', true);
    await edit({ center_ids: [ids[0]] });
    await press('Save');
    await screen.findByRole('heading', { name: 'People' });
    expect(await centersOfAna()).toEqual(['Monterrey', 'Puebla']);
  });
});

it('says why a step was refused', async () => {
  const { api, session, open } = yardFor('supervisor');
  api.fail(new Refusal('conflict', 'A center needs an active supervisor'), { only: 'editUser' });
  await open(`/more/admin/person/${session.user.id}`);

  await press('Deactivate this person');
  await press('Deactivate');

  expect(await screen.findByText(/A center needs an active supervisor/)).toBeVisible();
});

it('says so when an address names nobody here', async () => {
  await yardFor('supervisor').open('/more/admin/person/nobody');

  expect(await screen.findByText('This person does not work here')).toBeVisible();
});
