import { beforeAll, expect, test } from 'vitest';
import {
  connect,
  foundRescue,
  recruit,
  serverForSuite,
  stamped,
  takeIn,
  visit,
} from '../support/people.ts';
import { addPhoto } from '../support/pictures.ts';
import { accessRows, roles } from './access-rows.ts';

const server = serverForSuite();

/** One rescue with one of everything, and each kind of person who might ask for it. */
async function setScene() {
  const [admin, partner, stranger] = await Promise.all([1, 2, 3].map(() => foundRescue(server)));
  const [coordinator, removed, teammate] = await Promise.all(
    [1, 2, 3].map(() => recruit(server, admin)),
  );
  await admin.must(`DELETE /members/${removed.uid}`);
  const connection = await connect(partner, admin);
  const [dog, companion] = [await takeIn(admin), await takeIn(admin)];
  const dogIds = [dog.id, companion.id];
  const post = (path: string, fields: object) => admin.must(`POST ${path}`, stamped(fields));
  const ids = {
    uid: teammate.uid,
    rescueId: admin.rescue.id,
    strangerRescueId: stranger.rescue.id,
    connectionId: connection.id,
    dogId: dog.id,
    documentId: (await addPhoto(admin, dog.id)).id,
    recordId: (await post(`/dogs/${dog.id}/medical-records`, { type: 'note' })).id,
    adopterId: (await post(`/dogs/${dog.id}/adopter`, { name: 'Ada' })).adopterId,
    fosterId: (await post('/fosters', { name: 'Flo' })).id,
    runId: (await post('/transport', { dogIds, invitedRescueIds: [partner.rescue.id] })).id,
    inviteCode: (await admin.must('GET /rescue')).inviteCode,
  };
  return { ids, people: { admin, coordinator, partner, stranger, removed, nobody: visit(server) } };
}

let untouched: Awaited<ReturnType<typeof setScene>>;
beforeAll(async () => void (untouched = await setScene()));

test('every route of the server has a row', () => {
  const routes: string[] = [];
  const branch: string[] = [];
  for (const line of server.app.printRoutes({ commonPrefix: false }).trim().split('\n')) {
    const [, indent, piece, methods = ''] = /^(.*?)── (\S+)(?: \((.*)\))?/.exec(line)!;
    branch.splice((indent.length - 1) / 4, Infinity, piece);
    for (const method of methods.match(/[A-Z]+/g) ?? []) {
      if (method !== 'HEAD') routes.push(`${method} ${branch.join('')}`);
    }
  }
  expect(routes.sort()).toEqual(Object.keys(accessRows).sort());
});

test.each(Object.entries(accessRows))('%s', async (route, [expected, bodyFor]) => {
  const { ids, people } = route.startsWith('GET') ? untouched : await setScene();
  const filled = route.replace(/:(\w+)/g, (_, name) => ids[name]);
  const verdicts = {};
  for (const role of roles) {
    const answer = await people[role].send(filled, await bodyFor?.(ids, people[role]));
    verdicts[role] = answer.status < 300 ? 'ok' : answer.verdict;
    if (answer.status >= 300) expect(Object.keys(answer.body)).toEqual(['error']);
  }
  expect(verdicts).toEqual(expected);
});
