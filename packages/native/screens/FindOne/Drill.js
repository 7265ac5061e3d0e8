import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ProblemNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { isFileMissing, MissingFile } from '../../components/song/MissingFile';
import { useTranslator } from '../../hooks/useTranslator';
import { DrillResult } from './DrillResult';
import { Finding } from './Finding';
import { Listening } from './Listening';
import { useDrill } from './useDrill';

/** Five drops, each followed by where the dancer was, and then the result. */
export const Drill = ({ songs, onAgain }) => {
  const t = useTranslator();
  const { drop, answers, isOver, isSaved, answer, next } = useDrill(songs);
  const [mishap, setMishap] = useState(null);
  const [showsResult, setShowsResult] = useState(false);

  if (showsResult)
    return (
      <DrillResult answers={answers} isSaved={isSaved} onAgain={onAgain} />
    );
  if (!drop) {
    const action = isOver
      ? { label: t('findOne.seeResult'), onPress: () => setShowsResult(true) }
      : { label: t('findOne.next'), onPress: () => next() };
    return <Finding answers={answers} action={action} />;
  }
  if (!mishap) {
    return (
      <Listening
        drop={drop}
        answers={answers}
        onAnswer={answer}
        onMishap={setMishap}
      />
    );
  }

  const { song } = drop.source;
  const { status, problem } = mishap;
  const retry = () => {
    setMishap(null);
    next(problem && song.id);
  };
  return (
    <Screen title={t('findOne.title')} hasDock={false}>
      <EmptyState
        icon={CircleDashed}
        title={t(`findOne.${status}.title`)}
        text={t(`findOne.${status}.text`, { title: song.title })}
        action={{ label: t('findOne.retry'), onPress: retry }}
      />
      {isFileMissing(problem) ? (
        <MissingFile song={song} />
      ) : (
        <ProblemNotice error={problem} />
      )}
    </Screen>
  );
};
