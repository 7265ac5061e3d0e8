import { formatTime } from '@unocho/core/songs';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import Ear from 'lucide-react-native/icons/ear';
import { IconBadge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { DoubtRow } from '../../components/song/DoubtRow';
import { useTranslator } from '../../hooks/useTranslator';

// More would push the sections off the page. Check lists them all.
const MOST_DOUBTS = 3;

const BADGES = {
  confirmed: { icon: Check, tone: 'good', tint: 'goodTint' },
  sure: { icon: AudioLines },
  unsure: { icon: Ear, tone: 'warning', tint: 'warningTint' },
  disputed: { icon: Ear, tone: 'warning', tint: 'warningTint' },
  unchecked: { icon: Ear, tone: 'note', tint: 'strip' },
};

/** How far a song's count can be trusted. Each row calls `onCheck(atMs)`. */
export const CountStatus = ({ song, onCheck }) => {
  const t = useTranslator();
  const { oneStatus, doubts, firstBeatMs } = song;
  const unlisted = doubts.length - MOST_DOUBTS;
  return (
    <Group
      title={t(doubts.length ? 'marker.doubts.title' : 'marker.status.title')}>
      <ListCard>
        <ListRow
          leading={<IconBadge {...BADGES[oneStatus]} />}
          title={t(`marker.status.${oneStatus}.title`)}
          note={t(`marker.status.${oneStatus}.note`, {
            time: formatTime(firstBeatMs),
          })}
          onPress={() => onCheck(firstBeatMs)}
        />
        {doubts.slice(0, MOST_DOUBTS).map((doubt) => (
          <DoubtRow
            key={doubt.kind + doubt.startMs}
            doubt={doubt}
            onListen={() => onCheck(doubt.startMs)}
          />
        ))}
        {unlisted > 0 && (
          <ListRow
            title={t('marker.doubts.more', { count: unlisted })}
            onPress={() => onCheck()}
          />
        )}
      </ListCard>
    </Group>
  );
};
