import { sourceTypes, traitAnswers, type SourceType } from '@dogear/domain';
import type { Profile } from './calls.ts';
import type { Dice } from './dice.ts';

const NAMES =
  `Ace Apollo Archie Bailey Bandit Banjo Bear Beau Bella Benny Birdie Biscuit Blue Bonnie
  Boone Bruno Buddy Cash Charlie Chloé Cleo Clover Coco Cooper Daisy Dexter Diesel Dixie Dolly Duke
  Ellie Finn Frankie Ginger Goose Gracie Gus Hank Harley Hazel Honey Ivy Jack Jasper Josie Juniper
  Koda Lady Leo Lola Louie Lucy Luna Mabel Maple Marley Max Millie Milo Mochi Moose Murphy Nala Olive
  Ollie Otis Peanut Pearl Penny Pepper Piper Poppy Ranger Remy Riley Rocky Rosie Roxy Ruby Rusty
  Sadie Scout Shadow Stella Sunny Tank Teddy Tucker Waffles Willow Winnie Ziggy Zoé`.split(/\s+/);

/** A breed, its grown weight in pounds, and its usual colors. */
const BREEDS: [string, number, string[]][] = [
  ['Labrador Retriever mix', 62, ['Black', 'Yellow', 'Chocolate']],
  ['Pit Bull Terrier mix', 54, ['Blue and white', 'Brindle', 'Tan and white']],
  ['German Shepherd mix', 66, ['Black and tan', 'Sable']],
  ['Chihuahua', 7, ['Fawn', 'Black and tan', 'Cream']],
  ['Beagle', 26, ['Tricolor', 'Tan and white']],
  ['Australian Cattle Dog', 41, ['Blue speckled', 'Red speckled']],
  ['Border Collie mix', 40, ['Black and white', 'Red and white']],
  ['Coonhound', 60, ['Black and tan', 'Red']],
  ['Boxer mix', 58, ['Fawn', 'Brindle']],
  ['Dachshund', 14, ['Red', 'Black and tan']],
  ['Siberian Husky', 48, ['Gray and white', 'Red and white']],
  ['Great Pyrenees mix', 92, ['White']],
  ['Terrier mix', 18, ['Wheaten', 'Gray', 'White and brown']],
  ['Poodle mix', 22, ['Apricot', 'Cream', 'Black']],
];

const SOURCE_NOTES: Record<SourceType, string[]> = {
  'owner surrender': ['Owner moved into assisted living.', 'New landlord does not allow dogs.'],
  stray: ['Found near the feed store with no collar.', 'Stray hold ended with no owner found.'],
  'shelter pull': ['Pulled from the county shelter, which was full.', 'On the urgent list.'],
  transfer: ['Came from a rescue on the coast after the storm.', 'Arrived with vet records.'],
};

const BEHAVIOR_NOTES = [
  'Shy for the first day, then follows you from room to room.',
  'Knows sit and down. Pulls on the leash when there are squirrels.',
  'Sleeps through the night in a crate. Will do anything for cheese.',
  'Loves car rides and tennis balls. Nervous in thunderstorms.',
  'Gentle and quiet. Takes treats softly and likes being brushed.',
];

/** All of a profile but who the dog is: its chip, source and behavior. */
export function sampleBackground(dice: Dice): Omit<Profile, 'name'> {
  const sourceType = dice.pick(sourceTypes);
  const mostlyYes = () => (dice.chance(60) ? 'yes' : dice.pick(traitAnswers));
  return {
    microchip: dice.chance(85) ? `98511${dice.digits(10)}` : null,
    sourceType,
    shelterId: sourceType === 'shelter pull' ? `A${dice.digits(6)}` : '',
    sourceNotes: dice.pick(SOURCE_NOTES[sourceType]),
    goodWithDogs: mostlyYes(),
    goodWithCats: dice.pick(traitAnswers),
    goodWithChildren: mostlyYes(),
    houseTrained: mostlyYes(),
    biteHistory: dice.chance(80) ? 'no' : 'unknown',
    behaviorNotes: dice.pick(BEHAVIOR_NOTES),
  };
}

export function sampleProfile(dice: Dice): Profile {
  const [breed, weightLb, colors] = dice.pick(BREEDS);
  return {
    name: dice.pick(NAMES),
    breed,
    sex: dice.pick(['M', 'F'] as const),
    ageText: dice.chance(30) ? `${dice.between(7, 20)} months` : `${dice.between(2, 11)} years`,
    weightLb: Math.round((weightLb * dice.between(80, 120)) / 100),
    color: dice.pick(colors),
    sharedToNetwork: dice.chance(40),
    ...sampleBackground(dice),
  };
}
