import { calibrationWav, clickAtTime } from '@unocho/core/calibration';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Disc } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ProblemNotice } from '../../components/Notice';
import { PlayButton } from '../../components/PlayButton';
import { afterPaint } from '../../device/afterPaint';
import { useFrameValue } from '../../hooks/useFrameValue';
import { usePlayer } from '../../hooks/usePlayer';
import { useTheme } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';

const LIT_SHARE = 0.15;

const Light = ({ player, isPlaying }) => {
  const { colors } = useTheme();
  const isLit = useFrameValue(() => {
    const click = clickAtTime(player.heardAt());
    return isPlaying && click >= 0 && click % 1 < LIT_SHARE;
  }, isPlaying);
  return (
    <Disc size={48} color={isLit ? colors.button : colors.selected}>
      <Icon
        as={Lightbulb}
        size={24}
        tone={isLit ? 'onColor' : 'accent'}
        isFilled={isLit}
      />
    </Disc>
  );
};

/** Flashes when, by the saved delay, each click reaches the ear. */
export const FlashCheck = () => {
  const t = useTranslator();
  const { player, status, isPlaying, problem } = usePlayer();
  const isOn = isPlaying || status === 'loading';
  const play = () =>
    player.load({ wav: afterPaint().then(calibrationWav) }, { plays: true });
  return (
    <>
      <ListCard>
        <ListRow
          leading={<Light player={player} isPlaying={isPlaying} />}
          title={t('trainer.calibration.check.title')}
          note={t('trainer.calibration.check.note')}
          control={
            <PlayButton
              isPlaying={isOn}
              onPress={isOn ? player.release : play}
            />
          }
        />
      </ListCard>
      <ProblemNotice error={problem} />
    </>
  );
};
