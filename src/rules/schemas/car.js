import { idSchema, orNull, requiredLine } from '@hearthday/protocol';
import * as v from 'valibot';
import { ascending } from '../../utils/order';
import { daySchema, itemSchemasWith, ruleAcross, wholeNumber } from './fields';

const MAX_KM = 9_999_999;

const nameSchema = requiredLine(60);
const kmSchema = wholeNumber(0, MAX_KM);
const lastService = { lastDate: orNull(daySchema), lastKm: orNull(kmSchema) };

/** An odometer reading. */
export const readingForm = v.object({ date: daySchema, km: kmSchema });

export const serviceLogForm = v.object({
  serviceItemId: v.string('required'),
  ...readingForm.entries,
});

const historySchema = v.pipe(
  v.array(readingForm),
  v.sortItems((a, b) => ascending(a.date, b.date)),
);

export const vehicles = itemSchemasWith(
  { odometerHistory: v.optional(historySchema, []) },
  { name: nameSchema, odometerKm: kmSchema },
);

export const serviceItems = itemSchemasWith(
  { vehicleId: idSchema, beforeLog: orNull(v.object(lastService)) },
  {
    name: nameSchema,
    intervalKm: orNull(wholeNumber(1, MAX_KM)),
    intervalMonths: orNull(wholeNumber(1, 600)),
    ...lastService,
  },
  ruleAcross(
    ['intervalMonths', 'intervalKm'],
    ({ intervalKm, intervalMonths }) => intervalKm !== null || intervalMonths !== null,
    'needsInterval',
  ),
);
