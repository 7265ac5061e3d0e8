import { firstJoinMs, fitOpening, withOpening } from '@unocho/core/joining';
import { formatTime } from '@unocho/core/songs';
import { useState } from 'react';
import { Row } from '../../components/Layout';
import { Notice, ProblemNotice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { songScreen } from '../../components/song/songScreen';
import { useAction } from '../../hooks/useAction';
import { useAwake } from '../../hooks/useAwake';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveMap } from '../../hooks/useSaveMap';
import { useTranslator } from '../../hooks/useTranslator';
import { OpeningPass } from './OpeningPass';
import { OpeningResult } from './OpeningResult';

/** A second pass over a link song, from its first 1 to where it was tapped. */
const Opening = ({ song: storedSong, navigation }) => {
  const t = useTranslator();
  useAwake();
  // The pass is fitted to the map as it was opened, which Save then replaces.
  const [song] = useState(storedSong);
  const [beatMap, setBeatMap] = useState(null);
  const [keepsEights, setKeepsEights] = useState(!song.tappedSpans.length);
  const fit = useAction((taps) => setBeatMap(fitOpening(song, taps)));

  const allowLeaving = useLeaveGuard(Boolean(beatMap));
  const saveMap = useSaveMap(storedSong);
  const save = useAction(async () => {
    const edit = (stored) => withOpening(stored, beatMap, { keepsEights });
    if (!(await saveMap(edit))) return;
    allowLeaving();
    navigation.popTo('SongDetail', { songId: song.id });
  });

  const footer = beatMap && (
    <>
      <ProblemNotice error={save.error} />
      <Row gap={8}>
        <PillButton
          fills
          kind="outline"
          label={t('common.tryAgain')}
          onPress={() => setBeatMap(null)}
        />
        <PillButton
          fills
          label={t('common.save')}
          isBusy={save.isBusy}
          onPress={save.run}
        />
      </Row>
    </>
  );

  return (
    <Screen title={t('link.opening.title')} footer={footer} hasDock={false}>
      {beatMap ? (
        <OpeningResult
          song={song}
          beatMap={beatMap}
          keepsEights={keepsEights}
          onKeepEights={setKeepsEights}
        />
      ) : (
        <OpeningPass song={song} onEnd={fit.run}>
          {fit.error ? (
            <ProblemNotice error={fit.error} />
          ) : (
            <Notice
              text={t('link.opening.how', {
                time: formatTime(firstJoinMs(song)),
              })}
            />
          )}
        </OpeningPass>
      )}
    </Screen>
  );
};

export const OpeningScreen = songScreen(Opening, {
  needsBeats: true,
  needsOwnSong: true,
});
