import { drawQuiz } from '@unocho/core/learning';
import Check from 'lucide-react-native/icons/check';
import Ear from 'lucide-react-native/icons/ear';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badge';
import { BandExample } from '../../components/example/BandExample';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { useAwake } from '../../hooks/useAwake';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLessonText } from '../../hooks/useLessonText';
import { useTranslator } from '../../hooks/useTranslator';
import { StepHeading } from './StepHeading';

const EARS_ONLY = { alignItems: 'center', paddingVertical: 8 };

const EarsOnly = () => (
  <Column gap={8} style={EARS_ONLY}>
    <IconBadge icon={Ear} size={64} />
    <AppText variant="note" tone="note" isCentred>
      {useTranslator()('learn.quiz.earsOnly')}
    </AppText>
  </Column>
);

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
  const finish = () =>
    onFinish({
      right: questions.filter((each, at) => each.answer === choices[at]).length,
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
            onPress={isLast ? finish : () => setIndex(index + 1)}
          />
        </>
      }>
      <StepHeading
        index={index}
        total={questions.length}
        caption={t('learn.quiz.step', {
          step: index + 1,
          total: questions.length,
        })}
        title={question}
      />
      {chosen && (
        <Verdict isRight={chosen === answer} reason={answers[answer].reason} />
      )}
      <BandExample
        playsAtOnce
        example={chosen ? replay : clip}
        caption={t(chosen ? 'learn.quiz.replay' : 'learn.quiz.listen')}>
        {!chosen && <EarsOnly />}
      </BandExample>
    </Screen>
  );
};
