import { expect, test } from 'vitest';
import { deskWithRecords } from '../../test/desk.ts';
import { adoptionCautions } from './adoption-cautions.ts';

const altered = { type: 'spayNeuter', date: '2026-01-10' };
const positive = { type: 'hwTest', result: 'positive', date: '2026-02-01' };
const injection = { type: 'hwTreatment', date: '2026-03-01' };
const doxy = { type: 'doxy', date: '2026-06-01', nextDue: '2026-06-29' };

test.each([
  ['an altered dog with nothing open', { altered }, []],
  ['no records', {}, [{ kind: 'notAltered' }]],
  [
    'an untreated positive, not altered',
    { positive },
    [{ kind: 'untreated', due: { dueDate: '2026-02-01' } }, { kind: 'notAltered' }],
  ],
  [
    'open steps, however far off: the nearest',
    { altered, positive, injection: { ...injection, nextDue: '2026-12-01' }, doxy },
    [{ kind: 'openStep', due: { task: 'doxy', dueDate: '2026-06-29' } }],
  ],
  ['a treatment that stopped', { altered, positive, injection }, [{ kind: 'nothingScheduled' }]],
  [
    'a positive that a later negative cleared',
    { altered, positive, negative: { ...positive, result: 'negative', date: '2026-06-01' } },
    [],
  ],
])('before an adoption, %s', (_, records, cautions) =>
  expect(adoptionCautions(deskWithRecords(records).file.records)).toMatchObject(cautions),
);
