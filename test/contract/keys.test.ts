import { DAY } from '@outgate/domain';
import { expect } from 'vitest';
import { START } from '../../backend/test/testServer.ts';
import { PLAN } from '../../backend/test/testTrips.ts';
import { contract, each, eventOn, refusalOf } from './contract.ts';

const NEXT_YEAR = '2028-01-07T18:00:00.000Z';
const ENDED = '401 This key is unknown, expired or revoked';

const keyFor = async ({ api, center, supervisor }, access, name = 'Night import') => {
  const { key, token } = await supervisor.addKey({ center_id: center.id, name, access });
  return { key, ...api.actAs(token) };
};

contract('Keys', {
  async 'a key works under its name, and is listed with its last use'(yard) {
    const { center, supervisor } = yard;
    const program = await keyFor(yard, 'traffic');
    const unused = await keyFor(yard, 'read', ' Audit ');
    const { trip } = await program.createTrip({ ...PLAN, center_id: center.id });

    const { events } = await supervisor.tripRecord(trip.id);
    expect(each(events, 'recorded_by_name')).toEqual(['Night import']);
    expect(await program.me()).toMatchObject({
      centers: [center],
      key: { access: 'traffic', expires_at: NEXT_YEAR },
    });
    expect(await supervisor.keys(center.id)).toEqual([
      { ...unused.key, name: 'Audit', last_used_at: null },
      { ...program.key, last_used_at: START },
    ]);
  },

  async 'a key is no person'(yard) {
    const { center, supervisor } = yard;
    const { key } = await keyFor(yard, 'traffic');
    expect(each(await supervisor.users(center.id), 'name')).toEqual(['Omar', 'Sofía', 'Teresa']);
    const promotion = supervisor.editUser(key.id, { role: 'supervisor' });
    expect(await refusalOf(promotion)).toBe('404 Person not found');
  },

  async 'a key does only what its access allows'(yard) {
    const trip = await yard.makeTrip({ status: 'loaded' });
    const [reader, wall] = [await keyFor(yard, 'read'), await keyFor(yard, 'board')];
    const note = eventOn(trip, 'note', { note: 'Dented' });

    expect((await reader.tripRecord(trip.id)).trip).toEqual(trip);
    expect(await refusalOf(reader.recordEvent(note))).toBe('403 This key can only read');
    expect(await refusalOf(wall.tripRecord(trip.id))).toBe(
      '403 This key can only show Board and Docks',
    );
    const board = JSON.stringify(await wall.board(yard.center.id));
    expect(board).toContain(trip.unit_plate);
    expect(board).not.toContain(trip.seal_no);
  },

  async 'a key lasts a year'(yard) {
    const reader = await keyFor(yard, 'read');
    yard.clock.advance(365 * DAY - 1);
    await reader.me();
    yard.clock.advance(1);
    expect(await refusalOf(reader.me())).toBe(ENDED);
  },

  async 'making and revoking are logged once, under a subject that released apps know'(yard) {
    const { center, supervisor } = yard;
    const reader = await keyFor(yard, 'read');
    await supervisor.revokeKey(reader.key.id);
    await supervisor.revokeKey(reader.key.id);

    expect(await refusalOf(reader.me())).toBe(ENDED);
    expect(each(await supervisor.keys(center.id), 'revoked_at')).toEqual([START]);
    const about = { subject: 'user', subject_name: 'key Night import', made_by_name: 'Sofía' };
    expect((await supervisor.adminLog({ center: center.id, limit: 2 })).items).toMatchObject([
      { ...about, action: 'changed', before: { active: true }, after: { active: false } },
      { ...about, action: 'added', after: { access: 'read', expires_at: NEXT_YEAR } },
    ]);
  },

  async 'signing out revokes a wall screen’s key, and no other'(yard) {
    const [program, wall] = [await keyFor(yard, 'traffic'), await keyFor(yard, 'board')];
    await wall.closeSession();
    expect(await refusalOf(wall.me())).toBe(ENDED);
    expect(await refusalOf(program.closeSession())).toBe(
      '403 A key has no session to end. Revoke it in Admin',
    );
  },
});
