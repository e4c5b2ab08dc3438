import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { draftStanding, shownDraft } from '@dogear/client';
import { dayOf, fieldsFrom, readIntake } from '@dogear/domain';
import { expect, test } from 'vitest';
import { realServer, teamOn } from './test/team.ts';

const connect = realServer();
// Longer than a phone's reading of the server's clock can be out by.
const later = () => pause(500);

/** Avery shares a draft and loses the signal. Blake then corrects it. Both act as the wizard does. */
async function correctedDraft(answers, corrections) {
  const { server, phones, syncAll } = await teamOn(connect);
  const [avery, blake] = phones;
  const dogId = randomUUID();
  const readOn = (phone) =>
    readIntake(dogId, shownDraft(phone.state(), dogId).answers, dayOf(new Date()));
  async function share(phone, typed) {
    await phone.rescue.typeIntoDraft(dogId, 5, typed);
    await phone.rescue.shareDraft(dogId, fieldsFrom(readOn(phone).profile, Object.keys(typed)));
    await syncAll();
  }
  await share(avery, { name: 'Pup', intakeDate: '2026-06-10', ...answers });
  avery.conditions.offline = true;
  await share(blake, corrections);

  async function finish(phone = avery) {
    const { profile, records } = readOn(phone);
    await phone.edit('finishIntake', dogId, { ...profile, records });
    avery.conditions.offline = false;
    await syncAll();
    return server.call('getFile', { dogId });
  }
  const write = (name, body) =>
    server.call(name, { dogId, body: { ...body, updatedAt: new Date().toISOString() } });
  return { avery, blake, dogId, share, finish, write };
}

const lostOn = (phone) => phone.state().notices.flatMap(({ lostFields }) => lostFields);

test('an offline finish keeps the corrections that it had not seen, and its author is told', async () => {
  const corrected = { biteHistory: 'yes', weightLb: '42', color: '', breed: 'Lab' };
  const { avery, blake, finish } = await correctedDraft(
    { biteHistory: 'no', weightLb: '24', color: 'Red' },
    corrected,
  );
  expect((await finish()).dog).toMatchObject({ ...corrected, weightLb: 42, draft: false });
  expect(lostOn(avery)).toEqual(['weightLb', 'color', 'biteHistory']);
  expect(blake.state()).toMatchObject({ drafts: [], notices: [] });
});

test('corrections of the medical history are kept too', async () => {
  const { avery, blake, finish } = await correctedDraft(
    { Rabies: 'yes', RabiesDate: '2026-06-01', wormer: 'yes', heartworm: 'negative' },
    { RabiesDate: '2026-05-01', wormer: '', heartworm: 'positive' },
  );
  expect((await finish()).records).toMatchObject([
    { name: 'Rabies', date: '2026-05-01' },
    { result: 'positive' },
  ]);
  expect(lostOn(avery)).toEqual(['records.0', 'records.1', 'records.2']);
  expect(blake.state()).toMatchObject({ drafts: [], notices: [] });
});

test("the finisher's positive test and notes stay beside a teammate's", async () => {
  const { finish } = await correctedDraft(
    { heartworm: 'positive', medicalNotes: 'Limps' },
    { heartworm: 'negative', medicalNotes: 'Itchy' },
  );
  const said = (await finish()).records.map(({ result, notes }) => result ?? notes);
  expect(said.sort()).toEqual(['Itchy', 'Limps', 'negative', 'positive']);
});

test.each(['shared', 'only typed'])(
  "the finisher's later answer wins, %s, and the teammate is told",
  async (how) => {
    const { avery, blake, dogId, share, finish } = await correctedDraft(
      { weightLb: '24', Rabies: 'yes' },
      { weightLb: '42', RabiesDate: '2026-05-01' },
    );
    await later();
    const typed = { weightLb: '30', RabiesDate: '2026-04-01' };
    await (how === 'shared' ? share(avery, typed) : avery.rescue.typeIntoDraft(dogId, 5, typed));
    expect(await finish()).toMatchObject({
      dog: { weightLb: 30 },
      records: [{ date: '2026-04-01' }],
    });
    expect([lostOn(avery), lostOn(blake)]).toEqual([[], ['weightLb', 'records.0']]);
    expect(blake.state().notices[0].command.body).toMatchObject({
      weightLb: 42,
      records: [{ date: '2026-05-01' }],
    });
  },
);

test("a teammate's mistyped answer stops no finish, and stays on their phone to be mended", async () => {
  const { blake, dogId, finish } = await correctedDraft({}, { name: '', microchip: '12345' });
  expect((await finish()).dog).toMatchObject({ name: 'Pup', microchip: null, draft: false });
  expect(draftStanding(blake.state(), dogId)).toBe('leftOver');
});

test('a field corrected through the API survives a finish that had not seen it', async () => {
  const { finish, write } = await correctedDraft({ weightLb: '24' }, {});
  await later();
  await write('updateDog', { weightLb: 42 });
  expect((await finish()).dog.weightLb).toBe(42);
});

test('a plain finish through the API applies what it sends, and loses nobody their words', async () => {
  const { blake, dogId, finish, write } = await correctedDraft(
    {},
    { weightLb: '42', medicalNotes: 'Itchy' },
  );
  const { records } = readIntake(dogId, { medicalNotes: 'Limps' }, '2026-06-10');
  expect(await write('finishIntake', { weightLb: 24, records })).toMatchObject({ weightLb: 24 });
  await blake.sync();
  expect([lostOn(blake), draftStanding(blake.state(), dogId)]).toEqual([['weightLb'], 'leftOver']);
  expect((await finish(blake)).records).toMatchObject([{ notes: 'Limps' }, { notes: 'Itchy' }]);
});
