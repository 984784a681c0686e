/** Words for a note. */
import { t } from './index';

const FIRST_LINE = /^(.{0,60})(.?)/u;

/** A note's first line, cut short if it is long. */
export function noteTitle({ text, checklist }) {
  const [, start, more] = (text || checklist?.[0].text || t('notes.untitled')).match(FIRST_LINE);
  return more ? `${start.trimEnd()}…` : start;
}
