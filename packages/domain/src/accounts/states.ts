import { z } from 'zod';
import { foldText } from '../common/text.ts';

// prettier-ignore
export const stateNames: Record<string, string> = {
  AL: 'Alabama', AK: 'Alaska', AS: 'American Samoa', AZ: 'Arizona', AR: 'Arkansas',
  CA: 'California', CO: 'Colorado', CT: 'Connecticut', DE: 'Delaware', DC: 'District of Columbia',
  FL: 'Florida', GA: 'Georgia', GU: 'Guam', HI: 'Hawaii', ID: 'Idaho', IL: 'Illinois',
  IN: 'Indiana', IA: 'Iowa', KS: 'Kansas', KY: 'Kentucky', LA: 'Louisiana', ME: 'Maine',
  MD: 'Maryland', MA: 'Massachusetts', MI: 'Michigan', MN: 'Minnesota', MS: 'Mississippi',
  MO: 'Missouri', MT: 'Montana', NE: 'Nebraska', NV: 'Nevada', NH: 'New Hampshire',
  NJ: 'New Jersey', NM: 'New Mexico', NY: 'New York', NC: 'North Carolina', ND: 'North Dakota',
  MP: 'Northern Mariana Islands', OH: 'Ohio', OK: 'Oklahoma', OR: 'Oregon', PA: 'Pennsylvania',
  PR: 'Puerto Rico', RI: 'Rhode Island', SC: 'South Carolina', SD: 'South Dakota',
  TN: 'Tennessee', TX: 'Texas', UT: 'Utah', VT: 'Vermont', VI: 'Virgin Islands', VA: 'Virginia',
  WA: 'Washington', WV: 'West Virginia', WI: 'Wisconsin', WY: 'Wyoming',
};

const NOT_A_STATE = 'Enter a US state by its name or its two letters, such as TX.';

const lettersOf = (name: string) => foldText(name).replace(/[ .,']/g, '');

/** Reads `TX`, `tx`, `Texas` and `N.Y.` as the two capital letters. */
export const stateSchema = z.string({ error: NOT_A_STATE }).transform((typed, context) => {
  const wanted = lettersOf(typed).replace('washingtondc', 'dc');
  const state = Object.entries(stateNames).find((spellings) =>
    spellings.some((spelling) => lettersOf(spelling) === wanted),
  );
  if (!state) context.addIssue(NOT_A_STATE);
  return state?.[0] ?? z.NEVER;
});
