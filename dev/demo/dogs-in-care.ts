import { stampOn, type Profile, type SampleDog } from '../sample/calls.ts';
import { CLINIC, withDue } from '../sample/records.ts';
import { demoId, type Cast, type Identity } from './cast.ts';
import { fosterId } from './fosters.ts';

const PUPPIES: Identity[] = [
  ['Basil', 'M', 'Lab mix', 'black', '7 weeks', 9],
  ['Clove', 'F', 'Lab mix', 'chocolate', '7 weeks', 8.5],
  ['Nutmeg', 'F', 'Lab mix', 'tan', '7 weeks', 8],
  ['Saffron', 'F', 'Lab mix', 'yellow', '7 weeks', 7.5],
  ['Sage', 'M', 'Lab mix', 'tuxedo', '7 weeks', 9.5],
];

export const litter = ({ arrives, ago }: Cast) =>
  PUPPIES.map((puppy) =>
    arrives(20, puppy, {
      profile: {
        microchip: null,
        sourceType: 'stray',
        shelterId: '',
        sourceNotes: 'One of five puppies found under a porch.',
        houseTrained: 'no',
        behaviorNotes: 'Playful and eating well. Learning to use puppy pads.',
      },
      tests: [],
      care: [
        withDue({ type: 'vaccine', name: 'DA2PPv', date: ago(5), clinic: CLINIC }),
        ...[19, 5].map((days) =>
          withDue({ type: 'wormer', name: 'Pyrantel', date: ago(days) }, ago(69)),
        ),
      ],
    }).fostered(19, fosterId('okafor')),
  );

export const waitingDogs = ({ arrives, someone, ago }: Cast) => [
  arrives(140, ['Biscuit', 'M', 'Labrador Retriever', 'yellow', '2 years', 61])
    .fostered(135, fosterId('reyes'))
    .becomes(120, 'Available')
    .appliedFor(110, someone())
    .applicationEnded(104, 'withdrew', 'Their landlord said no.')
    .appliedFor(90, someone())
    .adopted(83)
    .returned(31, 'Moving overseas for work.')
    .fostered(30, fosterId('reyes'))
    .appliedFor(2, { ...someone(), notes: 'Works from home. Home visit booked.' }),
  arrives(48, ['Zoé', 'F', 'Poodle mix', 'apricot', '5 years', 19])
    .fostered(45, fosterId('tran'))
    .becomes(30, 'Available')
    .appliedFor(4, someone()),
  arrives(37, ['Moose', 'M', 'Lab mix', 'chocolate', '3 years', 78])
    .becomes(25, 'Available')
    .appliedFor(6, someone()),
  arrives(75, ['Koda', 'M', 'Siberian Husky', 'husky', '2 years', 51], {
    lastPreventativeDaysAgo: 34,
  })
    .fostered(70, fosterId('reyes'))
    .becomes(55, 'Available')
    .appliedFor(28, someone())
    .applicationEnded(22, 'declined', 'No fence, and he is an escape artist.'),
  arrives(41, ['Archie', 'M', 'Terrier mix', 'wheaten', '18 months', 17], {
    lastPreventativeDaysAgo: 26,
  }).becomes(27, 'Available'),
  arrives(52, ['Peanut', 'F', 'Chihuahua', 'fawn', '8 years', 6.5], {
    moreRecords: [
      {
        type: 'surgery',
        name: 'Dental',
        date: ago(33),
        clinic: CLINIC,
        notes: 'Four teeth out. Soft food for ten days.',
      },
    ],
  })
    .fostered(50, fosterId('tran'))
    .becomes(18, 'Available'),
  arrives(33, ['Scout', 'F', 'Border Collie', 'tuxedo', '14 months', 36], {
    moreRecords: [withDue({ type: 'healthCert', date: ago(2), clinic: CLINIC })],
  }).becomes(19, 'Available'),
  arrives(58, ['Frankie', 'M', 'Dachshund', 'blackAndTan', '7 years', 15]).becomes(44, 'Available'),
  arrives(112, ['Roxy', 'F', 'Pit Bull mix', 'brindle', '4 years', 49]).becomes(98, 'Available'),
  arrives(26, ['Waffles', 'M', 'Corgi mix', 'tan', '3 years', 29]).becomes(12, 'Available'),
  arrives(1, ['Birdie', 'F', 'Rat Terrier', 'patched', '10 months', 13], { tests: [], care: [] }),
];

export function drafts({ ago }: Cast): SampleDog[] {
  function draft(daysAgo: number, step: number, profile: Profile): SampleDog {
    const id = demoId(profile.name);
    const body = {
      id,
      ...profile,
      draft: true,
      intake: { step, answers: {} },
      ...stampOn(ago(daysAgo)),
    };
    return { id, name: profile.name, calls: [{ name: 'createDog', request: { body } }] };
  }
  return [
    draft(0, 3, {
      name: 'Goose',
      breed: 'Shepherd mix',
      sex: 'M',
      ageText: '2 years',
      weightLb: 55,
      sourceType: 'shelter pull',
    }),
    draft(1, 2, { name: 'Mabel', breed: 'Basset Hound', sex: 'F', color: 'Tricolor' }),
  ];
}
