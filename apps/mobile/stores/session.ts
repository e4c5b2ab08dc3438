import type { LocalRescue } from '@dogear/client';
import type { Account } from '@dogear/domain';
import { create } from 'zustand';
import { connectToServer, type Connect } from '@/lib/api/connect';
import { defaultServerUrl } from '@/lib/api/default-server';

export interface Session {
  connect: Connect;
  /** What the device had stored has been read, or `startFailure` says why not. */
  started: boolean;
  startFailure: unknown;
  /** Another browser tab has taken over. */
  displaced: boolean;
  serverUrl: string;
  token: string | null;
  /** It outlives a token that the server stopped accepting, so that Sign in can offer it again. */
  account: Account | null;
  /** Accounts whose sign-in lapsed before another's began. Their copies are still on the device. */
  leftBehind: Account[];
  rescue: LocalRescue | null;
}

export const useSession = create<Session>(() => ({
  connect: connectToServer,
  started: false,
  startFailure: null,
  displaced: false,
  serverUrl: defaultServerUrl,
  token: null,
  account: null,
  leftBehind: [],
  rescue: null,
}));

/** The API, as whoever holds `token`. For calls that need a connection; edits go through the queue. */
export function serverApi(token = useSession.getState().token) {
  const { connect, serverUrl } = useSession.getState();
  return connect({ serverUrl, token: () => token });
}

/** Every account that has something on this device. */
export const storedAccounts = ({ account, leftBehind }: Session) =>
  account ? [account, ...leftBehind] : leftBehind;
