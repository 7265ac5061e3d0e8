import { useNavigation } from '@react-navigation/native';
import { lessonAfter, PASS_MARK } from '@unocho/core/learning';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { RoundResult } from '../../components/round/RoundResult';
import { useLessonText } from '../../hooks/useLessonText';
import { useLocks } from '../../hooks/useLocks';
import { useTranslator } from '../../hooks/useTranslator';
import { QuizResult } from './QuizResult';
import { slowerButton } from './slowerButton';

const Passed = ({ lesson }) => {
  const t = useTranslator();
  const isLocked = useLocks();
  const next = lessonAfter(lesson);
  const sequel = next && (isLocked(next) ? 'premium' : 'open');
  return (
    <Notice
      kind="good"
      text={t(`learn.outcome.passed.${sequel ?? 'last'}`, {
        order: next?.order,
      })}
    />
  );
};

const NotYet = ({ lesson }) => {
  const t = useTranslator();
  const { hint } = useLessonText(lesson);
  return (
    <Notice
      kind="warning"
      icon={Lightbulb}
      text={t('learn.outcome.notYet', { mark: PASS_MARK, hint })}
    />
  );
};

const Buttons = ({ lesson, isPassed, tempos, onTurn, onStart }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const next = lessonAfter(lesson);
  const again = {
    label: t('learn.outcome.again'),
    onPress: () => onStart(tempos.usual),
  };
  const review = { label: t('learn.outcome.review'), onPress: () => onTurn(0) };
  const done = { label: t('common.done'), onPress: navigation.goBack };
  const onward = {
    label: t('learn.next.title'),
    onPress: () => navigation.replace('Lesson', { lessonId: next.id }),
  };
  const slower = slowerButton(t, tempos.slower, onStart);
  const [main, ...lesser] = (
    isPassed ? [next && onward, done, again] : [slower, again, review]
  ).filter(Boolean);
  return (
    <>
      <PillButton {...main} />
      <Row>
        {lesser.map((button) => (
          <PillButton key={button.label} fills kind="outline" {...button} />
        ))}
      </Row>
    </>
  );
};

/** `played` is what the task ended with. With no `mark`, it did not count. */
export const Outcome = ({ played, mark, ...props }) => {
  const { lesson } = props;
  const Result = lesson.task.quiz ? QuizResult : RoundResult;
  const Remark = mark?.passed ? Passed : NotYet;
  return (
    <Result
      title={useLessonText(lesson).title}
      result={played}
      score={mark?.score}
      footer={<Buttons isPassed={mark?.passed} {...props} />}>
      {mark && <Remark lesson={lesson} />}
    </Result>
  );
};
