/** Hermes has no Intl.PluralRules, and without it i18next writes "22th". */
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
