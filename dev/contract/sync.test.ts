import { isInCare } from '@dogear/domain';
import { beforeEach, expect, it } from 'vitest';
import { playRescue, sampleRescue } from '../sample/index.ts';
import { onEachBackend } from './support/backends.ts';
import { newCoordinator, newPartner, newRescue, type User } from './support/users.ts';

onEachBackend((backend) => {
  let ana: User;
  beforeEach(async () => void (ana = await newRescue(backend)));

  it('brings everything once, then nothing, then only what changed or went', async () => {
    const [edited, deleted] = [await ana.addDog(), await ana.addDog(), await ana.addDog()];
    const draft = await ana.addDog({ draft: true });
    const { id: fosterId } = await ana.write('createFoster', {}, { name: 'The Lees' });
    const full = await ana.pull();
    expect([full.files.length, full.fosters.length]).toEqual([4, 1]);

    const quiet = await ana.pull(full.cursor);
    expect(quiet.pages).toMatchObject([
      { reset: false, files: [], fosters: [], runs: [], gone: [] },
    ]);
    expect(quiet.team).toBeUndefined();

    await ana.write('addRecord', edited, { type: 'note' });
    await ana.write('deleteDog', deleted);
    await ana.write('discardDraft', draft);
    await ana.write('deleteFoster', { fosterId });
    const { files, gone } = await ana.pull(quiet.cursor);
    expect(files).toEqual([await ana.read('getFile', edited)]);
    expect(new Set(gone)).toEqual(
      new Set([
        { kind: 'dog', id: deleted.dogId },
        { kind: 'dog', id: draft.dogId },
        { kind: 'foster', id: fosterId },
      ]),
    );
  });

  it("brings the team again when a member joins or a partner's profile changes", async () => {
    const { partner } = await newPartner(backend, ana);
    const { cursor } = await ana.pull();
    await newCoordinator(backend, ana);
    const joined = await ana.pull(cursor);
    expect(joined.team?.members).toHaveLength(2);
    await partner.write('updateRescue', {}, { name: 'Renamed' });
    const { team } = await ana.pull(joined.cursor);
    expect(team?.connections).toMatchObject([{ rescue: { name: 'Renamed' } }]);
  });

  it('starts a full pull from a cursor that it does not know', async () => {
    await ana.addDog();
    expect((await ana.pull('from elsewhere')).pages[0]).toMatchObject({ reset: true, files: [{}] });
  });

  it('pages a large rescue, dogs in care first, and misses no edit made meanwhile', async () => {
    await playRescue(ana.api, sampleRescue({ seed: 1, dogs: 320, inCare: 20, recordsPerDog: 1 }));
    const first = await ana.read('sync');
    expect(first).toMatchObject({ reset: true, more: true, team: { members: [{}] } });
    expect(first.fosters).toHaveLength(5);
    expect(first.files.filter(({ dog }) => isInCare(dog))).toHaveLength(20);

    const dogId = first.files[0]!.dog.id;
    await ana.write('updateDog', { dogId }, { color: 'Changed' });
    const rest = await ana.pull(first.cursor);
    expect(rest.pages.map(({ reset }) => reset)).not.toContain(true);
    const { files: since } = await ana.pull(rest.cursor);
    const copy = new Map([...first.files, ...rest.files, ...since].map(({ dog }) => [dog.id, dog]));
    expect([copy.size, copy.get(dogId)?.color]).toEqual([320, 'Changed']);
  });
});
