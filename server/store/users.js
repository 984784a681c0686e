/** Accounts. A transaction locks a user before any timetable, which rules out deadlocks. */
import { sql } from '../db/sql.js';
import { Refusal } from '../refusal.js';

/** Locks the account of `email`, which is made with `name` if there is none. */
export const lockOrCreateUser = (tx, { email, name }) =>
  tx.row(sql`
    INSERT INTO users (email, name) VALUES (${email}, ${name})
    ON CONFLICT (email) DO UPDATE SET name = users.name
    RETURNING id, email, name`);

/** Locks an account, and refuses one that was deleted since its token was checked. */
export async function lockUser(tx, id) {
  const user = await tx.row(
    sql`SELECT id, email, name FROM users WHERE id = ${id} FOR NO KEY UPDATE`,
  );
  if (!user) throw new Refusal('signed_out');
  return user;
}

export const setUserName = (tx, id, name) =>
  tx.run(sql`UPDATE users SET name = ${name} WHERE id = ${id}`);

export const deleteUser = (tx, id) => tx.run(sql`DELETE FROM users WHERE id = ${id}`);
