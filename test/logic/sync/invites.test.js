import * as v from 'valibot';
import { buildInviteLink, getActiveInvite, inviteInputSchema } from '../../../src/rules/invites';

describe('inviteInputSchema', () => {
  test.each([
    'ABCD-EFGH',
    'abcdefgh',
    ' ab cd - ef gh\n',
    'ABCD–EFGH',
    buildInviteLink('ABCDEFGH'),
    'Join Anna-Lena’s timetable with the code ABCD-EFGH.',
    `Join ANNA-LENA’s timetable: ABCD-EFGH ${buildInviteLink('ABCDEFGH')}`,
  ])('extracts the code from %j', (input) => {
    expect(v.parse(inviteInputSchema, input)).toBe('ABCDEFGH');
  });

  test.each([
    '',
    'ABCD-EFG',
    'ABCD-EFGHJ',
    'ABCD-EFGH or JKMN-PQRS',
    'hearthday://invite/accept',
    null,
  ])('rejects %j', (input) => {
    expect(v.safeParse(inviteInputSchema, input).success).toBe(false);
  });
});

describe('getActiveInvite', () => {
  const invite = { code: 'ABCDEFGH', expiresAt: '2027-05-17T08:00:00.000Z' };
  const expiryTime = Date.parse(invite.expiresAt);

  test('returns the invite before expiresAt', () => {
    expect(getActiveInvite({ invite }, expiryTime - 1)).toBe(invite);
  });

  test('returns null at expiresAt', () => {
    expect(getActiveInvite({ invite }, expiryTime)).toBeNull();
  });
});
