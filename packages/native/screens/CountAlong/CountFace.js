import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CountDots } from '../../components/CountDots';
import { Column } from '../../components/Layout';
import { WatchNotice } from '../../components/WatchStatus';
import { GAP } from '../../config/theme';
import { countOf, useCountAlong } from '../../stores/countAlongState';
import { AppControls } from './AppControls';
import { BigCount } from './BigCount';
import { LinkControls } from './LinkControls';
import { SectionCard } from './SectionCard';
import { SyncControls } from './SyncControls';

// On a shorter window, the dots and the gaps give their room to the number.
const ROOMY_HEIGHT = 660;

// The controls appear under the finger that tapped the 1, and it may tap again.
const GUARD_MS = 700;

const styles = StyleSheet.create({
  face: { flexGrow: 1 },
  guarded: { pointerEvents: 'none' },
});

const Dots = () => <CountDots count={useCountAlong(countOf)} />;

export const CountFace = () => {
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const via = useCountAlong((session) => session.via);
  const [isGuarded, setGuarded] = useState(via === 'link');
  useEffect(() => {
    const timer = setTimeout(() => setGuarded(false), GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column
      gap={isRoomy ? GAP : 4}
      style={[styles.face, isGuarded && styles.guarded]}>
      <SectionCard />
      <WatchNotice />
      <BigCount />
      {isRoomy && <Dots />}
      <Column gap={isRoomy ? 10 : 4}>
        {via === 'app' ? <AppControls /> : <LinkControls />}
      </Column>
      <SyncControls />
    </Column>
  );
};
