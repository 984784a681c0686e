import { getCalendars, getLocales } from 'expo-localization';

/** How the device writes dates, times and money. */
export function readLocale() {
  const [{ languageTag, currencyCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return { tag: languageTag, uses24HourClock: uses24hourClock, currency: currencyCode ?? 'USD' };
}
