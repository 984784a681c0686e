/** Record schemas for local timetables, the account, and its replicas of shared timetables. */
import {
  SLOT_FIELDS,
  idSchema,
  instantSchema,
  orNull,
  slotSchema,
  timetableNameSchema,
} from '@hearthday/protocol';
import * as v from 'valibot';
import { memoizePerRecord } from '../../utils/memoize';
import { onlyIdSchema } from './device';
import { stampSchema } from './fields';

// A replica is rewritten for every response. A cached schema validates each object once and does
// not copy it, so unchanged slots and edits keep their identity.
const createCachedSchema = (schema) => v.custom(memoizePerRecord((value) => v.is(schema, value)));

const cachedSlotSchema = createCachedSchema(slotSchema);

/** A timetable as the server sends it. */
export const snapshotSchema = v.object({
  id: idSchema,
  name: timetableNameSchema,
  ownerUid: v.string(),
  members: v.array(v.object({ uid: v.string(), name: v.string() })),
  revision: orNull(v.number()),
  updatedAt: stampSchema,
  slots: v.array(slotSchema),
  inviteCode: orNull(v.string()),
  inviteExpires: orNull(instantSchema),
});

/** An entry of the server's change log. `before` is null for a new slot. */
export const changeSchema = v.object({
  revision: v.number(),
  at: instantSchema,
  editedBy: orNull(v.string()),
  editorName: orNull(v.string()),
  before: orNull(slotSchema),
  after: slotSchema,
});

const editSchema = v.object({
  editId: idSchema,
  slot: cachedSlotSchema,
  changed: v.array(v.picklist(SLOT_FIELDS)),
});

const noticeSchema = v.variant('type', [
  v.object({ id: v.string(), type: v.literal('changed'), change: changeSchema }),
  v.object({
    id: v.string(),
    type: v.literal('conflict'),
    edit: editSchema,
    serverSlot: cachedSlotSchema,
  }),
  v.object({ id: v.string(), type: v.literal('rejected'), edit: editSchema, reason: v.string() }),
]);

export const TIMETABLE_SCHEMAS = {
  timetables: {
    form: v.object({ name: timetableNameSchema }),
    record: v.object({ id: idSchema, name: timetableNameSchema, updatedAt: stampSchema }),
  },
  slots: { record: slotSchema },

  /** The signed-in account. `sessionId` is new for each sign-in. The token is stored elsewhere. */
  accounts: {
    record: v.object({
      id: onlyIdSchema,
      uid: v.string(),
      email: v.string(),
      name: v.string(),
      sessionId: v.string(),
      clockOffsetMs: v.number(),
    }),
  },

  /**
   * One record per account and shared timetable, so that each response is stored in one write.
   * While `uploadPending`, `snapshot` is the immutable body of the initial upload.
   */
  replicas: {
    record: v.object({
      id: v.string(),
      uid: v.string(),
      uploadPending: v.boolean(),
      snapshot: v.object({ ...snapshotSchema.entries, slots: v.array(cachedSlotSchema) }),
      queue: v.array(createCachedSchema(editSchema)),
      notices: v.array(noticeSchema),
    }),
  },

  /** Why a replica was detached from the server. Stored separately because the replica is deleted. */
  detachNotices: {
    record: v.object({
      id: idSchema,
      uid: v.string(),
      type: v.picklist(['removed', 'unshared', 'uploadRejected']),
      timetableId: idSchema,
      timetableName: v.string(),
      reason: v.string(),
      edits: v.array(editSchema),
    }),
  },
};
