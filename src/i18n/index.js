/** The app's strings. Everything is rendered as text, so nothing needs HTML escaping. */
import { createInstance } from 'i18next';
import * as en from './locales/en';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT('en');
