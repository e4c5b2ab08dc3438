import { randomUUID } from 'node:crypto';
import { endpoints } from '@dogear/domain';
import { expect, test } from 'vitest';
import { connect, foundRescue, serverForSuite, stamped, takeIn } from '../support/people.ts';
import { addPhoto, photoForm, plainPicture, uploadForm } from '../support/pictures.ts';

const server = serverForSuite();
const MARKER = 'quokka';
const CHIP = '985112003456789';

/** A shared, Available dog on a run with a partner, with the marker in everything private. */
async function shareMarkedDog() {
  const [owner, partner] = [await foundRescue(server, MARKER), await foundRescue(server)];
  const connection = await connect(owner, partner);
  const post = (path: string, fields: object) => owner.must(`POST ${path}`, stamped(fields));
  const marked = (...fields: string[]) => Object.fromEntries(fields.map((one) => [one, MARKER]));
  const person = { ...marked('name', 'phone', 'address', 'notes'), email: `${MARKER}@example.org` };

  const notes = marked('shelterId', 'sourceNotes', 'behaviorNotes');
  const { id: dogId } = await takeIn(owner, { ...notes, microchip: CHIP });
  const record = await post(`/dogs/${dogId}/medical-records`, {
    type: 'vaccine',
    ...marked('name', 'frequency', 'tagNumber', 'clinic', 'notes'),
  });
  const foster = await post('/fosters', person);
  await post(`/fosters/${foster.id}/place`, { dogId, note: MARKER });
  const { adopterId } = await post(`/dogs/${dogId}/adopter`, person);
  const shared = { status: 'Available', sharedToNetwork: true };
  await owner.must(`PATCH /dogs/${dogId}`, stamped({ ...shared, statusNote: MARKER }));

  const tagged = plainPicture().withExif({ IFD0: { ImageDescription: MARKER } });
  const bytes = await tagged.jpeg().toBuffer();
  const upload = (label: string) =>
    owner.must(`POST /dogs/${dogId}/documents`, uploadForm(bytes, { label }, `${MARKER}.jpg`));
  const documents = [await upload('vaccine label'), await upload('photo'), await upload('photo')];

  await takeIn(owner, { name: MARKER, status: 'Available' });
  await takeIn(owner, { name: MARKER, sharedToNetwork: true });
  await takeIn(owner, { name: MARKER, ...shared, draft: true });
  const run = await post('/transport', { dogIds: [dogId], invitedRescueIds: [partner.rescue.id] });
  await partner.must(`POST /transport/${run.id}/join`);

  const ids = { dogId, adopterId, recordId: record.id, fosterId: foster.id, runId: run.id };
  return { owner, partner, connection, documents, ids: { ...ids, rescueId: owner.rescue.id } };
}

test("acceptance check 8: another rescue's medical records are denied, and nothing is shown", async () => {
  const { partner, ids } = await shareMarkedDog();
  for (const outsider of [partner, await foundRescue(server)]) {
    const answer = await outsider.send(`GET /dogs/${ids.dogId}/medical-records`);
    expect(answer.status).toBe(403);
    expect(answer.body).toEqual({ error: { code: 'forbidden', message: expect.any(String) } });
  }
});

test('nothing private is in anything that a partner can reach', async () => {
  const { owner, partner, documents, ids } = await shareMarkedDog();
  const reads = Object.values(endpoints)
    .filter(({ route }) => route.startsWith('GET'))
    .map(({ route }) => route.replace(/:(\w+)/g, (_, name) => ids[name]));
  const media = documents.flatMap(({ url, thumbUrl }) => [`GET ${url}`, `GET ${thumbUrl}`]);
  const seenBy = async ({ send }: typeof owner) => {
    const answers = await Promise.all([...reads, ...media].map((route) => send(route)));
    return answers.map(({ bytes, headers }) => bytes.toString('latin1') + [...headers]).join();
  };

  const [ownersView, partnersView] = [await seenBy(owner), await seenBy(partner)];
  for (const secret of [MARKER, CHIP, owner.rescue.inviteCode, owner.email, ids.recordId]) {
    expect(ownersView).toContain(secret);
    expect(partnersView).not.toContain(secret);
  }
  const statuses = await Promise.all(
    media.map(async (route) => (await partner.send(route)).status),
  );
  expect(statuses).toEqual([403, 403, 200, 200, 403, 403]);
  expect(await partner.must(`GET /network/rescues/${ids.rescueId}/dogs`)).toEqual([
    {
      id: ids.dogId,
      name: 'Biscuit',
      breed: '',
      sex: 'unknown',
      birthDate: null,
      ageText: null,
      weightLb: null,
      color: '',
      photoUrl: documents[1].url,
    },
  ]);
});

