/** From a mail address to a code, from a code to a token, and from a token to its session. */
import { MAX_WRONG_TRIES } from '../limits.js';
import { Refusal } from '../refusal.js';
import { newSignInCode, newToken } from '../secrets.js';
import { lockQuotas, refundQuotas, spendQuotas } from '../store/quotas.js';
import { endSessions, findSession, insertSession, renewSession } from '../store/sessions.js';
import {
  countWrongTry,
  deleteSignInCodes,
  insertSignInCode,
  lockSignInCodes,
  takeSignInCode,
} from '../store/signInCodes.js';
import { lockOrCreateUser } from '../store/users.js';
import { giveName } from './accounts.js';

/** Mails a code. One that can't be sent never becomes valid, and costs the address nothing. */
export async function mailSignInCode({ db, mailer, rates }, { email, network }) {
  const quotas = [
    { key: `codes ${email}`, ...rates.codesByEmail },
    { key: `codes ${email} ${network}`, ...rates.codesByEmailAndNetwork },
  ];
  const receipt = await db.transaction(async (tx) => {
    await lockQuotas(tx, quotas);
    return spendQuotas(tx, quotas);
  });
  const code = newSignInCode();
  try {
    await mailer.sendSignInCode(email, code);
  } catch (cause) {
    await refundQuotas(db, receipt);
    throw new Refusal('mail_unavailable', { cause });
  }
  await insertSignInCode(db, email, code);
}

export async function signIn({ db }, { email, code, name }) {
  const signedIn = await db.transaction(async (tx) => {
    if (!(await tryCode(tx, email, code))) return null;
    const user = await lockOrCreateUser(tx, { email, name });
    const token = newToken();
    await insertSession(tx, user.id, token);
    return { token, user: await giveName(tx, user, name) };
  });
  // Refused out here, since a rollback would forget the wrong try.
  if (!signedIn) throw new Refusal('code_rejected');
  return signedIn;
}

async function tryCode(tx, email, code) {
  await lockSignInCodes(tx, email);
  if (await takeSignInCode(tx, email, code)) return true;
  if ((await countWrongTry(tx, email)) >= MAX_WRONG_TRIES) await deleteSignInCodes(tx, email);
  return false;
}

/** The `{sessionId, userId}` of a token, whose life this use extends. */
export async function authenticate({ db }, token) {
  const found = token && (await findSession(db, token));
  if (!found) throw new Refusal('signed_out');
  const { isRenewalDue, ...session } = found;
  if (isRenewalDue) await renewSession(db, session.sessionId);
  return session;
}

export const signOut = ({ db }, session, { everywhere }) =>
  db.transaction((tx) => endSessions(tx, everywhere ? { userId: session.userId } : session));
