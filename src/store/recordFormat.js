/** How a record is named and written in storage. */
import * as v from 'valibot';
import { SCHEMAS } from '../rules/schemas';

const PREFIX = 'hearthday:';
const FORMAT_VERSION = 1;

export const isRecordKey = (key) => key.startsWith(PREFIX);

export const keyOf = (kind, id) => `${PREFIX}${kind}:${id}`;

export const encode = (record) => JSON.stringify({ version: FORMAT_VERSION, record });

/** The record as its kind's schema cleans it. Throws if it doesn't fit. */
export const checked = (kind, record) =>
  v.parse(SCHEMAS[kind].record, record, { abortEarly: true });

/** `{kind, record}`, or null for text that this release can't read. */
export function decode(key, text) {
  const kind = key.split(':')[1];
  try {
    const stored = JSON.parse(text);
    const record = checked(kind, stored.record);
    const fits = stored.version === FORMAT_VERSION && key === keyOf(kind, record.id);
    return fits ? { kind, record } : null;
  } catch {
    return null;
  }
}
