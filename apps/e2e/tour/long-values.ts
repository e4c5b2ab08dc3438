import { isRunOver, limits } from '@dogear/domain';
import { demoPerson } from './demo-test.ts';

const unbroken = (start: string) => start.replaceAll(' ', '').padEnd(limits.dogName, 'W');
const NOTE = `${unbroken('Note')} `.padEnd(2_000, 'She is gentle with everyone. ');

/** Gives everything in the demo a 60-character name with no spaces and a 2,000-character note. */
export async function stretchEverything(serverUrl: string) {
  for (const role of ['admin', 'partner'] as const) {
    const { api, write } = await demoPerson(serverUrl, role);
    const { files, fosters, runs, team } = await api.call('sync', {});
    const contact = ({ name }) => ({
      name: unbroken(name),
      email: `${unbroken('a')}@example.org`,
      address: unbroken('Road'),
      notes: NOTE,
    });

    await api.call('updateRescue', { body: { name: unbroken(team.rescue.name) } });
    for (const foster of fosters)
      await write('updateFoster', { fosterId: foster.id }, contact(foster));
    for (const run of runs.filter(
      (run) => run.ownerRescueId === team.rescue.id && !isRunOver(run),
    )) {
      await write(
        'updateRun',
        { runId: run.id },
        {
          partnerName: unbroken(run.partnerName),
          pickup: unbroken(run.pickup),
          destination: unbroken(run.destination),
        },
      );
    }
    for (const { dog, records, adopters } of files) {
      await write(
        'updateDog',
        { dogId: dog.id },
        {
          name: unbroken(dog.name),
          breed: unbroken(dog.breed),
          color: unbroken(dog.color),
          behaviorNotes: NOTE,
          sourceNotes: NOTE,
        },
      );
      for (const { id } of records.slice(-2))
        await write('updateRecord', { recordId: id }, { clinic: unbroken('Clinic'), notes: NOTE });
      for (const adopter of adopters)
        await write('updateAdopter', { adopterId: adopter.id }, contact(adopter));
    }
  }
}
