/** The clock's instant as records hold it. */
export const stampOf = (clock) => new Date(clock.now()).toISOString();
