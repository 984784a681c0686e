/** A sample household for development and screenshots. It has fewer items than the free limit. */
import dayjs from 'dayjs';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const SCHOOL_DAYS = [1, 2, 3, 4, 5];

// Columns: subject, kind, weekdays, start, end, place, pickupBy.
const SLOT_ROWS_BY_CHILD = {
  Mia: [
    ['Maths', 'school', [1, 3, 5], '08:00', '09:30', 'Room 4'],
    ['English', 'school', [2, 4], '08:00', '09:30', 'Room 4'],
    ['Art', 'school', [1], '10:00', '11:30', 'Studio'],
    ['Music', 'school', [2, 5], '10:00', '11:30', 'Hall'],
    ['PE', 'school', [3, 4], '10:00', '11:30', 'Gym'],
    ['Nature', 'school', [1, 3], '12:30', '14:00', 'Room 4', 'Sam'],
    ['Drama', 'school', [2, 4, 5], '12:30', '14:00', 'Hall', 'Alex'],
    ['Piano', 'lesson', [1], '15:30', '16:30', 'Ms Park’s', 'Alex'],
    ['French', 'tutoring', [4], '15:00', '16:00', 'Library', 'Grandma'],
    ['Swim', 'lesson', [6], '09:00', '10:00', 'City pool', 'Sam'],
  ],
  Noah: [
    ['Play group', 'school', SCHOOL_DAYS, '08:30', '12:30', 'Sunflower House', 'Sam'],
    ['Judo', 'lesson', [3], '16:00', '17:00', 'Sports club', 'Alex'],
  ],
};

// Columns: title, category, days from today, age in years (absent for a one-off).
const COUNTDOWN_ROWS = [
  ['Grandma Ruth', 'birthday', 0, 69],
  ['School play', 'school', 4],
  ['Mia’s birthday', 'birthday', 12, 8],
  ['Wedding anniversary', 'anniversary', 27, 12],
  ['Trip to Lisbon', 'trip', 61],
  ['Noah’s birthday', 'birthday', 143, 5],
  ['Moved house', 'other', -86],
];

// Columns: direction, person, occasion, days from today, amount, description.
const GIFT_ROWS = [
  ['received', 'Aunt Jo', 'birthday', -350, 50],
  ['received', 'Aunt Jo', 'other', -140, 30],
  ['given', 'Priya and Tom', 'wedding', -21, 150],
  ['given', 'The Kim family', 'funeral', -70, null, 'White lilies'],
];

function buildTimetables(createRecord) {
  const timetables = Object.keys(SLOT_ROWS_BY_CHILD).map((name) => createRecord({ name }));
  const slots = timetables.flatMap(({ id: timetableId, name }) =>
    SLOT_ROWS_BY_CHILD[name].flatMap(([subject, kind, weekdays, start, end, place, pickupBy]) => {
      const pickup = pickupBy && { pickupBy, pickupTime: end };
      const fields = { timetableId, subject, kind, start, end, place, ...pickup };
      return weekdays.map((weekday) => createRecord({ ...fields, weekday }));
    }),
  );
  return { timetables, slots };
}

function buildVehicles(createRecord, getDate) {
  const odometerHistory = [
    { date: getDate(-36), km: 49_000 },
    { date: getDate(-6), km: 50_000 },
  ];
  const vehicle = createRecord({ name: 'Family car', odometerKm: 50_000, odometerHistory });
  const serviceItems = [
    {
      name: 'Engine oil',
      intervalKm: 10_000,
      intervalMonths: 12,
      lastDate: getDate(-130),
      lastKm: 45_000,
    },
    { name: 'Cabin filter', intervalMonths: 12, lastDate: getDate(-370), lastKm: 38_000 },
  ].map((fields) => createRecord({ ...fields, vehicleId: vehicle.id }));
  return { vehicles: [vehicle], serviceItems };
}

/** Returns an array of records per kind, dated relative to `today` (`YYYY-MM-DD`). */
export function buildSampleHousehold(today, createId) {
  const updatedAt = dayjs(today).toISOString();
  const createRecord = (fields) => ({ id: createId(), updatedAt, ...fields });
  const getDate = (dayOffset, yearsAgo = 0) =>
    dayjs(today).add(dayOffset, 'day').subtract(yearsAgo, 'year').format('YYYY-MM-DD');

  return {
    settings: [{ id: 'current', role: 'owner' }],
    ...buildTimetables(createRecord),
    ...buildVehicles(createRecord, getDate),
    countdowns: COUNTDOWN_ROWS.map(([title, category, dayOffset, age]) =>
      createRecord({ title, category, date: getDate(dayOffset, age), repeatYearly: Boolean(age) }),
    ),
    gifts: GIFT_ROWS.map(([direction, person, occasion, dayOffset, amount, description]) =>
      createRecord({
        direction,
        person,
        occasion,
        date: getDate(dayOffset),
        amount,
        currency: 'USD',
        description,
      }),
    ),
    reminders: [
      {
        title: 'Noah’s vitamin D',
        start: `${today}T18:00`,
        repeat: 'daily',
        category: 'medication',
      },
      {
        title: 'Water filter',
        start: `${getDate(9)}T09:00`,
        repeat: 'monthly',
        category: 'household',
      },
      { title: 'Dentist', start: `${getDate(16)}T14:30`, category: 'health' },
    ].map(createRecord),
    routines: [
      {
        name: 'Read together',
        weekdays: EVERY_DAY,
        checks: [-5, -3, -2, -1].map((dayOffset) => getDate(dayOffset)),
      },
      { name: 'Pack school bags', weekdays: SCHOOL_DAYS },
    ].map(createRecord),
    notes: [
      {
        text: 'Sign the museum trip form and put it in Mia’s bag.',
        reminderAt: `${getDate(1)}T19:00`,
      },
      {
        text: 'Swim bag',
        checklist: [{ text: 'Towel', done: true }, { text: 'Goggles' }, { text: 'Snack' }],
      },
      { text: 'Shoe sizes: Mia 32, Noah 27' },
    ].map(createRecord),
  };
}
