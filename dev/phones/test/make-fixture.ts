import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { STORAGE_FORMAT } from '@dogear/client';
import { createFakeBackend } from '../../fake/index.ts';
import { playRescue, registerAs, sampleRescue } from '../../sample/index.ts';
import { phoneOf } from './phone.ts';

// Run once for each new storage format: npx tsx dev/phones/test/make-fixture.ts

const email = 'fixture@example.org';
const api = await registerAs(createFakeBackend(), {
  displayName: 'Fixture',
  email,
  password: randomUUID(),
});
await api.call('createRescue', {
  body: { name: 'Fixture Rescue', state: 'TX', contactEmail: email },
});
const sample = sampleRescue({ seed: 1, dogs: 3, inCare: 2, recordsPerDog: 3 });
await playRescue(api, sample);

const phone = await phoneOf(api);
await phone.sync();
const dogId = sample.dogs[0].id;
await phone.rescue.submit({ type: 'createRun', runId: randomUUID(), body: { dogIds: [dogId] } });
await phone.sync();
phone.conditions.forbidden = true;
await phone.edit('updateDog', sample.dogs[1].id, { color: 'Refused red' });
await phone.sync();

phone.conditions.offline = true;
await phone.edit('updateDog', dogId, { weightLb: 42.5 });
const newcomer = await phone.takeIn({
  name: 'Zoé',
  records: [{ type: 'hwTest', result: 'positive' }],
});
await phone.rescue.addUploads([
  { id: randomUUID(), dogId: newcomer, label: 'photo', localUri: 'kept.jpg', fileName: 'Zoé.jpg' },
]);
await phone.rescue.typeIntoDraft(randomUUID(), 3, { name: 'Pup', microchip: '12345' });

const { member, dogs, fosters, runs, queue, drafts, uploads } = phone.state();
const files = await Promise.all(dogs.map(({ id }) => phone.fileOf(id)));
const fixture = {
  member,
  stored: Object.fromEntries(phone.storage.items),
  shown: { fosters, runs, queue, drafts, uploads },
  files,
};
const path = new URL(`../fixtures/format-${STORAGE_FORMAT}.json`, import.meta.url);
await writeFile(path, `${JSON.stringify(fixture)}\n`, { flag: 'wx' });
