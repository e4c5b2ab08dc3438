import type { Span } from '../common/day.ts';
import { foldText } from '../common/text.ts';

export const coreVaccines = ['DA2PPv', 'DHPP', 'Bordetella', 'Rabies'] as const;

/** A product's name as it is compared, however it was spaced or capitalised. */
export const productKey = (name: string | null) => foldText(name ?? '').replace(/[\s.®™-]/g, '');

export type VaccineFamily = 'distemper' | 'bordetella' | 'rabies';

/** DA2PPv and DHPP, and the other spellings on vets' labels, are one series. */
export function vaccineFamily(name: string | null): VaccineFamily | null {
  const key = productKey(name);
  if (/da2?l?pp|dhl?pp|distemper/.test(key)) return 'distemper';
  if (/bord[ae]tell?a|kennelcough/.test(key)) return 'bordetella';
  return key.includes('rabies') ? 'rabies' : null;
}

export interface Preventative {
  covers: ('heartworm' | 'fleas')[];
  lasts: Span;
}

const MONTH = { months: 1 };

// The first match wins, so a longer name stands above the name that it starts with.
const PREVENTATIVES: [RegExp, Preventative][] = [
  [/^proheart12/, { covers: ['heartworm'], lasts: { months: 12 } }],
  [/^proheart/, { covers: ['heartworm'], lasts: { months: 6 } }],
  [/^bravecto1month/, { covers: ['fleas'], lasts: MONTH }],
  [/^bravecto/, { covers: ['fleas'], lasts: { weeks: 12 } }],
  [
    /^(simparicatrio|nexgardplus|credelioquattro|advantagemulti|revolution|trifexis)/,
    { covers: ['heartworm', 'fleas'], lasts: MONTH },
  ],
  [
    /^(heartgu?ard|interceptor|sentinel|triheart|iverhart|$)/,
    { covers: ['heartworm'], lasts: MONTH },
  ],
  [/^(nexgard|simparica|credelio|frontline|k9advantix)/, { covers: ['fleas'], lasts: MONTH }],
];

/** What a preventative guards against and for how long. One with no name counts as heartworm's. */
export function preventativeNamed(name: string | null): Preventative {
  const key = productKey(name);
  return PREVENTATIVES.find(([pattern]) => pattern.test(key))?.[1] ?? { covers: [], lasts: MONTH };
}

/** Such a test finds larvae only, so a negative one says nothing of adult worms. */
export const isMicrofilariaTest = (name: string | null) => {
  const key = productKey(name);
  return /microfil|knott/.test(key) && !key.includes('antigen');
};
