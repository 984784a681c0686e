/** Mailed sign-in codes and the wrong tries against them. */
import { SIGN_IN_CODE_MINUTES } from '@hearthday/protocol';
import { sql } from '../db/sql.js';
import { hashOf } from '../secrets.js';
import { lockKey } from './locks.js';

export const lockSignInCodes = (tx, email) => lockKey(tx, `sign-in ${email}`);

export const insertSignInCode = (db, email, code) =>
  db.run(sql`
    INSERT INTO sign_in_codes (email, code_hash, expires_at)
    VALUES (${email}, ${hashOf(code)}, now() + make_interval(mins => ${SIGN_IN_CODE_MINUTES}))
    ON CONFLICT (email, code_hash) DO UPDATE SET expires_at = excluded.expires_at`);

/** Uses a code up, and tells whether it was valid. */
export async function takeSignInCode(tx, email, code) {
  const { rowCount } = await tx.run(sql`
    DELETE FROM sign_in_codes
    WHERE email = ${email} AND code_hash = ${hashOf(code)} AND expires_at > now()`);
  return rowCount > 0;
}

/** Counts a try against each valid code of `email`, and returns the highest count. */
export async function countWrongTry(tx, email) {
  const codes = await tx.rows(sql`
    UPDATE sign_in_codes SET wrong_tries = wrong_tries + 1
    WHERE email = ${email} AND expires_at > now()
    RETURNING wrong_tries AS tries`);
  return Math.max(0, ...codes.map(({ tries }) => tries));
}

export const deleteSignInCodes = (tx, email) =>
  tx.run(sql`DELETE FROM sign_in_codes WHERE email = ${email}`);
