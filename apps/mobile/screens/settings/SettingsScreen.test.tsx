import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { useSession } from '@/stores/session';
import { fakeRescue, tap } from '@/test/launch';

test("the invite code goes to the share sheet, with the server's address", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const rescue = await fakeRescue();
  const { inviteCode } = await rescue.api.call('getRescue', {});
  await rescue.open();
  await tap('Settings');
  await tap('Share');
  await waitFor(() => expect(share).toHaveBeenCalledTimes(1));
  const [{ message }] = share.mock.calls[0];
  expect(message).toContain(inviteCode);
  expect(message).toContain('https://dogear.example.org');
});

test('signing out warns of a draft that was never shared', async () => {
  const rescue = await fakeRescue();
  await rescue.open();
  await act(() =>
    useSession.getState().rescue.typeIntoDraft(crypto.randomUUID(), 1, { name: 'Biscuit' }),
  );
  await tap('Settings');
  await tap('Sign out');
  expect(await screen.findByText(/will be lost: 1 draft/)).toBeOnTheScreen();
  await tap('Discard and sign out');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
