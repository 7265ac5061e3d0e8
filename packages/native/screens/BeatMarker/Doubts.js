import { eightAtTime, timeOfEight } from '@unocho/core/beats';
import { shortPhrases } from '@unocho/core/marking';
import { formatTime } from '@unocho/core/songs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { useTranslator } from '../../hooks/useTranslator';

const Place = ({ icon, tone, text, onListen, onDelete }) => {
  const t = useTranslator();
  return (
    <Row gap={0}>
      <Row fills gap={10}>
        <Icon as={icon} tone={tone} size={18} />
        <AppText variant="note">{text}</AppText>
      </Row>
      {onDelete && (
        <IconButton
          icon={Trash}
          tone="note"
          label={`${t('common.delete')}: ${text}`}
          onPress={onDelete}
        />
      )}
      {onListen && (
        <Chip
          label={t('marker.check.listen')}
          spokenLabel={`${t('marker.check.listen')}: ${text}`}
          onPress={onListen}
        />
      )}
    </Row>
  );
};

/** The places where the count is likeliest to be wrong. */
export const Doubts = ({ song, playback, marking, isEndHeard, onCheckEnd }) => {
  const t = useTranslator();
  const { beatMap, follower, repair } = marking;
  const listenTo = (ms) =>
    song.source !== 'link' &&
    (() => {
      playback.player.seek(timeOfEight(beatMap, eightAtTime(beatMap, ms) - 1));
      playback.player.play();
    });
  return (
    <>
      {follower.followed?.unsure.map(({ fromMs, reason }) => (
        <Place
          key={fromMs}
          icon={TriangleAlert}
          tone="warning"
          text={t(`marker.unsure.${reason}`, { time: formatTime(fromMs) })}
          onListen={listenTo(fromMs)}
        />
      ))}
      {shortPhrases(beatMap).map(({ counts, fromMs, restartMs }) => (
        <Place
          key={fromMs}
          icon={CornerDownLeft}
          tone="info"
          text={t('marker.check.shortPhrase', {
            count: counts,
            time: formatTime(fromMs),
          })}
          onListen={listenTo(fromMs)}
          onDelete={() => repair('countThrough', { restartMs })}
        />
      ))}
      {follower.peaks && (
        <Place
          icon={isEndHeard ? CircleCheck : Flag}
          tone={isEndHeard ? 'good' : 'accent'}
          text={t(isEndHeard ? 'marker.slip.holds' : 'marker.slip.end')}
          onListen={onCheckEnd}
        />
      )}
    </>
  );
};
