/** Joining a timetable with a code. */
import { MAX_MEMBERS } from '@hearthday/protocol';
import { Refusal } from '../refusal.js';
import { findInvite, markInviteUsed } from '../store/invites.js';
import { lockQuotas, spendQuotas } from '../store/quotas.js';
import { lockTimetable, reviseTimetable } from '../store/timetables.js';
import { findTimetable } from '../store/timetableViews.js';
import { lockUser } from '../store/users.js';

/** Returns the timetable. Someone who is in it already doesn't use the code up. */
export async function acceptInvite({ db, rates }, { userId, network, code }) {
  const quotas = [
    { key: `invites ${userId}`, ...rates.failedInvitesByAccount },
    { key: `invites from ${network}`, ...rates.failedInvitesByNetwork },
  ];
  const { timetable, refused } = await db.transaction(async (tx) => {
    await lockQuotas(tx, quotas);
    await lockUser(tx, userId);
    const outcome = await tryInvite(tx, userId, code);
    if (outcome.refused) await spendQuotas(tx, quotas);
    return outcome;
  });
  // Refused out here, since a rollback would forget the failed try.
  if (refused) throw new Refusal(refused);
  return timetable;
}

async function tryInvite(tx, userId, code) {
  const glimpse = await findInvite(tx, code);
  const timetable = glimpse && (await lockTimetable(tx, glimpse.timetableId));
  // Whoever held the lock first may have used or withdrawn the invite.
  const invite = timetable && (await findInvite(tx, code));
  if (!invite) return { refused: 'invite_unknown' };

  if (!timetable.memberIds.includes(userId)) {
    if (invite.used) return { refused: 'invite_used' };
    if (invite.expired) return { refused: 'invite_expired' };
    if (timetable.memberIds.length >= MAX_MEMBERS) return { refused: 'timetable_full' };
    await markInviteUsed(tx, code);
    await reviseTimetable(tx, { ...timetable, memberIds: [...timetable.memberIds, userId] });
  }
  return { timetable: await findTimetable(tx, { timetableId: timetable.id, userId }) };
}
