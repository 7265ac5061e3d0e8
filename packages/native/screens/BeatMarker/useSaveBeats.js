import { useNavigation, useRoute } from '@react-navigation/native';
import {
  displacedSections,
  hasUnsavedWork,
  markedSong,
} from '@unocho/core/marking';
import { useEffect, useEffectEvent, useState } from 'react';
import { newId } from '../../device/ids';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveMap } from '../../hooks/useSaveMap';
import { useTranslator } from '../../hooks/useTranslator';
import { confirm } from '../../stores/dialogs';

const MOST_NAMES = 6;

const namesOf = (sections) =>
  sections
    .slice(0, MOST_NAMES + 1)
    .map(({ name }, index) => (index < MOST_NAMES ? name : '…'))
    .join(', ');

const mayDisplaceSections = (t, song, beatMap) => {
  const sentences = Object.entries(displacedSections(song, beatMap))
    .filter(([, sections]) => sections.length)
    .map(([fate, sections]) =>
      t(`marker.displaced.${fate}`, {
        count: sections.length,
        names: namesOf(sections),
      }),
    );
  return (
    !sentences.length ||
    confirm({
      title: t('marker.displaced.title'),
      text: sentences.join(' '),
      confirmLabel: t('marker.displaced.save'),
      cancelLabel: t('common.unsaved.stay'),
    })
  );
};

/** Save, which waits for the analysis, so that haste never costs its work. */
export const useSaveBeats = (song, marking) => {
  const { draft, beatMap, analysis } = marking;
  const t = useTranslator();
  const navigation = useNavigation();
  const { params } = useRoute();
  const hasWork = hasUnsavedWork(draft, song);
  const allowLeaving = useLeaveGuard(hasWork);
  // An edit while Save waits calls it off.
  const [askedFor, setAskedFor] = useState(null);
  const isAsked = askedFor === draft;
  if (askedFor && !isAsked) setAskedFor(null);

  const saveMap = useSaveMap(song);
  const saving = useAction(async () => {
    if (!(await mayDisplaceSections(t, song, beatMap))) return;
    if (!(await saveMap((stored) => markedSong(stored, marking, newId))))
      return;
    allowLeaving();
    // A screen that asked for Check gets the dancer back.
    if (params.step && navigation.canGoBack()) navigation.goBack();
    else navigation.popTo('SongDetail', { songId: song.id });
  });
  const save = useEffectEvent(() => saving.run().then(() => setAskedFor(null)));
  const mustWait = analysis.isBusy && hasWork;
  useEffect(() => {
    if (isAsked && !mustWait) save();
  }, [isAsked, mustWait]);

  return {
    error: saving.error,
    isBusy: isAsked,
    run: () => setAskedFor(draft),
  };
};
