import { openLocalRescue, type RescueEvent } from '@dogear/client';
import { parseOrRefuse, Refusal, type Account, type DogearApi } from '@dogear/domain';
import { partition } from 'es-toolkit/array';
import { attemptAsync } from 'es-toolkit/util';
import { Platform } from 'react-native';
import { queryClient } from '@/lib/api/query-client';
import { serverAddressSchema } from '@/lib/api/server-address';
import { spellUnsentWork } from '@/lib/changes/unsent';
import { device } from '@/lib/device/device';
import { claimSoleUse } from '@/lib/device/sole-use';
import { tokenVault } from '@/lib/device/token-vault';
import { reportFailure } from '@/lib/feedback/failure';
import { toastProblem } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { clearPictureCache } from '@/lib/pictures/picture-cache';
import { announce } from './announcements';
import { serverApi, storedAccounts, useSession, type Session } from './session';

const STORED_SESSION = 'session';

const session = useSession.getState;

function onEvent(event: RescueEvent): void {
  if (event.type === 'signedOut') expire().catch(reportFailure);
  else if (event.type === 'removed') forgetRescue().catch(reportFailure);
  else announce(event);
}

async function openCopy({ uid, displayName, rescueId, role }: Account, token: string | null) {
  if (!rescueId || !role) return null;
  const member = { uid, displayName, rescueId, role };
  return openLocalRescue({ api: serverApi(token), member, device, onEvent });
}

async function remember(next: Pick<Session, 'account'> & Partial<Session>): Promise<void> {
  const { serverUrl, account, leftBehind } = { ...session(), ...next };
  const stored = JSON.stringify({ serverUrl, account, leftBehind });
  await device.storage.setMany([[STORED_SESSION, stored]]);
  useSession.setState(next);
}

async function wipe(rescue: Session['rescue']): Promise<void> {
  await rescue?.wipe();
  await clearPictureCache();
  queryClient.clear();
  // Whoever enters next starts on the Dashboard, and not on the page that this rescue was left from.
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/app/');
}

function stepAside(): void {
  void session().rescue?.close();
  useSession.setState({ displaced: true });
}

/** Opens what the device has stored, without asking the server anything. */
export async function resumeSession(): Promise<void> {
  const [startFailure] = await attemptAsync(async () => {
    await session().rescue?.close();
    await claimSoleUse(stepAside);
    const [[stored], token] = await Promise.all([
      device.storage.getMany([STORED_SESSION]),
      tokenVault.read(),
    ]);
    const {
      account = null,
      leftBehind = [],
      serverUrl = session().serverUrl,
    }: Partial<Session> = JSON.parse(stored ?? '{}');
    useSession.setState({ serverUrl, leftBehind });
    const rescue = account && token ? await openCopy(account, token) : null;
    // A form that is open in a tab taking back would close if its dog's file went missing.
    const shownIds = session().rescue?.store.getState().files.keys() ?? [];
    await Promise.all([...shownIds].map((dogId) => rescue?.loadStoredFile(dogId)));
    // iOS keeps the keychain when the app is deleted, so a token counts only with its account.
    useSession.setState({ account, token: account && token, rescue });
  });
  useSession.setState({ started: true, displaced: false, startFailure });
}

export const chooseServer = (serverUrl: string) =>
  remember({ serverUrl, account: session().account });

/** Asks the server who holds the token, and opens their rescue if they have one. */
export async function enter(token = session().token): Promise<void> {
  if (!token) return;
  const account = await serverApi(token).call('me', {});
  const lapsed = session().account;
  const [[earlier], others] = partition(
    storedAccounts(session()),
    ({ uid }) => uid === account.uid,
  );
  if (earlier && earlier.rescueId !== account.rescueId) await wipe(await openCopy(earlier, token));
  if (lapsed?.uid !== account.uid) queryClient.clear();
  const leftBehind = others.filter(({ rescueId }) => rescueId);
  await tokenVault.keep(token);
  await remember({ account, leftBehind, token, rescue: await openCopy(account, token) });
  if (lapsed && leftBehind.includes(lapsed))
    toastProblem(t('account.stored.kept', { email: lapsed.email }));
}

/** Signs in by any call that answers with a token. */
export async function signInWith(call: (api: DogearApi) => Promise<{ token: string }>) {
  const { serverUrl } = session();
  if (!serverUrl) throw new Refusal('invalid', t('account.server.missing'));
  // The address may have come from the build's configuration, which no form has checked.
  parseOrRefuse(serverAddressSchema, serverUrl);
  await enter((await call(serverApi(null))).token);
}

/** The server no longer accepts the token. The queue and drafts wait for the next sign-in. */
export async function expire(): Promise<void> {
  const { rescue } = session();
  useSession.setState({ token: null, rescue: null });
  await Promise.all([rescue?.close(), tokenVault.forget()]);
}

/** The user has left the rescue or was removed from it, so none of it stays on the device. */
export async function forgetRescue(): Promise<void> {
  const { rescue, account } = session();
  if (!rescue || !account) return;
  const outsider = { ...account, rescueId: null, role: null };
  useSession.setState({ account: outsider, rescue: null });
  await wipe(rescue);
  await remember({ account: outsider });
  toastProblem(t('settings.leave.left'));
}

/** Wipes the device at once, signal or no signal. Warn of unsent work before calling it. */
export async function signOut(): Promise<void> {
  const { rescue, account } = session();
  // Offline the server cannot be told, and the forgotten token lapses there by itself.
  void attemptAsync(() => serverApi().call('logout', {}));
  useSession.setState({ token: null, account: null, rescue: null });
  await tokenVault.forget();
  // While an account is being deleted, a refused pull may have closed the copy already.
  await wipe(rescue ?? (account && (await openCopy(account, null))));
  await remember({ account: null });
}

/** What an account that is not signed in has on this device and nowhere else, in words. */
export async function unsentWorkOf(lapsed: Account): Promise<string> {
  const rescue = await openCopy(lapsed, null);
  await rescue?.close();
  return rescue ? spellUnsentWork(rescue.store.getState()) : '';
}

/** Wipes an account that is not signed in, and may never be again. Ask before calling it. */
export async function removeStoredAccount(lapsed: Account): Promise<void> {
  await wipe(await openCopy(lapsed, null));
  const { account, leftBehind } = session();
  await remember({
    account: account?.uid === lapsed.uid ? null : account,
    leftBehind: leftBehind.filter(({ uid }) => uid !== lapsed.uid),
  });
}
