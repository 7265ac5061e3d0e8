import { useFocusEffect } from '@react-navigation/native';
import { isCounting, neighboursOf } from '@unocho/core/counting';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { PlayButton } from '../../components/PlayButton';
import { onSpaceBar } from '../../device/spaceBar';
import { useTranslator } from '../../hooks/useTranslator';
import { goToSection, seekTo } from '../../stores/countAlong/controls';
import { useCountAlong } from '../../stores/countAlong/state';
import { LoopChoice } from './LoopChoice';
import { SpeedSheet } from './SpeedSheet';
import { Timeline } from './Timeline';
import { VoiceChip } from './VoiceChip';

const styles = StyleSheet.create({
  buttons: { width: '100%', maxWidth: 460, alignSelf: 'center' },
  transport: { flexGrow: 20, maxWidth: 240 },
  // Play stays near the middle, whatever the length of the words beside it.
  left: { flexGrow: 1, minWidth: 64, alignItems: 'flex-start' },
  right: { flexGrow: 1, minWidth: 64, alignItems: 'flex-end' },
});

const Transport = () => {
  const t = useTranslator();
  const player = useCountAlong((session) => session.player);
  const isPlaying = useCountAlong(isCounting);
  const { previous, next } = useCountAlong(useShallow(neighboursOf));
  useFocusEffect(useCallback(() => onSpaceBar(player.toggle), [player]));
  return (
    <Row gap={0} justify="space-evenly" style={styles.transport}>
      <IconButton
        icon={SkipBack}
        label={t('count.previousSection')}
        onPress={() => goToSection(previous)}
      />
      <PlayButton size={60} isPlaying={isPlaying} onPress={player.toggle} />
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
export const AppControls = ({ isTall }) => {
  const t = useTranslator();
  const [isChoosingSpeed, setChoosingSpeed] = useState(false);
  const song = useCountAlong((session) => session.song);
  const { rate, seeksRoughly } = useCountAlong(({ playback }) => playback);
  const percent = Math.round(rate * 100);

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
      <LoopChoice hasTitle={isTall} style={styles.buttons} />
      <Row wraps gap={0} style={styles.buttons}>
        <View style={styles.left}>
          <VoiceChip />
        </View>
        <Transport />
        <View style={styles.right}>
          <Chip
            role="button"
            aria-checked={undefined}
            label={t('common.percent', { percent })}
            spokenLabel={t('count.speed.label', { percent })}
            isSelected={rate !== 1}
            onPress={() => setChoosingSpeed(true)}
          />
        </View>
      </Row>
      {isChoosingSpeed && (
        <SpeedSheet percent={percent} onClose={() => setChoosingSpeed(false)} />
      )}
    </>
  );
};
