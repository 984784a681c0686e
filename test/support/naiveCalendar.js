/** A calendar counted out day by day, sharing no code with the app, to check its arithmetic. */
const pad = (number) => String(number).padStart(2, '0');

function countDays() {
  const days = [];
  let weekday = 7;
  for (let year = 2023; year <= 2033; year++) {
    const lengths = [31, year % 4 === 0 ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
    for (const [index, monthLength] of lengths.entries()) {
      for (let date = 1; date <= monthLength; date++) {
        const month = index + 1;
        days.push({
          text: `${year}-${pad(month)}-${pad(date)}`,
          month,
          date,
          monthLength,
          weekday,
        });
        weekday = (weekday % 7) + 1;
      }
    }
  }
  return days;
}

/** Every day from Sunday 1 January 2023 to the end of 2033. */
export const DAYS = countDays();

/** Every day of `DAYS` on which the reminder falls. */
export function naiveOccurrences({ start, repeat, weekdays, monthDay, endDate }) {
  const first = DAYS.find(({ text }) => start.startsWith(text));
  const isOn = (day, date) => day.date === Math.min(date, day.monthLength);
  const matches = {
    none: (day) => day === first,
    daily: () => true,
    weekly: (day) => weekdays.includes(day.weekday),
    monthly: (day) => isOn(day, monthDay),
    yearly: (day) => day.month === first.month && isOn(day, first.date),
  }[repeat];
  return DAYS.filter(matches)
    .map(({ text }) => text)
    .filter((text) => text >= first.text && (!endDate || text <= endDate));
}
