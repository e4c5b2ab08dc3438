import { randomUUID } from 'node:crypto';
import { draftStanding, listedDraftIds, shownDraft } from '@dogear/client';
import { limits, startingAnswers } from '@dogear/domain';
import { expect, test } from 'vitest';
import { realServer, teamOn } from './test/team.ts';

const connect = realServer();

/** Two phones that both know of a draft, which the first one started. */
async function sharedDraft() {
  const { server, phones, syncAll } = await teamOn(connect);
  const id = randomUUID();
  async function share(phone, answers, step = 2) {
    await phone.rescue.typeIntoDraft(id, step, answers);
    await phone.rescue.shareDraft(id, {});
  }
  await share(phones[0], { name: 'Pup', weightLb: '10' });
  await syncAll();
  return {
    server,
    id,
    mine: phones[0],
    theirs: phones[1],
    share,
    syncAll,
    finish: (phone) => phone.edit('finishIntake', id, { name: 'Pup', weightLb: 10 }),
    answersOn: (phone) => shownDraft(phone.state(), id).answers,
    standingOn: (phone) => draftStanding(phone.state(), id),
  };
}

test("a phone shows its teammate's answers, under those that it has not shared", async () => {
  const { id, mine, theirs, share, syncAll, answersOn } = await sharedDraft();
  await mine.rescue.typeIntoDraft(id, 1, { weightLb: '12' });
  await share(theirs, { name: 'Pip', weightLb: '11', color: 'Red' });
  await syncAll();
  await mine.restart();
  expect(answersOn(mine)).toMatchObject({ name: 'Pip', weightLb: '12', color: 'Red' });
});

test('sharing again with nothing new queues nothing', async () => {
  const { mine, share } = await sharedDraft();
  mine.conditions.offline = true;
  await share(mine, {});
  expect(mine.state().queue).toEqual([]);
});

test('an answer too long for the server stays on the phone, and holds up no other', async () => {
  const { mine, theirs, share, syncAll, answersOn } = await sharedDraft();
  const medicalNotes = 'x'.repeat(limits.draftAnswerLength + 1);
  await share(mine, { medicalNotes, color: 'Red' });
  await syncAll();
  expect(answersOn(mine).medicalNotes).toBe(medicalNotes);
  expect(answersOn(theirs).color).toBe('Red');
});

test.each(['finishIntake', 'discardDraft'])(
  "a teammate's %s clears a draft that has nothing more to give",
  async (type) => {
    const { id, mine, theirs, syncAll } = await sharedDraft();
    await theirs.edit(type, id, { name: 'Pup', weightLb: 10 });
    await syncAll();
    expect(mine.state().drafts).toEqual([]);
  },
);

test('a correction that reaches the server after a teammate finished is kept', async () => {
  const { mine, theirs, share, finish, syncAll, answersOn, standingOn } = await sharedDraft();
  mine.conditions.offline = true;
  await share(mine, { weightLb: '20' });
  await finish(theirs);
  await syncAll();
  mine.conditions.offline = false;
  await syncAll();
  expect([standingOn(mine), answersOn(mine).weightLb]).toEqual(['leftOver', '20']);
});

test('a positive test that an offline teammate finished without reaches the file', async () => {
  const { server, id, mine, theirs, share, finish, syncAll } = await sharedDraft();
  theirs.conditions.offline = true;
  await finish(theirs);
  await share(mine, { heartworm: 'positive' });
  await syncAll();
  theirs.conditions.offline = false;
  await syncAll();
  expect(await server.call('listRecords', { dogId: id })).toMatchObject([{ result: 'positive' }]);
});

test('a draft discarded elsewhere stays where more was typed, and can be finished there', async () => {
  const { server, id, mine, theirs, share, finish, syncAll, standingOn } = await sharedDraft();
  mine.conditions.offline = true;
  await share(mine, { color: 'Red' });
  await theirs.edit('discardDraft', id);
  await syncAll();
  mine.conditions.offline = false;
  await syncAll();
  expect([standingOn(mine), mine.state().queue]).toEqual(['discarded', []]);

  await finish(mine);
  await syncAll();
  expect(await server.call('getDog', { dogId: id })).toMatchObject({ draft: false });
});

test('a draft with nothing in it is not listed or shared, and is gone the next day', async () => {
  const {
    phones: [phone],
  } = await teamOn(connect, 1);
  phone.conditions.offline = true;
  const id = randomUUID();
  await phone.rescue.typeIntoDraft(id, 5, startingAnswers('2026-06-15'));
  await phone.rescue.shareDraft(id, {});
  expect([listedDraftIds(phone.state()), phone.state().queue]).toEqual([[], []]);

  const kept = randomUUID();
  await phone.rescue.typeIntoDraft(kept, 1, { name: 'Pup' });
  phone.clockErrorMs = 24 * 60 * 60 * 1000;
  await phone.restart();
  expect(phone.state().drafts).toMatchObject([{ id: kept }]);
});
