const GAP = '[\\s().‐-―/-]*';
const NORTH_AMERICAN = `(?:\\+?1${GAP})?\\d{3}${GAP}\\d{3}${GAP}\\d{4}(?!\\d)`;
const ANY_OTHER = `\\+?\\d(?:${GAP}\\d){6,14}`;
const EXTENSION = '[\\s,;(-]*(?:x|ext|extension|#)[\\s.:=#]*(\\d+)';
// A North American number has a known length, so a second one may follow it with no word between.
const PHONE_NUMBER = new RegExp(`(${NORTH_AMERICAN}|${ANY_OTHER})(?:${EXTENSION})?`, 'gi');

/** The numbers in a phone field, which is kept as typed and may hold words and several of them. */
export const phoneNumbersIn = (typed: string) =>
  [...typed.matchAll(PHONE_NUMBER)].map(([, number = '', extension]) => ({
    // The `(0)` of `+44 (0)20…` is dialed only from inside that country.
    dialable: number.replace(/\(0\)|[^+\d]/g, ''),
    extension,
  }));

/** What two spellings of one number have in common: its digits, less the US country code. */
export const phoneDigits = (number: string) =>
  number.replace(/\D/g, '').replace(/^1(?=\d{10}$)/, '');
