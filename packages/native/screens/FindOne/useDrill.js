import {
  answersOf,
  DROPS,
  findOneSessionOf,
  isWorthSaving,
  planDrop,
} from '@unocho/core/training';
import { useEffect, useEffectEvent, useState } from 'react';
import { newId } from '../../device/ids';
import { useProfile } from '../../stores/profile';
import { saveSession } from '../../stores/sessions';
import { useTrainer } from '../../stores/trainer';

/**
 * The drops of one round. `answers` are the finished ones, as `{ drop, finding }`,
 * and `drop` is the one that is playing, if any is.
 */
export const useDrill = (songs) => {
  const latencyMs = useProfile((profile) => profile.latencyMs);
  const isCalibrated = useTrainer((trainer) => trainer.isCalibrated);
  const [session] = useState(() => ({ id: newId(), startedAtMs: Date.now() }));
  const [drop, setDrop] = useState(() => planDrop(songs, []));
  const [played, setPlayed] = useState([]);

  const answers = answersOf(played, { latencyMs, isCalibrated });
  const isOver = answers.length === DROPS;
  const isSaved =
    isOver && isWorthSaving(answers.map(({ finding }) => finding));

  const save = useEffectEvent(() =>
    saveSession(findOneSessionOf(answers, { ...session, now: Date.now() })),
  );
  useEffect(() => {
    if (isSaved) save();
  }, [isSaved, latencyMs, isCalibrated]);

  return {
    drop,
    answers,
    isOver,
    isSaved,
    answer: (tapsMs) => {
      setPlayed([...played, { drop, tapsMs }]);
      setDrop(null);
    },
    /** Draws a drop, from another song than `avoidedId` if there is one. */
    next: (avoidedId) => {
      const others = songs.filter(({ id }) => id !== avoidedId);
      setDrop(
        planDrop(
          others.length ? others : songs,
          played.map((each) => each.drop),
        ),
      );
    },
  };
};
