import { formatTime } from '@unocho/core/songs';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { PlayButton } from '../../components/PlayButton';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useSecond } from '../../hooks/useSecond';
import { useSteadyHandler } from '../../hooks/useSteadyHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { skipEights } from './Stretch';

/** Without a `click` to switch, the BPM takes its place. */
export const Transport = ({ playback, marking, click }) => {
  const t = useTranslator();
  const isNarrow = useIsNarrow();
  const { player, isPlaying } = playback;
  const skipBy = useSteadyHandler((eights) =>
    skipEights(player, marking.beatMap, eights),
  );
  const skip = (eights, icon, name) => (
    <IconButton
      icon={icon}
      label={t(`marker.check.${name}`)}
      onPress={() => skipBy(eights)}
    />
  );
  return (
    <Row gap={4}>
      <Row fills>
        <AppText variant="note" tone="note">
          {formatTime(useSecond(player.heardAt, isPlaying))}
        </AppText>
      </Row>
      {skip(-1, SkipBack, 'previous')}
      <PlayButton size={56} isPlaying={isPlaying} onPress={player.toggle} />
      {skip(1, SkipForward, 'next')}
      <Row fills justify="flex-end">
        {click ? (
          <Chip
            icon={!isNarrow && Volume2}
            label={t('marker.check.click')}
            isSelected={click.isOn}
            isDisabled={!marking.follower.peaks}
            onPress={() => click.onChange(!click.isOn)}
          />
        ) : (
          <AppText variant="note" tone="note" style={{ textAlign: 'right' }}>
            {t('common.bpm', { bpm: marking.bpm.toFixed(1) })}
          </AppText>
        )}
      </Row>
    </Row>
  );
};
