import { beforeEach, describe, expect, it } from 'vitest';
import { onEachBackend } from './support/backends.ts';
import { expectRefusal, newPartner, newRescue, type User } from './support/users.ts';

onEachBackend((backend) => {
  let ana: User, ace: { dogId: string }, run: { runId: string };
  const riders = async () => (await ana.read('getRun', run)).dogRefs.map(({ dogName }) => dogName);

  beforeEach(async () => {
    ana = await newRescue(backend);
    ace = await ana.addDog({ name: 'Ace' });
    const body = { pickup: 'Austin', date: '2099-01-01', dogIds: [ace.dogId] };
    run = { runId: (await ana.write('createRun', {}, body)).id };
  });

  it('plans a run for a day to come, and only moves it forward', async () => {
    expect(await ana.read('listRuns')).toMatchObject([{ status: 'planned', date: '2099-01-01' }]);
    await ana.write('updateRun', run, { status: 'inTransit', destination: 'Duluth' });
    await expectRefusal(ana.write('updateRun', run, { status: 'planned' }), 'runBackwards');
    const done = await ana.write('updateRun', run, { status: 'completed' });
    expect(done).toMatchObject({ status: 'completed', pickup: 'Austin', destination: 'Duluth' });
    await expectRefusal(ana.write('addRunDog', run, await ana.addDog()), 'runFinished');
  });

  it("refuses no dog, a stranger's dog, and a stranger as partner or reader", async () => {
    const stranger = await newRescue(backend);
    await expectRefusal(ana.write('createRun', {}, { dogIds: [] }), 'invalid', 'dogIds');
    await expectRefusal(stranger.write('createRun', {}, { dogIds: [ace.dogId] }), 'forbidden');
    const invitedRescueIds = [await stranger.rescueId()];
    await expectRefusal(ana.write('updateRun', run, { invitedRescueIds }), 'forbidden');
    await expectRefusal(stranger.read('getRun', run), 'forbidden');
    await expectRefusal(stranger.write('joinRun', run), 'forbidden');
  });

  it('takes a deleted dog off a run, and deletes the run with its last dog', async () => {
    const bo = await ana.addDog({ name: 'Bo' });
    await ana.write('addRunDog', run, bo);
    await ana.write('deleteDog', ace);
    expect(await riders()).toEqual(['Bo']);
    await ana.write('deleteDog', bo);
    expect(await ana.read('listRuns')).toEqual([]);
    await expectRefusal(ana.read('getRun', run), 'deleted');
  });

  describe('with a partner', () => {
    let partner: User, connectionId: string, cy: { dogId: string };

    beforeEach(async () => {
      ({ partner, connectionId } = await newPartner(backend, ana));
      cy = await partner.addDog({ name: 'Cy' });
      await ana.write('updateRun', run, { invitedRescueIds: [await partner.rescueId()] });
      await expectRefusal(partner.write('addRunDog', run, cy), 'forbidden');
      await partner.write('joinRun', run);
      await partner.write('addRunDog', run, cy);
    });

    it('lets it add and remove its own dogs, and nothing more', async () => {
      expect(await riders()).toEqual(['Ace', 'Cy']);
      await expectRefusal(partner.write('removeRunDog', { ...run, ...ace }), 'forbidden');
      await expectRefusal(partner.write('updateRun', run, { status: 'cancelled' }), 'forbidden');
      await expectRefusal(partner.read('getDog', ace), 'forbidden');
      await partner.write('removeRunDog', { ...run, ...cy });
      expect(await riders()).toEqual(['Ace']);
    });

    it("brings a dog's new name to the other's phones", async () => {
      const { cursor } = await partner.pull();
      await ana.write('updateDog', ace, { name: 'Acer' });
      expect(await partner.pull(cursor)).toMatchObject({
        files: [],
        runs: [{ dogRefs: [{ dogName: 'Acer' }, { dogName: 'Cy' }] }],
      });
    });

    it('keeps the run when the last dog is deleted by the partner', async () => {
      await ana.write('deleteDog', ace);
      expect(await riders()).toEqual(['Cy']);
      await partner.write('deleteDog', cy);
      expect(await riders()).toEqual([]);
    });

    it.each(['invitation', 'connection', 'acceptance'])(
      'takes it off the run when the %s ends',
      async (what) => {
        const { cursor } = await partner.pull();
        if (what === 'invitation') await ana.write('updateRun', run, { invitedRescueIds: [] });
        else if (what === 'connection') await partner.write('endConnection', { connectionId });
        else await ana.write('answerConnection', { connectionId }, { status: 'declined' });
        expect(await riders()).toEqual(['Ace']);
        expect(await partner.read('listRuns')).toEqual([]);
        expect((await partner.pull(cursor)).gone).toEqual([{ kind: 'run', id: run.runId }]);
      },
    );

    it("takes its dogs off when the partner's rescue ends", async () => {
      await partner.write('leaveRescue', {}, { rescueName: 'Partner Pups' });
      expect(await riders()).toEqual(['Ace']);
      expect(await ana.read('listConnections')).toEqual([]);
    });

    it("drops the run when its owner's rescue ends", async () => {
      const { cursor } = await partner.pull();
      await ana.write('leaveRescue', {}, { rescueName: 'Happy Tails' });
      expect((await partner.pull(cursor)).gone).toEqual([{ kind: 'run', id: run.runId }]);
    });
  });
});
