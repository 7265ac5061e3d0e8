import { screen } from '@testing-library/react-native';
import { mapOf } from '@unocho/core/songs';
import { linkSong } from '../../../test/support/songs';
import { loadAllData } from '../stores/allData';
import { ownSongById, saveSong } from '../stores/songs';
import { disk } from '../testing/fakeFileSystem';
import { launch, press } from '../testing/launch';

test.each([
  [
    'Beat Marker',
    [
      /The 1 has not been checked/,
      'Something is off',
      /wrong beat/,
      'Swap 1 and 5',
      'Save',
    ],
  ],
  ['Map Editor', ['Edit map', 'Delete section', 'Save map']],
])(
  'a map that %s failed to save is not written after Discard',
  async (_, presses) => {
    const song = linkSong({ sections: [['coro', 0, 4]] });
    await launch({ songs: [song] });
    await press('Library', 'tab');
    await press(/Son del Puerto/);
    disk.roomBytes = 0;
    for (const name of presses) await press(name);
    expect(await screen.findByText(/not saved yet/)).toBeVisible();
    await press('Back');
    await press('Discard');

    disk.roomBytes = Infinity;
    expect(screen.queryByText(/could not be saved/)).toBeNull();
    screen.unmount();
    expect(await saveSong(linkSong({ id: 'later' }))).toBe(true);
    await loadAllData();
    expect(mapOf(ownSongById(song.id))).toEqual(mapOf(song));
  },
);
