import { useNavigation } from '@react-navigation/native';
import { kindOf, minutesOf } from '@unocho/core/learning';
import { joinFacts } from '@unocho/core/songs';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useLessonText } from '../../hooks/useLessonText';
import { useTranslator } from '../../hooks/useTranslator';

const BADGES = {
  shut: { icon: Lock, tone: 'note', tint: 'strip' },
  passed: { icon: Check, tone: 'good', tint: 'goodTint' },
  next: { icon: Play, tone: 'onColor', tint: 'button', isFilled: true },
  open: { icon: Play },
};

const stateOf = ({ isOpen, isLocked, isPassed, isNext }) => {
  if (isLocked || !isOpen) return 'shut';
  if (isPassed) return 'passed';
  return isNext ? 'next' : 'open';
};

const noteOf = (t, { lesson, best, isOpen, isLocked, isPassed }) => {
  if (isLocked || !isOpen) {
    return joinFacts(
      isLocked && t('learn.premium'),
      !isOpen && t('learn.path.passFirst', { order: lesson.order - 1 }),
    );
  }
  return joinFacts(
    !isPassed && t(`learn.kinds.${kindOf(lesson)}`),
    !isPassed && t('learn.minutes', { minutes: minutesOf(lesson) }),
    isPassed && t('learn.path.isPassed'),
    best !== null && t('learn.path.best', { best }),
  );
};

export const LessonRow = (step) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const { lesson, isOpen, isLocked } = step;
  const state = stateOf(step);
  const open = () =>
    isLocked
      ? navigation.navigate('Store')
      : navigation.navigate('Lesson', { lessonId: lesson.id });
  return (
    <ListCard isSelected={state === 'next'}>
      <ListRow
        leading={<IconBadge {...BADGES[state]} />}
        title={useLessonText(lesson).title}
        tone={state === 'shut' ? 'note' : 'text'}
        note={noteOf(t, step)}
        trailing={
          <AppText variant="label" tone="note">
            {lesson.order}
          </AppText>
        }
        {...((isOpen || isLocked) && { onPress: open })}
      />
    </ListCard>
  );
};
