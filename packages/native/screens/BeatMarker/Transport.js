import Metronome from 'lucide-react-native/icons/metronome';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { PlayButton } from '../../components/PlayButton';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslator } from '../../hooks/useTranslator';
import { skipEights } from './SeekableSpan';

const SOUND_ICONS = { voice: Volume2, click: Metronome, off: VolumeOff };
const RATES = [1, 0.75, 0.5];

const after = (choices, choice) =>
  choices[(choices.indexOf(choice) + 1) % choices.length];

/** Play, with the count's sound and the speed, and with `canSkip` the eights. */
export const Transport = ({
  playback: { player, isPlaying, rate },
  marking,
  sound,
  onChooseSound,
  canSkip,
}) => {
  const t = useTranslator();
  const isTight = useIsNarrow() && canSkip;
  const soundName = t(`marker.sounds.${sound}`);
  const speed = t('common.percent', { percent: rate * 100 });
  const skip = (eights, icon, name) =>
    canSkip && (
      <IconButton
        icon={icon}
        label={t(`marker.check.${name}`)}
        onPress={() => skipEights(player, marking.beatMap, eights)}
      />
    );
  return (
    <Row gap={0}>
      <Row fills>
        <Chip
          icon={!isTight && SOUND_ICONS[sound]}
          label={soundName}
          spokenLabel={t('marker.sounds.label', { sound: soundName })}
          purpose="sound"
          isDisabled={!onChooseSound}
          onPress={() => onChooseSound(after(Object.keys(SOUND_ICONS), sound))}
        />
      </Row>
      {skip(-1, SkipBack, 'previous')}
      <PlayButton size={56} isPlaying={isPlaying} onPress={player.toggle} />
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
