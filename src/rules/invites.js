/** Invite links, invite expiry, and parsing an invite code from user input. */
import { formatInviteCode, inviteCodeSchema } from '@hearthday/protocol';
import * as v from 'valibot';

const LINK_CODE_PATTERN = /[?&]code=([a-z\d]{4}-?[a-z\d]{4})\b/i;
// Upper case only, so that a hyphenated name such as "Anna-Lena" does not match.
const MESSAGE_CODE_PATTERN = /\b[A-Z\d]{4}\p{Pd}[A-Z\d]{4}\b/gu;

/** Returns `text` unchanged unless it contains a link or exactly one distinct code. */
function extractInviteCode(text) {
  const linkMatch = text.match(LINK_CODE_PATTERN);
  if (linkMatch) return linkMatch[1];
  const codes = [...new Set(text.match(MESSAGE_CODE_PATTERN))];
  return codes.length === 1 ? codes[0] : text;
}

/** Parses a typed code, a link or a whole invite message into the normalized code. */
export const inviteInputSchema = v.pipe(
  v.string('required'),
  v.transform(extractInviteCode),
  inviteCodeSchema,
);

export const inviteFormSchema = v.object({ code: inviteInputSchema });

export const buildInviteLink = (code) => `hearthday://invite/accept?code=${formatInviteCode(code)}`;

/** Returns the timetable's invite if it is unexpired at `now` (epoch milliseconds), else null. */
export const getActiveInvite = ({ invite }, now) =>
  invite && Date.parse(invite.expiresAt) > now ? invite : null;
