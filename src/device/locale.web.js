/** A browser tells only its language, so the clock and the currency follow from that. */
const EURO_REGIONS =
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK'.split(' ');

// Each begins with the code of its region.
const NATIONAL_CURRENCIES = `
  AED ALL AMD ARS AUD AZN BAM BDT BHD BOB BRL BYN CAD CHF CLP CNY COP CRC CZK DKK DOP DZD EGP ETB
  GBP GEL GHS GTQ HKD HNL HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KHR KRW KWD KZT LBP LKR MAD
  MDL MKD MNT MXN MYR NGN NOK NPR NZD OMR PEN PHP PKR PLN PYG QAR RON RSD RUB SAR SEK SGD THB TND
  TRY TWD TZS UAH UGX UYU UZS VND ZAR
`.split(/\s+/);

function currencyOf(region) {
  if (EURO_REGIONS.includes(region)) return 'EUR';
  return NATIONAL_CURRENCIES.find((code) => code.startsWith(region)) ?? 'USD';
}

export function readLocale() {
  // Chromium on Linux can say "en-US@posix", which Intl refuses.
  const [tag] = navigator.language.split('@');
  const { region } = new Intl.Locale(tag).maximize();
  return { tag, uses24HourClock: null, currency: currencyOf(region) };
}
