import type { Cast, Identity } from './cast.ts';
import { fosterId } from './fosters.ts';

const ADOPTIONS: [daysAgo: number, Identity][] = [
  [5, ['Luna', 'F', 'Lab mix', 'black', '1 year', 48]],
  [16, ['Teddy', 'M', 'Poodle mix', 'chocolate', '4 years', 24]],
  [38, ['Penny', 'F', 'Dachshund', 'red', '6 years', 12]],
  [61, ['Cooper', 'M', 'Beagle', 'tan', '2 years', 28]],
  [97, ['Ginger', 'F', 'Cattle Dog', 'redSpeckled', '3 years', 39]],
  [150, ['Murphy', 'M', 'Terrier mix', 'gray', '9 years', 21]],
];

export const pastDogs = ({ arrives, someone }: Cast) => [
  ...ADOPTIONS.map(([left, identity]) =>
    arrives(left + 42, identity, { lastPreventativeDaysAgo: left + 10 })
      .fostered(left + 39, fosterId('okafor'))
      .becomes(left + 25, 'Available')
      .appliedFor(left + 8, someone())
      .adopted(left),
  ),
  arrives(45, ['Bandit', 'M', 'Border Collie', 'tricolor', '5 years', 44], {
    tests: [],
    care: [],
  }).closed(43, 'returnedToOwner', 'His chip led to a family two towns over.'),
  arrives(90, ['Stella', 'F', 'Pit Bull mix', 'tan', '2 years', 47], {
    lastPreventativeDaysAgo: 28,
  })
    .becomes(76, 'Available')
    .closed(23, 'transferred', 'Went north with a volunteer driver.'),
  arrives(260, ['Duke', 'M', 'German Shepherd', 'grizzled', '13 years', 69], {
    lastPreventativeDaysAgo: 130,
  })
    .fostered(258, fosterId('whitaker'))
    .closed(120, 'died', 'Peacefully, at his foster home.'),
];
