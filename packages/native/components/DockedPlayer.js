import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  countOf,
  hasFinished,
  isCounting,
  nameOfPlace,
  nextPlaceOf,
  placeOf,
} from '@unocho/core/counting';
import { joinFacts } from '@unocho/core/songs';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { COLUMN_WIDTH, GAP, MARGIN } from '../config/theme';
import { useNextSong } from '../hooks/useNextSong';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { useTranslator } from '../hooks/useTranslator';
import { closeCountAlong } from '../stores/countAlong/session';
import { playNext } from '../stores/countAlong/songEnd';
import { useCountAlong } from '../stores/countAlong/state';
import { AppText } from './AppText';
import { Disc } from './Badge';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { PlayButton } from './PlayButton';
import { RestDot } from './RestDot';
import { Touchable } from './Touchable';
import { WatchNotice } from './WatchNotice';

const useStyles = themedStyles(({ colors }) => ({
  dock: { backgroundColor: colors.dock },
  bar: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingRight: 6,
  },
  notice: { paddingHorizontal: MARGIN, paddingBottom: 8 },
  // Beside the words, so that its name does not change on every beat.
  cover: { position: 'absolute', inset: 0 },
  song: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: MARGIN,
    paddingVertical: 9,
  },
}));

const Count = () => {
  const count = useCountAlong(countOf);
  return count ? (
    <AppText variant="title" tone="onColor" allowFontScaling={false}>
      {count}
    </AppText>
  ) : (
    <RestDot size={8} tone="onColor" />
  );
};

const PlayNext = ({ song }) => {
  const t = useTranslator();
  return (
    useNextSong(song) && (
      <IconButton
        icon={SkipForward}
        tone="onColor"
        label={t('count.end.playNext')}
        onPress={playNext}
      />
    )
  );
};

const Place = () => {
  const t = useTranslator();
  const text = useCountAlong((session) => {
    const next = nextPlaceOf(session);
    const name = nameOfPlace(t, placeOf(session));
    return joinFacts(name, next && t(next.key, next));
  });
  return (
    <AppText variant="note" tone="onColorNote" numberOfLines={1}>
      {text}
    </AppText>
  );
};

const Dock = () => {
  const t = useTranslator();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const song = useCountAlong((session) => session.song);
  const via = useCountAlong((session) => session.via);
  const player = useCountAlong((session) => session.player);
  const isPlaying = useCountAlong(isCounting);
  const isOver = useCountAlong(hasFinished);
  const open = () =>
    navigation.navigate('CountAlong', {
      songId: song.id,
      from: 'dock',
      ...(via === 'link' && { via }),
    });

  return (
    <View role="region" aria-label={t('count.dock.label')} style={styles.dock}>
      <Row gap={0} style={styles.bar}>
        <View style={styles.song}>
          <Disc color={colors.button}>
            <Count />
          </Disc>
          <Column fills gap={0}>
            <AppText variant="strong" tone="onColor" numberOfLines={1}>
              {song.title}
            </AppText>
            <Place />
          </Column>
          <Touchable
            label={t('count.dock.open', { title: song.title })}
            onPress={open}
            style={styles.cover}
          />
        </View>
        {via === 'app' && (
          <PlayButton
            isSolid={false}
            tone="onColor"
            isPlaying={isPlaying}
            onPress={player.toggle}
          />
        )}
        {isOver && <PlayNext song={song} />}
        <IconButton
          icon={X}
          tone="onColor"
          label={t('count.stop')}
          onPress={closeCountAlong}
        />
      </Row>
      <WatchNotice tone="onColorNote" style={styles.notice} />
    </View>
  );
};

/** The count, carrying on at the foot of a screen once Count-Along is left. */
export const DockedPlayer = () => {
  const isDocked = useCountAlong((session) => session.isDocked);
  return useIsFocused() && isDocked ? <Dock /> : null;
};
