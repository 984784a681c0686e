import * as fc from 'fast-check';
import { formatNumber, setFormatLocale } from '../../../src/i18n/format';
import { readNumber } from '../../../src/i18n/readNumber';

test.each([
  ['de-DE', '572,69', 572.69],
  ['de-DE', '50.000', 50_000],
  ['de-DE', '1.234,5', 1234.5],
  ['en-US', '50,000', 50_000],
  ['en-US', ' 50 000 ', 50_000],
  ['en-US', '.5', 0.5],
  ['en-US', '-3', -3],
  ['en-US', '  ', null],
  ['en-IN', '1,00,000', 100_000],
  ['fr-FR', '1 234,50', 1234.5],
  ['de-CH', "1'234.50", 1234.5],
  ['ja-JP', '５０，０００', 50_000],
])('in %s, "%s" is %s', (tag, text, number) => {
  setFormatLocale({ tag });
  expect(readNumber(text)).toBe(number);
});

test.each([
  ['en-US', '572,69'],
  ['en-US', '0,500'],
  ['en-US', '1.234,5'],
  ['de-DE', '572.69'],
  ['fr-FR', '1.234'],
  ...['1e3', '0x10', '12 km', '1.2.3', '.', '-', 'Infinity'].map((text) => ['en-US', text]),
])('in %s, "%s" is not guessed at', (tag, text) => {
  setFormatLocale({ tag });
  expect(readNumber(text)).toBeNaN();
});

const TAGS =
  'en-US en-IN de-DE de-AT de-CH fr-FR es-ES pt-BR sv-SE ko-KR ar-EG fa-IR bn-BD mr-IN'.split(' ');

test.each(TAGS)('a number that %s writes reads back the same', (tag) => {
  setFormatLocale({ tag });
  fc.assert(
    fc.property(fc.nat(), (cents) => {
      expect(readNumber(formatNumber(cents / 100))).toBe(cents / 100);
    }),
    { seed: 5, numRuns: 50 },
  );
});
