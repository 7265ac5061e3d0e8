import { positionAt } from '@unocho/core/beats';
import { formatTime } from '@unocho/core/songs';
import { centreOn, isInView, zoomAround } from '@unocho/core/timeline';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Disc } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Note } from '../../../components/Note';
import { useFrameValue } from '../../../hooks/useFrameValue';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslator } from '../../../hooks/useTranslator';

const styles = StyleSheet.create({
  bar: { paddingLeft: 14, paddingRight: 4 },
  time: { flex: 1, marginLeft: 8 },
});

const Count = ({ song, playback: { player, isPlaying } }) => {
  const { colors } = useTheme();
  const count = useFrameValue(() => {
    const place = positionAt(song, player.heardAt());
    return isPlaying || place.beat >= 0 ? place.count : null;
  }, isPlaying);
  return (
    count && (
      <Disc size={28} color={count === 1 ? colors.button : colors.selected}>
        <AppText
          variant="label"
          tone={count === 1 ? 'onColor' : 'accentText'}
          allowFontScaling={false}>
          {count}
        </AppText>
      </Disc>
    )
  );
};

const Time = ({ song: { durationMs }, playback: { player, isPlaying } }) => {
  const time = useFrameValue(() => formatTime(player.heardAt()), isPlaying);
  return (
    <Note numberOfLines={1} style={styles.time}>
      {durationMs ? `${time} / ${formatTime(durationMs)}` : time}
    </Note>
  );
};

const useIsOutOfView = ({ view }, ms) => {
  const [isOut, setOut] = useState(false);
  useAnimatedReaction(
    () => view.get().width > 0 && !isInView(view.get(), ms.get()),
    (now, before) => now !== before && scheduleOnRN(setOut, now),
  );
  return isOut;
};

/** The count and the time at the playhead, and the buttons that move the view. */
export const Toolbar = ({ viewport, song, playback, heardMs }) => {
  const t = useTranslator();
  const isAway = useIsOutOfView(viewport, heardMs);
  const canZoomOut = useStore(viewport.copy, (view) => view.canZoomOut);
  const canZoomIn = useStore(viewport.copy, (view) => view.canZoomIn);
  const { heardAt } = playback.player;
  return (
    <Row gap={0} style={styles.bar}>
      <Count song={song} playback={playback} />
      <Time song={song} playback={playback} />
      {isAway && (
        <IconButton
          icon={LocateFixed}
          tone="accent"
          label={t('editor.timeline.follow')}
          onPress={() => viewport.move(centreOn, heardAt())}
        />
      )}
      <IconButton
        icon={ZoomOut}
        tone="note"
        label={t('editor.timeline.zoomOut')}
        isDisabled={!canZoomOut}
        onPress={() => viewport.move(zoomAround, heardAt(), 1 / 2)}
      />
      <IconButton
        icon={ZoomIn}
        tone="note"
        label={t('editor.timeline.zoomIn')}
        isDisabled={!canZoomIn}
        onPress={() => viewport.move(zoomAround, heardAt(), 2)}
      />
    </Row>
  );
};
