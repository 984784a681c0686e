export const routines = {
  dayOutOfReach: 'Only the last seven days can be changed.',
};
