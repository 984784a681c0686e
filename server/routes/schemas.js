/** What each call accepts, built from the protocol's fields. Unknown keys are dropped. */
import {
  displayNameSchema,
  emailSchema,
  idSchema,
  instantSchema,
  inviteCodeSchema,
  MAX_SLOTS,
  signInCodeSchema,
  SLOT_FIELDS,
  slotSchemaWith,
  timetableNameSchema,
} from '@hearthday/protocol';
import * as v from 'valibot';

const params = v.object({ id: idSchema });

const revision = v.pipe(v.string(), v.regex(/^\d{1,15}$/, 'badRevision'), v.transform(Number));

const uploadedSlots = v.pipe(
  v.array(slotSchemaWith({ id: idSchema, updatedAt: instantSchema })),
  v.check((slots) => slots.filter(({ deleted }) => !deleted).length <= MAX_SLOTS, 'tooManySlots'),
  v.check((slots) => new Set(slots.map(({ id }) => id)).size === slots.length, 'repeatedId'),
);

export const codeRequest = { body: v.object({ email: emailSchema }) };

export const signIn = {
  body: v.object({ email: emailSchema, code: signInCodeSchema, name: displayNameSchema }),
};

export const signOut = {
  body: v.nullish(v.object({ everywhere: v.optional(v.boolean()) }), {}),
};

export const accountName = { body: v.object({ name: displayNameSchema }) };

export const timetable = { params };

export const upload = {
  body: v.object({ id: idSchema, name: timetableNameSchema, slots: uploadedSlots }),
};

export const pull = { params, querystring: v.object({ revision: v.optional(revision) }) };

export const timetableName = { params, body: v.object({ name: timetableNameSchema }) };

export const ownedByMe = { querystring: v.object({ owned: v.literal('me') }) };

export const slotEdit = {
  params: v.object({ id: idSchema, slotId: idSchema }),
  body: slotSchemaWith({
    editId: idSchema,
    updatedAt: instantSchema,
    changed: v.nullish(v.array(v.picklist(SLOT_FIELDS)), SLOT_FIELDS),
  }),
};

export const inviteCode = { body: v.object({ code: inviteCodeSchema }) };

export const member = { params: v.object({ id: idSchema, uid: idSchema }) };
