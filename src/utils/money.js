/** Amounts of money, added without the errors of binary fractions. */

// No currency in use has more decimals, and at this scale the largest amount is a safe integer.
const DECIMALS = 3;

export const MAX_AMOUNT = 999_999_999_999;

const scaled = (amount) => BigInt(Math.round(amount * 10 ** DECIMALS));

/** 0.1 and 0.2 make 0.3. */
export function exactSum(amounts) {
  const total = amounts.reduce((sum, amount) => sum + scaled(amount), 0n);
  return Number(`${total}e-${DECIMALS}`);
}

/** Whether `amount` has no more decimals than `currency`: two for euros, none for yen. */
export function fitsCurrency(amount, currency) {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return Number(amount.toFixed(format.resolvedOptions().maximumFractionDigits)) === amount;
}
