import { useFocusEffect } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useCallback, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Chip, ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { PlayButton } from '../../components/PlayButton';
import { onSpaceBar } from '../../device/spaceBar';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslator } from '../../hooks/useTranslator';
import {
  goToSection,
  neighboursOf,
  seekTo,
  toggleLoop,
} from '../../stores/countAlong/controls';
import { useCountAlong } from '../../stores/countAlong/state';
import { showMessage } from '../../stores/dialogs';
import { SpeedSheet } from './SpeedSheet';
import { Timeline } from './Timeline';
import { VoiceChip } from './VoiceChip';

const Transport = () => {
  const t = useTranslator();
  const player = useCountAlong((session) => session.player);
  const status = useCountAlong(({ playback }) => playback.status);
  const previous = useCountAlong((session) => neighboursOf(session).previous);
  const next = useCountAlong((session) => neighboursOf(session).next);
  useFocusEffect(useCallback(() => onSpaceBar(player.toggle), [player]));
  return (
    <Row gap={22} justify="center">
      <IconButton
        icon={SkipBack}
        label={t('count.previousSection')}
        onPress={() => goToSection(previous)}
      />
      <PlayButton
        size={60}
        isPlaying={status === 'playing'}
        onPress={player.toggle}
      />
      <IconButton
        icon={SkipForward}
        label={t('count.nextSection')}
        isDisabled={!next}
        onPress={() => goToSection(next)}
      />
    </Row>
  );
};

/** The controls of a song that plays in the app. */
export const AppControls = () => {
  const t = useTranslator();
  const isNarrow = useIsNarrow();
  const [isChoosingSpeed, setChoosingSpeed] = useState(false);
  const song = useCountAlong((session) => session.song);
  const { rate, seeksRoughly } = useCountAlong(({ playback }) => playback);
  const isLooping = useCountAlong(({ loopedId }) => loopedId !== null);
  const percent = Math.round(rate * 100);
  const explainLoop = () => showMessage(t('count.loop.needsSections'));

  return (
    <>
      <Timeline
        caption={t('common.bpm', { bpm: Math.round(song.bpm * rate) })}
        onSeek={seekTo}
      />
      {seeksRoughly && (
        <AppText variant="note" tone="warning" isCentred>
          {t('count.seeksRoughly')}
        </AppText>
      )}
      <Transport />
      <ChipRow justify="center" label={t('count.options')}>
        <VoiceChip />
        <Chip
          icon={Repeat}
          label={t(isNarrow ? 'count.loop.short' : 'count.loop.label')}
          spokenLabel={t('count.loop.label')}
          isSelected={isLooping}
          onPress={song.sections.length ? toggleLoop : explainLoop}
        />
        <Chip
          icon={Gauge}
          role="button"
          aria-checked={undefined}
          label={t('common.percent', { percent })}
          spokenLabel={t('count.speed.label', { percent })}
          isSelected={rate !== 1}
          onPress={() => setChoosingSpeed(true)}
        />
      </ChipRow>
      {isChoosingSpeed && (
        <SpeedSheet percent={percent} onClose={() => setChoosingSpeed(false)} />
      )}
    </>
  );
};
