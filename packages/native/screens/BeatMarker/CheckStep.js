import { useState } from 'react';
import { useIsShort } from '../../hooks/useIsShort';
import { BeatStrip } from './BeatStrip';
import { DelayOffer } from './DelayOffer';
import { Doubts } from './Doubts';
import { EveryOnePad } from './EveryOnePad';
import { LiveDots } from './LiveDots';
import { MusicPad } from './MusicPad';
import { RepairCard } from './Repairs';
import { SlipSearch } from './SlipSearch';
import { SongPlayer } from './SongPlayer';
import { Transport } from './Transport';
import { VerdictCard } from './VerdictCard';

const STRIP_HEIGHTS = { full: 72, short: 40 };
// In a lower window the strip would hide the choices, so only these tasks have it.
const HEIGHT_FOR_STRIP = 630;
const TASKS_BY_EYE = ['tempo', 'halfBeat', 'shift', 'pin'];

export const CheckStep = ({ task, sound, ...parts }) => {
  const { song, playback, marking, goTo } = parts;
  const isShort = useIsShort();
  const isTiny = useIsShort(HEIGHT_FOR_STRIP);
  // The beats whose last 1s the user has heard and found right.
  const [heardMap, setHeardMap] = useState(null);
  const isLink = song.source === 'link';
  const hasPad = task === 'ones' || task === 'slip';
  const hasStrip = hasPad ? !isShort : !isTiny || TASKS_BY_EYE.includes(task);
  const basics = { song, playback, marking };

  return (
    <>
      {isLink && <SongPlayer {...basics} showsTempo />}
      {isLink && !playback.isPlaying ? (
        !hasPad && <MusicPad {...basics} />
      ) : (
        <>
          {hasStrip && (
            <BeatStrip
              {...basics}
              height={STRIP_HEIGHTS[isLink || isShort ? 'short' : 'full']}
            />
          )}
          <LiveDots {...basics} />
        </>
      )}
      {!isLink && (
        <Transport {...basics} sound={sound} canSkip={Boolean(task)} />
      )}
      {task === 'ones' && <EveryOnePad {...basics} />}
      {task === 'slip' && (
        <SlipSearch
          {...basics}
          playFrom={sound.playFrom}
          onHolds={() => {
            setHeardMap(marking.beatMap);
            goTo('check');
          }}
          onMended={() => goTo('check')}
        />
      )}
      {task && !hasPad && <RepairCard {...parts} task={task} />}
      {!task && (
        <>
          <VerdictCard {...parts} />
          <DelayOffer marking={marking} />
          <Doubts {...parts} isEndHeard={heardMap === marking.beatMap} />
        </>
      )}
    </>
  );
};
