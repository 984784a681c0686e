/** Words for a planned notification, as of the day on which it fires. */
import { computeStanding } from '../rules/countdowns';
import { timePart } from '../utils/days';
import { dLabel, yearsLabel } from './countdowns';
import { formatDay, formatTime } from './format';
import { t } from './index';
import { noteTitle } from './notes';
import { joinParts } from './parts';

const WORDS = {
  reminder: ({ title, start }) => ({
    title,
    body: t('notifications.reminder', { time: formatTime(timePart(start)) }),
  }),
  countdown(countdown, day) {
    const standing = computeStanding(countdown, day);
    return {
      title: countdown.title,
      body: joinParts(
        dLabel(standing.days),
        formatDay(standing.date, 'near'),
        yearsLabel(standing),
      ),
    };
  },
  note: (note) => ({ title: noteTitle(note), body: t('notifications.note') }),
  more: () => ({ title: t('notifications.moreTitle'), body: t('notifications.more') }),
};

/** `{title, body}`. */
export const describeNotification = ({ kind, item, day }) => WORDS[kind](item, day);
