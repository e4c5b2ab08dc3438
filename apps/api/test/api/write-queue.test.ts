import { expect, test } from 'vitest';
import { saveFoster } from '../../src/db/fosters.ts';
import { createWriteQueue, involve } from '../../src/services/write-queue.ts';
import { foundRescue, serverForSuite } from '../support/people.ts';

const server = serverForSuite();

/** Queues, all at once, a write for each name. Each adds a foster and then does its own step. */
async function writeTogether(steps: Record<string, (locked: any) => unknown>, db = server.db) {
  const admin = await foundRescue(server);
  const rescueId = admin.rescue.id;
  const queueWrite = createWriteQueue(db);
  const settled = await Promise.allSettled(
    Object.entries(steps).map(([name, step]) =>
      queueWrite(rescueId, async (locked) => {
        await saveFoster({ db: locked.db, rescueId }, crypto.randomUUID(), { name } as any);
        await step(locked);
        return `${name} at ${locked.revisions.get(rescueId)}`;
      }),
    ),
  );
  return {
    answers: settled.map((one) => (one.status === 'fulfilled' ? one.value : 'failed')),
    stored: (await admin.must('GET /fosters')).map(({ name }) => name),
  };
}

const nothing = () => {};

test('writes that wait together share one commit, and each gets its own answer', async () => {
  expect(await writeTogether({ Ana: nothing, Bo: nothing })).toEqual({
    answers: ['Ana at 2', 'Bo at 2'],
    stored: ['Ana', 'Bo'],
  });
});

test.each([
  ['throws', () => Promise.reject(new Error('refused'))],
  ['breaks a constraint', ({ db }) => db.insertInto('fosters').values({ id: null }).execute()],
])('a write that %s leaves nothing behind, and those around it are made once', async (_, Bo) => {
  expect(await writeTogether({ Ana: nothing, Bo, Cy: nothing })).toEqual({
    answers: ['Ana at 2', 'failed', 'Cy at 3'],
    stored: ['Ana', 'Cy'],
  });
});

test("a write that needs another rescue's lock does not double those before it", async () => {
  const { rescue } = await foundRescue(server);
  const Bo = (locked) => involve(locked, [rescue.id]);
  expect((await writeTogether({ Ana: nothing, Bo })).stored).toEqual(['Ana', 'Bo']);
});

test('a commit whose answer is lost is not made again', async () => {
  async function execute(work) {
    await server.db.transaction().execute(work);
    throw new Error('no answer');
  }
  const db: any = { transaction: () => ({ execute }) };
  expect(await writeTogether({ Ana: nothing, Bo: nothing }, db)).toEqual({
    answers: ['failed', 'failed'],
    stored: ['Ana', 'Bo'],
  });
});
