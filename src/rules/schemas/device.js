/** Records that describe this device's use of the app. */
import { idSchema, instantSchema, orNull, timeSchema } from '@hearthday/protocol';
import * as v from 'valibot';
import { daySchema, flagSchema, stampSchema } from './fields';

/** The id of a record of which there is only one. */
export const ONLY_ID = 'current';

export const onlyIdSchema = v.optional(v.literal(ONLY_ID), ONLY_ID);

export const settings = {
  record: v.object({
    id: onlyIdSchema,
    role: orNull(v.picklist(['owner', 'member'])),
    countdownTime: v.optional(timeSchema, '09:00'),
    askedExactAlarms: flagSchema,
    unreadableSeen: v.optional(v.number(), 0),
    updatedAt: stampSchema,
  }),
};

export const entitlements = {
  record: v.object({
    id: onlyIdSchema,
    plan: v.picklist(['free', 'plus']),
    expiresAt: orNull(instantSchema),
    source: orNull(v.picklist(['appstore', 'playstore'])),
  }),
};

/** The `date` of an item's last few done occurrences, each checked `at`. `id` is the item's. */
export const doneMarks = {
  record: v.object({
    id: idSchema,
    marks: v.array(v.object({ date: daySchema, at: instantSchema })),
    updatedAt: stampSchema,
  }),
};
