/** Makes tokens and codes, and the hashes that are stored in their place. */
import { createHash, randomBytes, randomInt } from 'node:crypto';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from '@hearthday/protocol';

const randomText = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const newToken = () => randomBytes(32).toString('base64url');

export const newSignInCode = () => randomText('0123456789', 8);

export const newInviteCode = () => randomText(INVITE_ALPHABET, INVITE_CODE_LENGTH);

export const hashOf = (secret) => createHash('sha256').update(secret).digest('hex');
