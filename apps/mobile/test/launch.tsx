import { randomUUID } from 'node:crypto';
import { createFakeBackend } from '@dogear/dev/fake';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { useSession } from '@/stores/session';

export async function tap(name: string | RegExp, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await waitFor(() => expect(target).not.toHaveStyle({ pointerEvents: 'none' }));
  fireEvent.press(target);
}

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** A rescue on the fake backend, with its admin's API and a phone that has not been opened yet. */
export async function fakeRescue() {
  const backend = createFakeBackend();
  const login = { email: 'admin@example.org', password: randomUUID() };
  const { token } = await backend
    .connect({ token: () => null })
    .call('register', { body: { ...login, displayName: 'Avery' } });
  const api = backend.connect({ token: () => token });
  await api.call('createRescue', {
    body: { name: 'Second Chance Dogs', state: 'TX', contactEmail: login.email },
  });
  const write = (name, ids, body = {}) =>
    api.call(name, { ...ids, body: { updatedAt: new Date().toISOString(), ...body } });

  let bearer = () => null;
  const phone = backend.connect({ token: () => bearer() });
  const connect = (server) => ((bearer = server.token), phone);

  async function signIn() {
    await type('Email', login.email);
    await type('Password', login.password);
    await tap('Sign in');
    await screen.findByRole('heading', { name: 'Second Chance Dogs' });
  }

  /** Starts the app with nothing in memory, as after it was killed. */
  function start() {
    useSession.setState({
      ...useSession.getInitialState(),
      serverUrl: 'https://dogear.example.org',
    });
    render(<App connect={connect} />);
  }

  return {
    api,
    write,
    addDog: (fields) => write('finishIntake', { dogId: randomUUID() }, fields),
    conditions: phone.conditions,
    signIn,
    /** Installs the app, and signs in. */
    async open() {
      await useSession.getState().rescue?.close();
      await AsyncStorage.clear();
      start();
      await signIn();
    },
    async reopen() {
      screen.unmount();
      await useSession.getState().rescue?.close();
      start();
    },
  };
}
