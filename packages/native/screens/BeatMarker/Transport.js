import { skipEights } from '@unocho/core/counting';
import Metronome from 'lucide-react-native/icons/metronome';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { ActivityIndicator } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { PlayButton } from '../../components/PlayButton';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslator } from '../../hooks/useTranslator';
import { describeTempo } from './TempoChips';

const SOUND_ICONS = { voice: Volume2, click: Metronome, off: VolumeOff };
const SOUNDS = Object.keys(SOUND_ICONS);
const RATES = [1, 0.75, 0.5];

const Spinner = ({ size, color }) => (
  <ActivityIndicator aria-hidden size={size} color={color} />
);

const after = (choices, choice) =>
  choices[(choices.indexOf(choice) + 1) % choices.length];

/** Play, between the count's sound and the speed. With no sound to choose, it shows the BPM. */
export const Transport = ({ playback, marking, sound, canSkip }) => {
  const t = useTranslator();
  const { player, isPlaying, rate } = playback;
  const isTight = useIsNarrow() && canSkip;
  const soundName = t(`marker.sounds.${sound.name}`);
  const speed = t('common.percent', { percent: rate * 100 });
  const skip = (eights, icon, name) =>
    canSkip && (
      <IconButton
        icon={icon}
        label={t(`marker.check.${name}`)}
        onPress={() =>
          player.seek(skipEights(marking.beatMap, player.heardAt(), eights))
        }
      />
    );
  return (
    <Row gap={isTight ? 0 : 4}>
      <Row fills>
        {sound.onChoose ? (
          <Chip
            icon={
              !isTight && (sound.isMixed ? SOUND_ICONS[sound.name] : Spinner)
            }
            label={soundName}
            spokenLabel={t('marker.sounds.label', { sound: soundName })}
            purpose="sound"
            onPress={() => sound.onChoose(after(SOUNDS, sound.name))}
          />
        ) : (
          <Note>{describeTempo(t, marking)}</Note>
        )}
      </Row>
      {skip(-1, SkipBack, 'previous')}
      <PlayButton
        size={isTight ? 46 : 56}
        isPlaying={isPlaying}
        onPress={player.toggle}
      />
      {skip(1, SkipForward, 'next')}
      <Row fills justify="flex-end">
        <Chip
          label={speed}
          spokenLabel={t('marker.check.speed', { speed })}
          purpose="speed"
          onPress={() => player.setRate(after(RATES, rate))}
        />
      </Row>
    </Row>
  );
};
