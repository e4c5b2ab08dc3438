import { beforeEach, expect, it } from 'vitest';
import { onEachBackend } from './support/backends.ts';
import {
  expectRefusal,
  newAccount,
  newCoordinator,
  newRescue,
  type User,
} from './support/users.ts';

onEachBackend((backend) => {
  let ana: User, ben: User;
  const uidOf = async (user: User) => ({ uid: (await user.read('me')).uid });
  const roles = async (user: User) =>
    (await user.read('listMembers'))
      .map(({ displayName, role }) => `${displayName} ${role}`)
      .sort();

  beforeEach(async () => {
    ana = await newRescue(backend, { state: 'texas' });
    ben = await newCoordinator(backend, ana);
  });

  it('makes the founder an admin, and shows the invite code to admins only', async () => {
    expect(await roles(ben)).toEqual(['Ana admin', 'Ben coordinator']);
    expect(await ana.read('getRescue')).toMatchObject({
      state: 'TX',
      inviteCode: expect.any(String),
    });
    expect(await ben.read('getRescue')).not.toHaveProperty('inviteCode');
    expect((await ben.pull()).team?.rescue).not.toHaveProperty('inviteCode');
  });

  it('takes the current invite code in any case, and no older one', async () => {
    const old = await ana.read('getRescue');
    const { inviteCode } = await ana.write('replaceInviteCode');
    const cy = await newAccount(backend, 'Cy');
    await expectRefusal(cy.write('joinRescue', {}, old), 'wrongInviteCode');
    const joined = await cy.write(
      'joinRescue',
      {},
      { inviteCode: ` ${inviteCode?.toLowerCase()} ` },
    );
    expect(joined).toEqual(await ben.read('getRescue'));
  });

  it('lets an account belong to one rescue', async () => {
    const other = await (await newRescue(backend)).read('getRescue');
    await expectRefusal(ben.write('joinRescue', {}, other), 'alreadyMember');
    await expectRefusal(ben.write('createRescue', {}, { ...other, name: 'Mine' }), 'alreadyMember');
  });

  it("keeps the rescue's settings for admins", async () => {
    await expectRefusal(ben.write('updateRescue', {}, { name: 'Mine' }), 'adminOnly');
    await expectRefusal(
      ben.write('updateMember', await uidOf(ben), { role: 'admin' }),
      'adminOnly',
    );
    await expectRefusal(ben.read('backupStatus'), 'adminOnly');
    expect(await ana.read('backupStatus')).toMatchObject({ failedAt: null });
    await ana.write('updateRescue', {}, { name: ' Happier Tails ' });
    expect(await ben.read('getRescue')).toMatchObject({ name: 'Happier Tails', state: 'TX' });
  });

  it('always keeps one admin', async () => {
    const stepDown = async () =>
      ana.write('updateMember', await uidOf(ana), { role: 'coordinator' });
    await expectRefusal(stepDown(), 'lastAdmin');
    await expectRefusal(ana.write('removeMember', await uidOf(ana)), 'lastAdmin');
    await expectRefusal(ana.write('leaveRescue', {}, {}), 'lastAdmin');
    await ana.write('updateMember', await uidOf(ben), { role: 'admin' });
    await stepDown();
    expect(await roles(ana)).toEqual(['Ana coordinator', 'Ben admin']);
    await expectRefusal(ana.write('replaceInviteCode'), 'adminOnly');
  });

  it("ends a removed member's access at once, and replaces the invite code", async () => {
    const before = await ana.read('getRescue');
    await ben.read('listDogs');
    expect(await ana.write('removeMember', await uidOf(ben))).toMatchObject({ displayName: 'Ben' });
    await expectRefusal(ben.read('listDogs'), 'noRescue');
    await expectRefusal(ben.write('joinRescue', {}, before), 'wrongInviteCode');
  });

  it("keeps a leaver's work, and ends the rescue when its last member types its name", async () => {
    const dog = await ben.addDog();
    await ben.write('leaveRescue', {}, {});
    expect(await ben.read('me')).toMatchObject({ rescueId: null, role: null });
    expect(await ana.dogNames()).toEqual(['Biscuit']);

    await expectRefusal(ana.write('leaveRescue', {}, {}), 'invalid', 'rescueName');
    await ana.write('leaveRescue', {}, { rescueName: 'HAPPY TAILS ' });
    await expectRefusal((await newRescue(backend)).read('getDog', dog), 'notFound');
  });
});
