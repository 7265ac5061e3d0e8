import { screen } from '@testing-library/react-native';
import { linkSong } from '../../../test/support/songs';
import { launch, press } from '../testing/launch';

test('a sheet and a question hide their screen from screen readers', async () => {
  const behind = () => screen.queryByRole('button', { name: 'Edit map' });
  await launch({ songs: [linkSong()] });
  await press(/Son del Puerto/);
  await press('More');
  expect(behind()).toBeNull();
  await press('Delete song');
  expect(behind()).toBeNull();
  await press('Cancel');
  expect(behind()).toBeOnTheScreen();
});
