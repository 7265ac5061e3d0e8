import {
  markQuiz,
  markRound,
  needsSlowerTry,
  roundOfLesson,
  tempoOf,
} from '@unocho/core/learning';
import { useState } from 'react';
import { Round } from '../../components/round/Round';
import { useLearner } from '../../hooks/useLearner';
import { useLessonText } from '../../hooks/useLessonText';
import { saveLessonResult } from '../../stores/lessonResults';
import { Briefing } from './Briefing';
import { LessonCard } from './LessonCard';
import { Outcome } from './Outcome';
import { Quiz } from './Quiz';

/** The cards, a briefing, the task and its outcome, each a whole screen. */
export const Lesson = ({ lesson }) => {
  const { level, results } = useLearner();
  const { title } = useLessonText(lesson);
  const [stage, setStage] = useState({ name: 'reading', page: 0 });

  const tempos = {
    usual: tempoOf(lesson, { level }),
    slower: needsSlowerTry(lesson, results)
      ? tempoOf(lesson, { level, isSlower: true })
      : null,
  };
  const turnTo = (page) => setStage({ name: 'reading', page });
  const start = (bpm) => setStage({ name: 'task', bpm });
  const finish = (played, mark) => {
    if (mark) saveLessonResult(mark);
    setStage({ name: 'outcome', played, mark });
  };
  const shared = { lesson, tempos, onTurn: turnTo, onStart: start };

  if (stage.name === 'outcome') {
    return <Outcome {...shared} played={stage.played} mark={stage.mark} />;
  }
  if (stage.name === 'reading') {
    return stage.page < lesson.cards.length ? (
      <LessonCard {...shared} page={stage.page} />
    ) : (
      <Briefing {...shared} />
    );
  }
  return lesson.task.quiz ? (
    <Quiz
      lesson={lesson}
      bpm={stage.bpm}
      onFinish={(quiz) => finish(quiz, markQuiz(lesson, quiz))}
    />
  ) : (
    <Round
      title={title}
      round={roundOfLesson(lesson, stage.bpm)}
      onFinish={(round) =>
        finish(
          round,
          round.status === 'complete' ? markRound(lesson, round) : null,
        )
      }
    />
  );
};
