import type { User } from '@outgate/domain';
import type { Db } from '../database/pool.ts';

// Membership of a deactivated center stays stored, but is left out until the center is restored.
const USERS = `
  SELECT u.*, ARRAY(
    SELECT c.id FROM user_centers m JOIN centers c ON c.id = m.center_id
    WHERE m.user_id = u.id AND c.active ORDER BY c.id
  ) AS center_ids
  FROM users u`;

export const findUser = async (db: Db, id: string) =>
  (await db.query<User>(`${USERS} WHERE u.id = $1`, [id])).rows[0];

export const findUserByAddress = async (db: Db, address: string) =>
  (await db.query<User>(`${USERS} WHERE u.external_subject = $1`, [address])).rows[0];

/** Everyone in any of these centers, deactivated people too, by name. */
export const listUsers = async (db: Db, ...centerIds: string[]) => {
  const { rows } = await db.query<User>(
    `${USERS} WHERE u.id IN (SELECT user_id FROM user_centers WHERE center_id = ANY ($1))`,
    [centerIds],
  );
  return rows.sort((a, b) => a.name.localeCompare(b.name, 'en'));
};

export const saveUser = (db: Db, user: User) =>
  db.query(
    `WITH person AS (
       INSERT INTO users (id, external_subject, name, role, active) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (id) DO UPDATE
         SET name = excluded.name, role = excluded.role, active = excluded.active
     ), left_behind AS (
       DELETE FROM user_centers m USING centers c
       WHERE m.user_id = $1 AND c.id = m.center_id AND c.active AND c.id <> ALL ($6::uuid[])
     )
     INSERT INTO user_centers (user_id, center_id) SELECT $1, unnest($6::uuid[])
     ON CONFLICT DO NOTHING`,
    [user.id, user.external_subject, user.name, user.role, user.active, user.center_ids],
  );
