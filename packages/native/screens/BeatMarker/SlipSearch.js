import {
  answerSearch,
  endSpan,
  lastHeardOneMs,
  listensLeft,
  musicEndMs,
  searchSpan,
  slipAt,
  startSearch,
  withOneFrom,
} from '@unocho/core/marking';
import { formatTime } from '@unocho/core/songs';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useEffectEvent, useState } from 'react';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { PillButton } from '../../components/PillButton';
import { useTranslator } from '../../hooks/useTranslator';
import { whenHeard } from '../../playback/whenHeard';
import { showMessage } from '../../stores/dialogs';
import { Advice } from './Advice';
import { OnePad } from './MusicPad';

// Plays the span of each new question. Playing on past it would change the answer.
const useListen = ({ playback, sound }, question, { fromMs, toMs }) => {
  const { player, isPlaying } = playback;
  const listen = () => sound.playFrom(fromMs);
  const onQuestion = useEffectEvent(listen);
  useEffect(() => onQuestion(), [question]);
  useEffect(() => {
    if (isPlaying && player.heardAt() < toMs) {
      return whenHeard(player, toMs, player.pause);
    }
  }, [player, isPlaying, toMs]);
  return listen;
};

const wordsFor = (t, search, span) => {
  if (!search) return [t('marker.slip.end'), t('marker.slip.how')];
  const count = listensLeft(search);
  const [from, to] = [span.fromMs, span.toMs].map(formatTime);
  return count
    ? [t('marker.slip.here', { from }), t('marker.slip.left', { count })]
    : [t('marker.slip.found', { from, to }), t('marker.slip.mend')];
};

/** "Still on 1 at the end?", and after a no, the search for where it slipped. */
export const SlipSearch = ({ onHolds, ...parts }) => {
  const t = useTranslator();
  const { playback, marking } = parts;
  const { beatMap, draft, analysis, lateMs } = marking;
  const [endMs] = useState(() => musicEndMs(analysis.peaks));
  const [search, setSearch] = useState(null);
  const isFound = Boolean(search) && !listensLeft(search);
  const span = search ? searchSpan(beatMap, search) : endSpan(beatMap, endMs);
  const toMs = isFound ? parts.song.durationMs : span.toMs;
  const listen = useListen(parts, search, { ...span, toMs });

  const answer = (isOnOne) => {
    if (search) setSearch(answerSearch(search, isOnOne));
    else if (isOnOne) onHolds();
    else
      setSearch(startSearch(beatMap, { oneMs: lastHeardOneMs(draft), endMs }));
  };
  const mend = (pressedMs) => {
    // The user may well press along with the 1s that are still right.
    if (withOneFrom(beatMap, pressedMs) === beatMap) return;
    const ms = slipAt(beatMap, search, pressedMs);
    marking.repair('oneFrom', { ms });
    showMessage(t('marker.repairs.restarted', { time: formatTime(ms) }));
    parts.goTo('check');
  };

  const [title, text] = wordsFor(t, search, span);
  return (
    <>
      <Card style={{ marginTop: 'auto' }}>
        <Row gap={4}>
          <Advice fills title={title} text={text} />
          <IconButton
            icon={RotateCcw}
            tone="accent"
            label={t('marker.slip.again')}
            onPress={listen}
          />
        </Row>
        {!isFound && (
          <Row gap={8}>
            {[false, true].map((isOnOne) => (
              <PillButton
                key={isOnOne}
                fills
                kind="tinted"
                label={t(isOnOne ? 'marker.slip.yes' : 'marker.slip.no')}
                purpose={title}
                onPress={() => answer(isOnOne)}
              />
            ))}
          </Row>
        )}
      </Card>
      {isFound && (
        <OnePad {...parts} onTap={(ms) => mend(ms - lateMs * playback.rate)} />
      )}
    </>
  );
};
