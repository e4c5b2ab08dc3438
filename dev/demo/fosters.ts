import { stampOn, type SampleCall } from '../sample/calls.ts';
import { demoId, type Cast } from './cast.ts';

const families = {
  okafor: ['The Okafor family', 'Fenced yard, two school-age children. Happy to take litters.'],
  lindqvist: ['Marta Lindqvist', 'Retired vet tech with a quiet house. Best for heartworm rest.'],
  reyes: ['Luis and Carmen Reyes', 'Runners, so high-energy dogs do well here. No cats.'],
  tran: ['Kevin Tran', 'Second-floor apartment, dogs under 30 lb only. Has a cat.'],
  whitaker: ['June Whitaker', 'Five acres and a barn. Large dogs welcome. Prefers texts.'],
  patel: ['Anika Patel', 'Home visit done. Ready for a first foster dog.'],
} as const;

export const fosterId = (family: keyof typeof families) => demoId(`foster ${family}`);

export const demoFosters = ({ someone, ago }: Cast) =>
  Object.entries(families).map(([family, [name, notes]]): SampleCall => {
    const contact = { ...someone(), name, notes, email: `${family}@example.org` };
    const body = { id: demoId(`foster ${family}`), ...contact, ...stampOn(ago(400)) };
    return { name: 'createFoster', request: { body } };
  });
