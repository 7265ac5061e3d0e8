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

// In a lower window the strip would hide the choices, so only these tasks have it.
const HEIGHT_FOR_STRIP = 630;
const TASKS_BY_EYE = ['tempo', 'halfBeat', 'shift', 'pin'];

export const CheckStep = (parts) => {
  const { song, playback, marking, task, goTo } = parts;
  const isShort = useIsShort();
  const isTiny = useIsShort(HEIGHT_FOR_STRIP);
  // The beats whose last 1s the user has heard and found right.
  const [heardMap, setHeardMap] = useState(null);
  const isLink = song.source === 'link';
  const hasPad = task === 'ones' || task === 'slip';
  const hasStrip = hasPad ? !isShort : !isTiny || TASKS_BY_EYE.includes(task);

  return (
    <>
      {isLink && <SongPlayer {...parts} showsTempo />}
      {isLink && !playback.isPlaying ? (
        !hasPad && <MusicPad {...parts} />
      ) : (
        <>
          {hasStrip && (
            <BeatStrip {...parts} height={isLink || isShort ? 40 : 72} />
          )}
          <LiveDots {...parts} />
        </>
      )}
      {!isLink && <Transport {...parts} canSkip={Boolean(task)} />}
      {task === 'ones' && <EveryOnePad {...parts} />}
      {task === 'slip' && (
        <SlipSearch
          {...parts}
          onHolds={() => {
            setHeardMap(marking.beatMap);
            goTo('check');
          }}
        />
      )}
      {task && !hasPad && <RepairCard {...parts} />}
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
