import {
  emailSchema,
  instantSchema,
  inviteCodeSchema,
  optionalLine,
  requiredLine,
  signInCodeSchema,
  withEdit,
} from '@hearthday/protocol';
import * as v from 'valibot';

const read = (schema, input) => {
  const result = v.safeParse(schema, input, { abortEarly: true });
  return result.success ? result.output : `refused: ${result.issues[0].message}`;
};

test.each(
  [
    [inviteCodeSchema, ' abcd–efgh ', 'ABCDEFGH'],
    [inviteCodeSchema, 'ABCD-EFG', 'refused: badInviteCode'],
    [signInCodeSchema, '１２３４ 5678', '12345678'],
    [emailSchema, ' Ana@Example.COM ', 'ana@example.com'],
    [emailSchema, 'ana@example.com\nbcc: x@example.com', 'refused: badEmail'],
    [requiredLine(2), '🎹🎻', '🎹🎻'],
    [requiredLine(2), 'abc', 'refused: tooLong'],
    [requiredLine(9), '  ', 'refused: required'],
    [requiredLine(9), 'Room\n12', 'Room 12'],
    [requiredLine(9), 'a\0b', 'refused: oddCharacters'],
    [requiredLine(9), 'a\ud800', 'refused: oddCharacters'],
    [optionalLine(9), ' ', null],
    [optionalLine(9), undefined, null],
    [instantSchema, '2027-05-10T09:00:00+09:00', '2027-05-10T00:00:00.000Z'],
    [instantSchema, '2027-02-31T00:00:00Z', 'refused: badInstant'],
  ].map(([schema, input, output]) => [input, output, schema]),
)('%j reads as %j', (input, output, schema) => {
  expect(read(schema, input)).toBe(output);
});

test('an edit writes only its changed fields, and both times if either changed', () => {
  const slot = { start: '09:00', end: '10:00', place: 'Hall', pickupTime: '10:15' };
  const edit = { start: '11:00', end: '12:00', place: 'Gym', pickupTime: null };

  expect(withEdit(slot, edit, ['place'])).toEqual({ ...slot, place: 'Gym' });
  expect(withEdit(slot, edit, ['start'])).toEqual({ ...slot, start: '11:00', end: '12:00' });
});
