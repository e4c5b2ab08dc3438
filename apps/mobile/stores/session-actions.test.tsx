import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { fakeRescue } from '@/test/launch';
import { useSession } from './session';
import { signInWith, signOut } from './session-actions';

const weigh = (dogId, weightLb) =>
  act(() => useSession.getState().rescue.submit({ type: 'updateDog', dogId, body: { weightLb } }));

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('the app starts offline from its own copy', async () => {
  const rescue = await fakeRescue();
  await rescue.addDog({ name: 'Biscuit' });
  await rescue.open();
  await screen.findByRole('button', { name: 'On Hold: 1' });

  rescue.conditions.offline = true;
  await rescue.reopen();
  expect(await screen.findByText('Offline')).toBeVisible();
  expect(screen.getByRole('button', { name: 'On Hold: 1' })).toBeVisible();
});

test('a 401 leads to Sign in, and the queued edit is sent afterwards', async () => {
  const rescue = await fakeRescue();
  const { id: dogId } = await rescue.addDog({ name: 'Biscuit' });
  await rescue.open();

  rescue.conditions.unauthorized = true;
  await weigh(dogId, 42);
  await screen.findByText(/You were signed out/);
  expect((await rescue.api.call('getDog', { dogId })).weightLb).toBeNull();

  rescue.conditions.unauthorized = false;
  await rescue.signIn();
  await waitFor(async () => expect((await rescue.api.call('getDog', { dogId })).weightLb).toBe(42));
});

test('the token is in the secure store alone, and signing out wipes it with the records', async () => {
  const rescue = await fakeRescue();
  await rescue.addDog({ name: 'Biscuit' });
  await rescue.open();
  await waitFor(async () => expect(await everythingStored()).toContain('Biscuit'));
  const token = await getItemAsync('session-token');
  expect(token).toBe(useSession.getState().token);
  expect(await everythingStored()).not.toContain(token);

  await act(signOut);
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await getItemAsync('session-token')).toBeNull();
  expect(await everythingStored()).not.toMatch(/Biscuit|admin@/);
});

describe('an account whose sign-in lapsed with an edit unsent', () => {
  async function lapse() {
    const rescue = await fakeRescue();
    const { id: dogId } = await rescue.addDog({ name: 'Biscuit' });
    await rescue.open();
    await screen.findByRole('button', { name: 'On Hold: 1' });
    rescue.conditions.unauthorized = true;
    await weigh(dogId, 42);
    await screen.findByText(/You were signed out/);
    rescue.conditions.unauthorized = false;
    return { ...rescue, dogId };
  }

  async function lendToAnother(rescue) {
    const body = { displayName: 'Blake', email: 'blake@example.org', password: randomUUID() };
    await act(() => signInWith((api) => api.call('register', { body })));
    await screen.findByText(/admin@example.org stay on this device/);
    await act(signOut);
    await rescue.reopen();
  }

  test.each([
    ['at once', () => {}],
    ['after another has used the device', lendToAnother],
  ])('can be removed on Sign in %s, with a warning', async (_, meanwhile) => {
    await meanwhile(await lapse());
    await fireEventAsync.press(await screen.findByRole('button', { name: /^Remove data/ }));
    await screen.findByText(/will be lost: 1 change/);
    expect(await everythingStored()).toContain('Biscuit');
    await fireEventAsync.press(screen.getByRole('button', { name: 'Remove' }));
    await screen.findByText('Removed from this device');
    expect(await everythingStored()).not.toMatch(/Biscuit|admin@/);
  });

  test('sends it on signing in after another has used the device', async () => {
    const { api, dogId, ...rescue } = await lapse();
    await lendToAnother(rescue);
    await rescue.signIn();
    await waitFor(async () => expect((await api.call('getDog', { dogId })).weightLb).toBe(42));
    expect(useSession.getState().leftBehind).toEqual([]);
  });
});