test.each([
  ['unsharing the dog', 'PATCH /dogs/DOG', { sharedToNetwork: false }],
  ['changing its status', 'PATCH /dogs/DOG', { status: 'OnHold' }],
  ['closing its file', 'POST /dogs/DOG/close', { kind: 'transferred' }],
  ['deleting it', 'DELETE /dogs/DOG', {}],
  ['ending the connection', 'DELETE /connections/LINK', {}],
])("%s ends a partner's access at once, to the photo too", async (_, route, fields) => {
  const { owner, partner, connection, documents, ids } = await shareMarkedDog();
  const { url, thumbUrl } = documents[1];
  const { headers } = await partner.send(`GET ${url}`);
  expect(headers.get('Cache-Control')).toBe('private, no-store');

  await owner.must(route.replace('DOG', ids.dogId).replace('LINK', connection.id), stamped(fields));
  const listed = await partner.send(`GET /network/rescues/${ids.rescueId}/dogs`);
  expect(listed.bytes.toString()).not.toContain(ids.dogId);
  expect(await partner.verdict(`GET ${thumbUrl}`)).toBe('403 forbidden');
  const held = { 'If-None-Match': headers.get('ETag') };
  expect(await partner.verdict(`GET ${url}`, undefined, held)).toBe('403 forbidden');
});

test("another rescue's id in a body or a query is refused, and changes nothing", async () => {
  const { partner, documents, ids } = await shareMarkedDog();
  const { dogId, fosterId, recordId, adopterId, runId, rescueId } = ids;
  const documentId = documents[1].id;
  const own = await takeIn(partner);
  const foster = await partner.must('POST /fosters', stamped({ name: 'Flo' }));
  const { cursor } = await partner.must('GET /sync');
  const [dog, name, type] = [`/dogs/${own.id}`, 'Max', 'note'];

  const requests: [string, object][] = [
    ['POST /dogs', { name, id: dogId }],
    ['POST /dogs', { name, rescueId }],
    ['POST /dogs', { name, fosterId }],
    [`PATCH ${dog}`, { rescueId }],
    [`PATCH ${dog}`, { firstPhotoId: documentId }],
    [`PATCH ${dog}`, { status: 'Adopted', adopterId }],
    [`POST ${dog}/medical-records`, { type, id: recordId }],
    [`POST ${dog}/medical-records`, { type, followsRecordId: recordId }],
    [`POST ${dog}/medical-records`, { type, documentId }],
    [`POST ${dog}/medical-records`, { type, dogId }],
    [`POST /dogs/${randomUUID()}/finish-intake`, { name, records: [{ type, id: recordId }] }],
    [`POST /dogs/${randomUUID()}/finish-intake`, { name, records: [{ type, documentId }] }],
    [`POST /dogs/${randomUUID()}/finish-intake`, { name, records: [{ type, rescueId }] }],
    [`POST ${dog}/adopter`, { name, id: adopterId }],
    [`POST ${dog}/mark-adopted`, { adopterId }],
    [`POST ${dog}/end-application`, { adopterId, reason: 'withdrew' }],
    ['POST /fosters', { name, id: fosterId }],
    [`POST /fosters/${fosterId}/place`, { dogId: own.id }],
    [`POST /fosters/${foster.id}/place`, { dogId }],
    ['POST /transport', { dogIds: [own.id, dogId] }],
    ['POST /transport', { dogIds: [own.id], id: runId }],
    [`POST /transport/${runId}/dogs`, { dogId }],
  ];
  for (const [route, fields] of requests) {
    const verdict = await partner.verdict(route, stamped(fields));
    expect.soft(verdict, `${route} ${JSON.stringify(fields)}`).toBe('403 forbidden');
  }
  const form = await photoForm({ id: documentId });
  expect(await partner.verdict(`POST ${dog}/documents`, form)).toBe('403 forbidden');
  expect(await partner.verdict(`GET /dogs?rescueId=${rescueId}`)).toBe('403 forbidden');
  expect((await partner.must(`GET /sync?since=${cursor}`)).cursor).toBe(cursor);
});

test('a record or a dog may name a picture that has not arrived yet', async () => {
  const admin = await foundRescue(server);
  const id = randomUUID();
  const dog = await takeIn(admin, { firstPhotoId: id, rescueId: admin.rescue.id });
  const record = stamped({ type: 'note', documentId: id, dogId: dog.id });
  await admin.must(`POST /dogs/${dog.id}/medical-records`, record);
  await addPhoto(admin, dog.id, { id });
  expect(await admin.must(`GET /dogs/${dog.id}/file`)).toMatchObject({
    dog: { firstPhotoId: id },
    records: [{ documentId: id }],
    documents: [{ id }],
  });
});
