import { timeOfBeat } from '@unocho/core/beats';
import { formatTime } from '@unocho/core/songs';
import Ampersand from 'lucide-react-native/icons/ampersand';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import Pin from 'lucide-react-native/icons/pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Spline from 'lucide-react-native/icons/spline';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { PillButton } from '../../components/PillButton';
import { MenuSheet } from '../../components/Sheet';
import { useTranslator } from '../../hooks/useTranslator';
import { Advice } from './Advice';
import { HalfBeat, Nudge, StartsHere, Tempo } from './BeatRepairs';
import { OneFromHere, Partway, WrongBeat } from './OneRepairs';
import { WholeSong } from './WholeSong';

// What a dancer may notice, the commonest first. "Tap every 1" has a pad instead.
const FAULTS = {
  wrongBeat: { icon: ArrowLeftRight, Controls: WrongBeat },
  partway: { icon: CornerDownLeft, Controls: Partway },
  tempo: { icon: Gauge, Controls: Tempo },
  halfBeat: { icon: Ampersand, Controls: HalfBeat },
  ones: { icon: Spline },
  shift: { icon: Timer, Controls: Nudge },
  pin: { icon: Pin, Controls: OneFromHere },
  start: { icon: Flag, Controls: StartsHere },
};

/** The button that lists the repairs, by what the dancer notices. */
export const SomethingIsOff = ({ song, playback, marking, goTo }) => {
  const t = useTranslator();
  const [isOpen, setOpen] = useState(false);
  const itemFor = (name, icon, onPress) => ({
    icon,
    title: t(`marker.faults.${name}.title`),
    note: t(`marker.faults.${name}.cure`),
    onPress,
  });
  const open = (name) => {
    if (name === 'ones' && song.source === 'file') playback.player.play();
    goTo('check', name);
  };
  return (
    <>
      <PillButton
        kind="outline"
        label={t('marker.faults.button')}
        style={{ minWidth: '49%', flexShrink: 1 }}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('marker.faults.title')}
          items={[
            ...Object.entries(FAULTS).map(([name, { icon }]) =>
              itemFor(name, icon, () => open(name)),
            ),
            itemFor('everything', RotateCcw, marking.clear),
          ]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

/** The one repair that the dancer chose, with how to use it. */
export const RepairCard = (parts) => {
  const t = useTranslator();
  const { song, playback, marking, task } = parts;
  const { Controls } = FAULTS[task];
  const time = formatTime(timeOfBeat(marking.beatMap, 0));
  return (
    <Card gap={8}>
      <Advice
        title={t(`marker.faults.${task}.title`)}
        text={t(`marker.faults.${task}.how`, { time })}
      />
      <Controls
        {...parts}
        // A song in another app has no place until it has been joined.
        hasPlace={song.source !== 'link' || playback.isPlaying}
      />
      <WholeSong {...parts} />
    </Card>
  );
};
