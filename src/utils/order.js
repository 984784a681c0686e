/** Compares what sorts as plain text: days, times, stamps and ids. */
export const ascending = (a, b) => Number(a > b) - Number(a < b);

/** The earliest of those days or datetimes that aren't null, or null. */
export const earliest = (...moments) => moments.filter(Boolean).sort()[0] ?? null;
