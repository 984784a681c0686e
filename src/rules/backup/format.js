/** The backup file: what goes into one, and how one is checked. */
import { orNull, timeSchema } from '@hearthday/protocol';
import * as v from 'valibot';
import { Refusal } from '../../utils/refusal';
import { SCHEMAS } from '../schemas';
import { stampSchema } from '../schemas/fields';
import { photoNameSchema } from '../schemas/notes';
import { settingsOf } from '../settings';
import { getTimetables } from '../timetables';

const APP = 'hearthday';
const VERSION = 1;
const NAMES_THE_APP = new RegExp(`"app"\\s*:\\s*"${APP}"`);

export const MAX_BACKUP_BYTES = 200_000_000;

export const BACKUP_KINDS = [
  'countdowns',
  'reminders',
  'timetables',
  'slots',
  'vehicles',
  'serviceItems',
  'gifts',
  'routines',
  'notes',
  'doneMarks',
];

const perKind = (valueOf) => Object.fromEntries(BACKUP_KINDS.map((kind) => [kind, valueOf(kind)]));

// `v.base64` runs out of stack on a large photo.
const base64Schema = v.pipe(
  v.string(),
  v.check((text) => text.length % 4 === 0 && !/[^A-Za-z0-9+/=]|=[^=]/.test(text)),
);

const backupSchema = v.object({
  version: v.literal(VERSION),
  ...perKind((kind) => v.nullish(v.array(SCHEMAS[kind].record), [])),
  settings: orNull(v.object({ countdownTime: orNull(timeSchema), updatedAt: stampSchema })),
  photos: v.nullish(v.record(photoNameSchema, base64Schema), {}),
});

/** The file's text. Shared timetables go in as they show, with nothing about their sharing. */
export function writeBackup(household, photos, exportedAt) {
  const timetables = getTimetables(household);
  const asStored = (kind, shown) => v.parse(v.array(SCHEMAS[kind].record), shown);
  const { countdownTime, updatedAt } = settingsOf(household);
  return JSON.stringify({
    app: APP,
    version: VERSION,
    exportedAt,
    ...perKind((kind) => household[kind]),
    timetables: asStored('timetables', timetables),
    slots: asStored(
      'slots',
      timetables.flatMap(({ slots }) => slots),
    ),
    settings: { countdownTime, updatedAt },
    photos,
  });
}

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const isOurs = NAMES_THE_APP.test(text) || `{"app":"${APP}"`.startsWith(text);
    throw new Refusal(isOurs ? 'backup.cutOff' : 'backup.foreign', { cause });
  }
}

/** The file's checked content. Anything wrong with any of it is a refusal that names the cause. */
export function readBackup(text) {
  // Trimming also drops the byte order mark that some editors add.
  const content = parsed(text.trim());
  if (content?.app !== APP) throw new Refusal('backup.foreign');
  if (content.version > VERSION) throw new Refusal('backup.newer');
  const { output, issues } = v.safeParse(backupSchema, content, { abortEarly: true });
  if (issues) throw new Refusal('backup.damaged', { place: v.getDotPath(issues[0]).slice(0, 60) });
  return output;
}
