import { drawQuiz } from '@unocho/core/learning';
import { joinFacts } from '@unocho/core/songs';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { useAwake } from '../../hooks/useAwake';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLessonText } from '../../hooks/useLessonText';
import { useTranslator } from '../../hooks/useTranslator';
import { Stage } from './Stage';
import { StepHeading } from './StepHeading';

const Verdict = ({ isRight, reason }) => {
  const t = useTranslator();
  return isRight ? (
    <Notice kind="good" text={t('learn.quiz.right', { reason })} />
  ) : (
    <Notice kind="warning" icon={X} text={t('learn.quiz.wrong', { reason })} />
  );
};

// The right answer can no longer be pressed, but is not dimmed.
const lookOf = (option, answer, chosen) => {
  if (!chosen) return { kind: 'tinted' };
  if (option === answer)
    return { kind: 'outline', icon: Check, disabled: true };
  return { kind: 'outline', icon: option === chosen && X, isDisabled: true };
};

export const Quiz = ({ lesson, bpm, onFinish }) => {
  const t = useTranslator();
  const { title, question, answers } = useLessonText(lesson);
  const [questions] = useState(() => drawQuiz(lesson, bpm));
  const [startMs] = useState(() => performance.now());
  const [index, setIndex] = useState(0);
  const [choices, setChoices] = useState([]);
  useAwake();
  useLeaveGuard(choices.length > 0);

  const { answer, clip, replay } = questions[index];
  const chosen = choices[index];
  const isLast = index === questions.length - 1;
  const right = choices.filter(
    (each, at) => each === questions[at].answer,
  ).length;
  const finish = () =>
    onFinish({
      right,
      total: questions.length,
      durationMs: Math.round(performance.now() - startMs),
    });

  return (
    <Screen
      title={title}
      footer={
        <>
          <Row role="group" aria-label={question}>
            {lesson.task.answers.map((option) => (
              <PillButton
                key={option}
                fills
                label={answers[option].label}
                onPress={() => setChoices([...choices.slice(0, index), option])}
                {...lookOf(option, answer, chosen)}
              />
            ))}
          </Row>
          <PillButton
            label={t(isLast ? 'learn.quiz.finish' : 'learn.lesson.next')}
            isDisabled={!chosen}
            onPress={() => (isLast ? finish() : setIndex(index + 1))}
          />
        </>
      }>
      <StepHeading
        index={index}
        total={questions.length}
        caption={joinFacts(
          t('learn.quiz.step', {
            step: index + 1,
            total: questions.length,
          }),
          right > 0 && t('learn.quiz.rightSoFar', { count: right }),
        )}
        title={question}
      />
      {chosen && (
        <Verdict isRight={chosen === answer} reason={answers[answer].reason} />
      )}
      <Stage
        playsAtOnce
        isByEar={!chosen}
        example={chosen ? replay : clip}
        caption={t(chosen ? 'learn.quiz.replay' : 'learn.quiz.listen')}
      />
    </Screen>
  );
};
