/** Reads numbers as the device's locale writes them. */
import { formatNumber } from './format';

// Where each script's digits start: Arabic-Indic, Persian, Devanagari and Bengali.
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯]/g;
const ZEROS = [0x9e6, 0x966, 0x6f0, 0x660];

function latinDigit(digit) {
  const code = digit.charCodeAt(0);
  return code - ZEROS.find((zero) => zero <= code);
}

const plain = (text) => text.normalize('NFKC').replace(OTHER_DIGITS, latinDigit).trim();

// Threes, or India's twos before a last three.
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}( \d{3})+|[1-9]\d?( \d\d)+ \d{3})$/;

/** The number, null for blank text, or NaN for text that doesn't fit the locale. */
export function readNumber(text) {
  const typed = plain(text);
  if (typed === '') return null;

  const [group, decimal] = plain(formatNumber(11111.1)).match(/\D/g);
  const [whole, fraction = '', ...extra] = typed.replace(/^-/, '').split(decimal);
  const grouped = whole.replaceAll(group, ' ').replace(/['’]/g, ' ');
  if (extra.length > 0 || !WHOLE_PART.test(grouped) || !/^\d*$/.test(fraction)) return NaN;

  const sign = typed.startsWith('-') ? '-' : '';
  return Number(`${sign}${grouped.replaceAll(' ', '')}.${fraction}`);
}
