/** Invite codes: their alphabet, how they are shown and how they are read. */
import * as v from 'valibot';
import { typedCodeSchema } from './fields.js';

/** Leaves out the look-alikes 0/O, 1/I/L and U/V. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;

export const inviteCodeSchema = v.pipe(typedCodeSchema, v.regex(/^[A-Z\d]{8}$/, 'badInviteCode'));

/** `ABCDEFGH` as `ABCD-EFGH`. */
export const formatInviteCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;
