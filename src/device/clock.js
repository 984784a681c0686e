export const clock = {
  now: () => Date.now(),

  // From Intl, because on Hermes `Date` can keep the old zone after travel.
  zone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,

  after(delay, run) {
    const timer = setTimeout(run, delay);
    return () => clearTimeout(timer);
  },
};
