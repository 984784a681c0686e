/** A routine's checks and streaks. */
import { WEEKDAYS } from '@hearthday/protocol';
import { DAY_MS, FIRST_DAY, addDays, weekdayOf } from '../utils/days';
import { memoizeLast, memoizePerRecord } from '../utils/memoize';

const FIRST_MONDAY = Date.parse(FIRST_DAY);

/** The seven days that can be checked and unchecked, ending with today. */
export const checkableDays = memoizeLast((today) => WEEKDAYS.map((nth) => addDays(today, nth - 7)));

export const isActiveOn = ({ weekdays }, day) => weekdays.includes(weekdayOf(day));

// Checks are in order, and the days asked about are recent.
export const isCheckedOn = ({ checks }, day) => checks.findLast((check) => check <= day) === day;

/** Numbers the active days of the calendar, so that those in a streak have consecutive numbers. */
function turnOf(day, weekdays) {
  const days = (Date.parse(day) - FIRST_MONDAY) / DAY_MS;
  const weekday = (days % 7) + 1;
  const inWeek = weekdays.findLastIndex((active) => active <= weekday);
  return {
    turn: Math.floor(days / 7) * weekdays.length + inWeek,
    active: weekdays[inWeek] === weekday,
  };
}

/** Every unbroken run of checks, as its `first` and `last` turn. */
const runsOf = memoizePerRecord(({ checks, weekdays }) => {
  const runs = [];
  for (const day of checks) {
    const { turn, active } = turnOf(day, weekdays);
    if (!active) continue;
    const run = runs.at(-1);
    if (run?.last === turn - 1) run.last = turn;
    else runs.push({ first: turn, last: turn });
  }
  return runs;
});

const longestRun = (routine) =>
  runsOf(routine).reduce((longest, { first, last }) => Math.max(longest, last - first + 1), 0);

/** The `current` and `best` streak. Today, while unchecked, doesn't break the current one. */
export const streaksOf = memoizePerRecord((routine, today) => {
  const { turn, active } = turnOf(today, routine.weekdays);
  const end = active && !isCheckedOn(routine, today) ? turn - 1 : turn;
  const run = runsOf(routine).findLast(({ first }) => first <= end);
  return {
    current: run && run.last >= end ? end - run.first + 1 : 0,
    best: Math.max(routine.bestStreak, longestRun(routine)),
  };
});

const withBest = (routine, atLeast) => ({
  ...routine,
  bestStreak: Math.max(atLeast, longestRun(routine)),
});

/** Unchecking recounts the best streak, down to the best from before the weekdays changed. */
export function withCheck(routine, day, checked) {
  if (isCheckedOn(routine, day) === checked) return routine;
  const checks = [...routine.checks];
  const place = checks.findLastIndex((check) => check < day) + 1;
  if (checked) checks.splice(place, 0, day);
  else checks.splice(place, 1);
  return withBest({ ...routine, checks }, checked ? routine.bestStreak : routine.earlierBest);
}

/** The best streak reached under the old weekdays stands for good, as `earlierBest`. */
export function withWeekdays(routine, chosen) {
  const weekdays = WEEKDAYS.filter((weekday) => chosen.includes(weekday));
  if (weekdays.join() === routine.weekdays.join()) return routine;
  const earlierBest = withBest(routine, routine.bestStreak).bestStreak;
  return withBest({ ...routine, weekdays, earlierBest }, earlierBest);
}
