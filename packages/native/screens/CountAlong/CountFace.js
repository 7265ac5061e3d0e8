import { countOf } from '@unocho/core/counting';
import { CountDots } from '../../components/CountDots';
import { Column } from '../../components/Layout';
import { WatchNotice } from '../../components/WatchNotice';
import { GAP } from '../../config/theme';
import { useIsShort } from '../../hooks/useIsShort';
import { useCountAlong } from '../../stores/countAlong/state';
import { AppControls } from './AppControls';
import { BigCount } from './BigCount';
import { LinkControls } from './LinkControls';
import { SectionCard } from './SectionCard';
import { ShortPhraseWarning } from './ShortPhraseWarning';

// On a shorter window, the dots and the gaps give their room to the number.
const ROOMY_HEIGHT = 660;
// Only a window this tall has room for a warning above the number.
const TALL_HEIGHT = 780;

const Dots = () => <CountDots count={useCountAlong(countOf)} />;

export const CountFace = () => {
  const isRoomy = !useIsShort(ROOMY_HEIGHT);
  const isTall = !useIsShort(TALL_HEIGHT);
  const via = useCountAlong((session) => session.via);
  return (
    <Column gap={isRoomy ? GAP : 4} style={{ flexGrow: 1 }}>
      <SectionCard warns={!isTall} />
      <WatchNotice />
      <BigCount>{isTall && <ShortPhraseWarning />}</BigCount>
      {isRoomy && <Dots />}
      <Column gap={isRoomy ? 10 : 4}>
        {via === 'app' ? <AppControls isTall={isTall} /> : <LinkControls />}
      </Column>
    </Column>
  );
};
