import { lessonById, stepOf } from '@unocho/core/learning';
import { DeadEnd } from '../../components/learning/DeadEnd';
import { LockedScreen } from '../../components/LockedScreen';
import { useLearner } from '../../hooks/useLearner';
import { useLessonText } from '../../hooks/useLessonText';
import { useTranslator } from '../../hooks/useTranslator';
import { Lesson } from './Lesson';

const Gate = ({ lesson }) => {
  const t = useTranslator();
  const learner = useLearner();
  const { title } = useLessonText(lesson);
  if (learner.isLocked(lesson)) return <LockedScreen title={title} />;
  if (stepOf(lesson, learner).isOpen) return <Lesson lesson={lesson} />;
  return (
    <DeadEnd
      dance={lesson.pathId}
      title={title}
      text={t('learn.path.passFirst', { order: lesson.order - 1 })}
    />
  );
};

export const LessonScreen = ({ route }) => {
  const lesson = lessonById(route.params.lessonId);
  return lesson ? <Gate key={lesson.id} lesson={lesson} /> : <DeadEnd />;
};
