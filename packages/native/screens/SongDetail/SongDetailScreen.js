import { isOwnSong } from '@unocho/core/songs';
import { songScreen } from '../../components/song/songScreen';
import { CatalogueSongDetail } from './CatalogueSongDetail';
import { OwnSongDetail } from './OwnSongDetail';

export const SongDetailScreen = songScreen((props) =>
  isOwnSong(props.song) ? (
    <OwnSongDetail {...props} />
  ) : (
    <CatalogueSongDetail {...props} />
  ),
);
