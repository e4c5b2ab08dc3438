import { renderAsync, screen } from '@testing-library/react-native';
import { Dropdown } from './Dropdown';

test('a screen reader, which skips what is transparent, finds a dropdown', async () => {
  const choices = [{ value: 'OnHold', label: 'On Hold' }];
  await renderAsync(
    <Dropdown label="Status" choices={choices} value="OnHold" onChange={() => {}} />,
  );
  expect(screen.getByLabelText('Status')).toBeVisible();
});
