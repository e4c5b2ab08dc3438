import { closureKinds, dayOf, derivedId, endReasons, type Day } from '@dogear/domain';
import { stampOn, type SampleCall, type SampleRescue } from './calls.ts';
import { seededDice, type Dice } from './dice.ts';
import { samplePerson } from './people.ts';
import { sampleProfile } from './profiles.ts';
import { daysBefore, firstVisit, heartwormCourse, heartwormTest, monthlyDoses } from './records.ts';
import { Story } from './story.ts';

export interface SampleOptions {
  /** Ids come from the seed too, so each rescue on one server needs its own. */
  seed: number;
  dogs: number;
  /** A fifth of the dogs unless told. The rest are adopted, or their files are closed. */
  inCare?: number;
  recordsPerDog?: number;
  today?: Day;
}

const DOGS_IN_CARE_PER_FOSTER = 4;
const PERCENT_IN_TREATMENT = 12;

function courseUnderWay(dice: Dice, dogId: string, today: Day) {
  return heartwormCourse(dogId, {
    plan: dice.chance(70) ? 'threeInjections' : 'slowKill',
    stepsDone: dice.between(1, 3),
    nextDue: daysBefore(today, dice.between(-27, 4)),
  });
}

function stayInCare(dice: Dice, story: Story, fosterIds: string[]): Story {
  const listed = story.arrival.daysAgo - 5;
  if (dice.chance(15)) return story;
  if (dice.chance(70)) {
    story.fostered(listed, dice.pick(fosterIds));
    if (dice.chance(55)) return story;
  }
  story.becomes(listed, 'Available');
  return dice.chance(25) ? story.appliedFor(dice.between(0, 5), samplePerson(dice)) : story;
}

function leaveCare(dice: Dice, story: Story, left: number): Story {
  if (dice.chance(8)) return story.closed(left, dice.pick(closureKinds));
  if (dice.chance(20)) {
    story.appliedFor(left + 25, samplePerson(dice));
    if (dice.chance(50)) story.applicationEnded(left + 20, dice.pick(endReasons));
    else story.adopted(left + 20).returned(left + 10, 'Did not get on with the cat.');
  }
  return story.appliedFor(left + 5, samplePerson(dice)).adopted(left);
}

/** A believable rescue of any size. The same options give the same calls. */
export function sampleRescue({
  seed,
  dogs,
  inCare = Math.ceil(dogs / 5),
  recordsPerDog = 12,
  today = dayOf(new Date()),
}: SampleOptions): SampleRescue {
  const dice = seededDice(seed);
  const idsFor = (kind: string, length: number) =>
    Array.from({ length }, (_, position) => derivedId(`sample ${seed}`, `${kind} ${position}`));
  const fosterIds = idsFor('foster', Math.ceil(inCare / DOGS_IN_CARE_PER_FOSTER));

  function sampleDog(id: string, position: number) {
    const staying = position < inCare;
    const left = staying ? 0 : dice.between(1, 1_800);
    const daysAgo = left + dice.between(staying ? 10 : 30, 240);
    const arrived = daysBefore(today, daysAgo);
    const firstRecords = [
      ...(staying && dice.chance(PERCENT_IN_TREATMENT)
        ? courseUnderWay(dice, id, today)
        : [heartwormTest('negative', arrived)]),
      ...firstVisit(arrived, dice.digits(5)),
    ].slice(0, recordsPerDog);
    const doses = monthlyDoses(
      dice.pick(['Heartgard', 'Simparica Trio', 'Interceptor']),
      daysBefore(today, left + dice.between(0, 33)),
      recordsPerDog - firstRecords.length,
    );
    const records = [...firstRecords, ...doses];
    const story = new Story({ id, today, daysAgo, profile: sampleProfile(dice), records });
    return staying ? stayInCare(dice, story, fosterIds) : leaveCare(dice, story, left);
  }

  const addFoster = (id: string): SampleCall => ({
    name: 'createFoster',
    request: { body: { id, ...samplePerson(dice), ...stampOn(daysBefore(today, 365)) } },
  });
  return { fosters: fosterIds.map(addFoster), dogs: idsFor('dog', dogs).map(sampleDog) };
}
