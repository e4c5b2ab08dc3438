import { startBuiltServer } from '@dogear/dev/built-server';
import { demoId, demoLogins, seedDemo } from '@dogear/dev/demo';
import { personWith } from '../support/people.ts';
import { test } from '../support/test.ts';

export async function demoPerson(serverUrl: string, role: keyof typeof demoLogins = 'admin') {
  const { email, password } = demoLogins[role];
  const { token } = await personWith(serverUrl, { email, password }, '').api.call('login', {
    body: { email, password },
  });
  return personWith(serverUrl, { email, password }, token);
}

/** The addresses, in the demo rescue, of one thing of each kind. */
export async function demoPlaces({ api }) {
  const { rescueId } = await api.call('me', {});
  const runs = await api.call('listRuns', {});
  const connections = await api.call('listConnections', {});
  const [photo] = await api.call('listDocuments', { dogId: demoId('Hank') });
  return {
    inTreatment: `dogs/${demoId('Hank')}`,
    positive: `dogs/${demoId('Dolly')}`,
    pending: `dogs/${demoId('Biscuit')}`,
    adopted: `dogs/${demoId('Luna')}`,
    closed: `dogs/${demoId('Duke')}`,
    draft: `intake/${demoId('Goose')}`,
    photo: `dogs/${photo.dogId}/pictures/${photo.id}`,
    foster: `fosters/${demoId('foster lindqvist')}`,
    run: `transport/${runs.find((run) => run.participantRescueIds.length > 1).id}`,
    invitation: `transport/${runs.find((run) => run.ownerRescueId !== rescueId).id}`,
    partner: `network/${connections.find(({ status }) => status === 'accepted').rescue.id}`,
  };
}

/** Tests on a server of their own that holds the demo rescue, changed by `adapt`. */
export const testOnDemo = (adapt?: (serverUrl: string) => Promise<void>) =>
  test.extend({
    server: [
      // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
      async ({}, provide) => {
        const server = await startBuiltServer();
        await seedDemo(server.url);
        await adapt?.(server.url);
        await provide(server);
        await server.stop();
      },
      { scope: 'worker', timeout: 180_000 },
    ],
  });
