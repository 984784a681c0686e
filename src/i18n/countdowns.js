/** Words for where a countdown stands. */
import { nextMilestone } from '../rules/countdowns';
import { formatDay } from './format';
import { t } from './index';

/** "D-12", "D-Day" or "D+5". */
export function dLabel(days) {
  if (days === 0) return t('countdowns.label.today');
  return t(days > 0 ? 'countdowns.label.ahead' : 'countdowns.label.past', { days: Math.abs(days) });
}

/** The label as it is said aloud: "in 12 days". */
export function spokenLabel(days) {
  if (days === 0) return t('countdowns.spoken.today');
  const count = Math.abs(days);
  return t(days > 0 ? 'countdowns.spoken.ahead' : 'countdowns.spoken.past', { count });
}

/** "Turns 69" or "22nd anniversary"; null where no number is known. */
export function yearsLabel({ countdown, years }) {
  if (years === null) return null;
  return countdown.category === 'birthday'
    ? t('countdowns.turns', { years })
    : t('countdowns.anniversary', { count: years, ordinal: true });
}

/** A past countdown's next milestone, as in "D+100 on May 11, 2026"; otherwise null. */
export function milestoneLabel({ date, days }, today) {
  if (days >= 0) return null;
  const next = nextMilestone(date, today);
  const milestone = next.years ? t('countdowns.years', { count: next.years }) : dLabel(-next.days);
  return next.date === today
    ? t('countdowns.milestoneToday', { milestone })
    : t('countdowns.milestoneOn', { milestone, date: formatDay(next.date, 'plain') });
}
