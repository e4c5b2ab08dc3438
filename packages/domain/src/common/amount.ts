export type AmountReading = { amount: number; unit: string } | { ambiguous: string } | null;

const AMOUNT = /^(?:~|about|approx\.?)?\s*(-?(?:\d+(?:[.,]\d*)?|[.,]\d+))\s*([a-z#]*)\.?$/;

/** Splits `42,5 lbs` into its number and its unit. */
export function readAmount(typed: string): AmountReading {
  const [, digits, unit = ''] = AMOUNT.exec(typed.trim().toLowerCase()) ?? [];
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
