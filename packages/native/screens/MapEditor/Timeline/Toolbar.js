import { positionAt } from '@unocho/core/beats';
import { formatTime } from '@unocho/core/songs';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { useFrameValue } from '../../../hooks/useFrameValue';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslator } from '../../../hooks/useTranslator';
import { isInView, pxOf } from './viewport';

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
      <Badge size={28} color={count === 1 ? colors.button : colors.selected}>
        <AppText
          variant="label"
          tone={count === 1 ? 'onColor' : 'accentText'}
          allowFontScaling={false}>
          {count}
        </AppText>
      </Badge>
    )
  );
};

const Time = ({ song: { durationMs }, playback: { player, isPlaying } }) => {
  const time = useFrameValue(() => formatTime(player.heardAt()), isPlaying);
  return (
    <AppText variant="note" tone="note" numberOfLines={1} style={styles.time}>
      {durationMs ? `${time} / ${formatTime(durationMs)}` : time}
    </AppText>
  );
};

const FollowButton = ({ viewport, heardAt }) => {
  const t = useTranslator();
  const isAwayFrom = (view) => view.width > 0 && !isInView(view, heardAt());
  useStore(viewport, isAwayFrom);
  const isAway = useFrameValue(() => isAwayFrom(viewport.getState()), false);
  return (
    isAway && (
      <IconButton
        icon={LocateFixed}
        tone="accent"
        label={t('editor.timeline.follow')}
        onPress={() => viewport.centreOn(heardAt())}
      />
    )
  );
};

const ZOOMS = {
  zoomOut: { icon: ZoomOut, scale: 1 / 2, can: (view) => view.canZoomOut },
  zoomIn: { icon: ZoomIn, scale: 2, can: (view) => view.canZoomIn },
};

const ZoomButton = ({ viewport, heardAt, way }) => {
  const t = useTranslator();
  const { icon, scale, can } = ZOOMS[way];
  const isAllowed = useStore(viewport, can);
  const zoom = () => {
    const [view, ms] = [viewport.getState(), heardAt()];
    viewport.zoomBy(
      scale,
      isInView(view, ms) ? pxOf(view, ms) - view.scrollPx : view.width / 2,
    );
  };
  return (
    <IconButton
      icon={icon}
      tone="note"
      label={t(`editor.timeline.${way}`)}
      isDisabled={!isAllowed}
      onPress={zoom}
    />
  );
};

/** The count and the time at the playhead, and the buttons that move the view. */
export const Toolbar = memo(({ viewport, song, playback }) => {
  const moving = { viewport, heardAt: playback.player.heardAt };
  return (
    <Row gap={0} style={styles.bar}>
      <Count song={song} playback={playback} />
      <Time song={song} playback={playback} />
      <FollowButton {...moving} />
      <ZoomButton way="zoomOut" {...moving} />
      <ZoomButton way="zoomIn" {...moving} />
    </Row>
  );
});
