export type AmountReading = { amount: number; unit: string } | { ambiguous: string } | null;

const AMOUNT = /^(?:~|about|approx\.?)?\s*(-?(?:\d+(?:[.,]\d*)?|[.,]\d+))\s*([a-z#]*)\.?$/;

/** Rewrites `1 1/2` and `1½` as `1.5`. */
export const withDecimalHalf = (typed: string) => typed.replace(/ ?(½|\b1\/2\b)/, '.5');

/** Splits `42,5 lbs` into its number and its unit. */
export function readAmount(typed: string): AmountReading {
  const [, digits, unit = ''] = AMOUNT.exec(withDecimalHalf(typed).trim().toLowerCase()) ?? [];
  if (!digits) return null;
  const decimal = digits.replace(',', '.');
  if (/^[1-9]\d{0,2},\d{3}$/.test(digits)) {
    const whole = digits.replace(',', '');
    return {
      ambiguous: `${digits} could mean ${whole} or ${Number(decimal)}. Write one of those.`,
    };
  }
  return { amount: Number(decimal), unit };
}
