import { SYSTEM_EVENT_KEYS } from '@outgate/domain';
import { expect } from 'vitest';
import { contract, each, refusalOf } from './contract.ts';

contract('admin', {
  async 'docks are added as a run, sort as people count, and can be deactivated'({
    supervisor,
    agent,
    center,
    clock,
  }) {
    const add = (...labels) => supervisor.addDocks({ center_id: center.id, labels });
    const [d10] = await add('D10');
    expect(each(await add('D2', 'd10', 'D1'), 'label')).toEqual(['D2', 'D1']);
    expect(await refusalOf(supervisor.editDock(d10.id, { label: 'D1' }))).toBe(
      '409 D1 already exists',
    );

    const closed = await supervisor.editDock(d10.id, { active: false });
    expect(closed).toEqual({ ...d10, active: false, deactivated_at: clock.now().toISOString() });
    expect(await agent.docks(center.id)).toMatchObject([{ label: 'D1' }, { label: 'D2' }, closed]);
  },

  async 'a center adds its own event types, after the system’s'({ supervisor, agent, center }) {
    const added = await supervisor.addEventType({ center_id: center.id, label: 'Báscula 2' });
    const edited = await supervisor.editEventType(added.id, { requires_photo: true });
    const types = await agent.eventTypes(center.id);
    expect(each(types, 'key')).toEqual([
      ...SYSTEM_EVENT_KEYS,
      'bascula_2',
      'incident',
      'inspection',
    ]);
    expect(types).toContainEqual({ ...edited, requires_photo: true });

    expect(await refusalOf(supervisor.editEventType(types[1].id, { active: false }))).toBe(
      '422 Arrival is a system type and cannot be deactivated',
    );
  },

  async 'thresholds and free time reach everyone'({ supervisor, agent, center }) {
    const threshold = { center_id: center.id, status: 'arrived', max_minutes: null };
    await supervisor.setThreshold({ ...threshold, max_minutes: 45 });
    await supervisor.setThreshold(threshold);
    expect(await supervisor.setThreshold(threshold)).toEqual({ ...threshold, last_minutes: 45 });
    expect(each(await agent.thresholds(center.id), 'max_minutes')).toEqual([120, null, 90, 60, 30]);

    await supervisor.editCenter(center.id, { free_minutes: 45 });
    expect((await agent.me()).centers).toEqual([{ ...center, free_minutes: 45 }]);
  },

  async 'a known address joins the center, in the role that it has'({
    supervisor,
    center,
    elsewhere,
  }) {
    const { user } = (await elsewhere()).traffic;
    const add = (fields) => supervisor.addUser({ ...user, center_ids: [center.id], ...fields });
    expect(await refusalOf(add({ role: 'operations' }))).toBe(
      `409 ${user.external_subject} already has the Traffic role`,
    );
    const joined = { ...user, center_ids: [...user.center_ids, center.id].sort() };
    expect(await add({})).toEqual({ ...joined, added: true, invited: true });
    expect(await add({})).toEqual({ ...joined, added: false, invited: false });

    await add({ name: 'Ana', external_subject: ' Ana@Example.com' });
    const staff = await supervisor.users(center.id);
    expect(each(staff, 'name')).toEqual(['Ana', 'Omar', 'Sofía', 'Teresa', 'Teresa']);
    expect(staff[0].external_subject).toBe('ana@example.com');
  },

  async 'a person with no center left can be added in another role'({ supervisor, agent, center }) {
    await supervisor.editUser(agent.user.id, { remove_center_ids: [center.id] });
    await supervisor.addUser({ ...agent.user, role: 'traffic' });
    expect((await agent.me()).user).toEqual({ ...agent.user, role: 'traffic' });
  },

  async 'an edit adds or removes the centers that it names, and only the supervisor’s'({
    supervisor,
    center,
    elsewhere,
  }) {
    const { user } = (await elsewhere()).traffic;
    await supervisor.addUser({ ...user, center_ids: [center.id] });
    const refused = '403 You can only add or remove centers that you supervise';
    const edit = ({ id }, fields) => supervisor.editUser(id, fields);
    expect(await refusalOf(edit(user, { remove_center_ids: user.center_ids }))).toBe(refused);
    expect(await refusalOf(edit(supervisor.user, { add_center_ids: user.center_ids }))).toBe(
      refused,
    );
    expect(await edit(user, { remove_center_ids: [center.id] })).toEqual(user);
  },

  async 'a change to a person applies from their next call'({ supervisor, agent }) {
    await supervisor.editUser(agent.user.id, { role: 'traffic' });
    expect((await agent.me()).user.role).toBe('traffic');
    await supervisor.editUser(agent.user.id, { active: false });
    await supervisor.editUser(agent.user.id, { active: true });
    expect(await refusalOf(agent.me())).toMatch(/^401/);
  },

  async 'a center keeps a supervisor'({ supervisor }) {
    expect(await refusalOf(supervisor.editUser(supervisor.user.id, { active: false }))).toBe(
      '409 A center needs an active supervisor, and Sofía is the last. Add another first',
    );
  },

  async 'the log has each change, newest first'({ supervisor, agent, center }) {
    await supervisor.editCenter(center.id, { free_minutes: 45 });
    await supervisor.editCenter(center.id, { free_minutes: 45 });
    await supervisor.clearSignInLimits(agent.user.id);

    const page = (cursor?) => supervisor.adminLog({ center: center.id, limit: 1, cursor });
    const { items, next_cursor } = await page();
    expect(items).toMatchObject([
      { made_by_name: 'Sofía', subject_name: 'Omar', action: 'sign_in_limits_cleared' },
    ]);
    expect((await page(next_cursor)).items).toMatchObject([
      { subject: 'center', before: { free_minutes: 120 }, after: { free_minutes: 45 } },
    ]);
  },
});
