/** Inviting people to a timetable, and taking them out of it. */
import { MAX_MEMBERS } from '@hearthday/protocol';
import { Refusal } from '../refusal.js';
import { newInviteCode } from '../secrets.js';
import { deleteOpenInvite, insertInvite } from '../store/invites.js';
import { dropMember, reviseTimetable } from '../store/timetables.js';
import { lockAsMember, lockAsOwner } from './access.js';

export const createInvite = ({ db }, caller) =>
  db.transaction(async (tx) => {
    const timetable = await lockAsOwner(tx, caller);
    if (timetable.memberIds.length >= MAX_MEMBERS) throw new Refusal('timetable_full');
    await deleteOpenInvite(tx, timetable.id);
    let invite;
    while (!invite) invite = await insertInvite(tx, timetable.id, newInviteCode());
    await reviseTimetable(tx, timetable);
    return invite;
  });

export const revokeInvite = ({ db }, caller) =>
  db.transaction(async (tx) => {
    const timetable = await lockAsOwner(tx, caller);
    if (await deleteOpenInvite(tx, timetable.id)) await reviseTimetable(tx, timetable);
  });

export const leaveTimetable = ({ db }, caller) =>
  db.transaction(async (tx) => {
    const timetable = await lockAsMember(tx, caller);
    if (timetable.ownerId === caller.userId) throw new Refusal('owner_cannot_leave');
    await dropMember(tx, timetable, caller.userId);
  });

export const removeMember = ({ db }, caller, memberId) =>
  db.transaction(async (tx) => {
    const timetable = await lockAsOwner(tx, caller);
    if (!timetable.memberIds.includes(memberId)) return;
    // They may have seen the open invite, and could come straight back with it.
    await deleteOpenInvite(tx, timetable.id);
    await dropMember(tx, timetable, memberId);
  });
