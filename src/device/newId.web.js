const randomOf = (digits) => digits[crypto.getRandomValues(new Uint8Array(1))[0] % digits.length];

/** A random UUID. Browsers withhold their own from plain HTTP, as on a home network. */
export const newId = () =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'
    .replaceAll('x', () => randomOf('0123456789abcdef'))
    .replace('y', randomOf('89ab'));
