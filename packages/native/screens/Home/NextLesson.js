import { useNavigation } from '@react-navigation/native';
import {
  kindOf,
  lessonsOf,
  minutesOf,
  nextLessonOf,
} from '@unocho/core/learning';
import { joinFacts } from '@unocho/core/songs';
import Ear from 'lucide-react-native/icons/ear';
import Lock from 'lucide-react-native/icons/lock';
import Pointer from 'lucide-react-native/icons/pointer';
import Trophy from 'lucide-react-native/icons/trophy';
import { IconBadge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { useLearner } from '../../hooks/useLearner';
import { useLessonText } from '../../hooks/useLessonText';
import { useTranslator } from '../../hooks/useTranslator';

const KIND_ICONS = { listening: Ear, tapping: Pointer };

const Upcoming = ({ lesson, isLocked }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const { id, pathId, order } = lesson;
  return (
    <ListRow
      leading={
        <IconBadge icon={isLocked ? Lock : KIND_ICONS[kindOf(lesson)]} />
      }
      title={useLessonText(lesson).title}
      note={joinFacts(
        t(`common.dances.${pathId}`),
        t('learn.next.place', { order, total: lessonsOf(pathId).length }),
        isLocked
          ? t('learn.premium')
          : t('learn.minutes', { minutes: minutesOf(lesson) }),
      )}
      onPress={() =>
        isLocked
          ? navigation.navigate('Store')
          : navigation.navigate('Lesson', { lessonId: id })
      }
    />
  );
};

const AllPassed = ({ pathCount }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconBadge icon={Trophy} tone="good" tint="goodTint" />}
      title={t('learn.next.finished', { count: pathCount })}
      note={t('learn.next.finishedNote')}
      onPress={() => navigation.navigate('LearnTab')}
    />
  );
};

export const NextLesson = () => {
  const t = useTranslator();
  const learner = useLearner();
  const lesson = nextLessonOf(learner);
  return (
    <Group title={t('learn.next.title')}>
      <ListCard>
        {lesson ? (
          <Upcoming lesson={lesson} isLocked={learner.isLocked(lesson)} />
        ) : (
          <AllPassed pathCount={learner.danceFocus.length} />
        )}
      </ListCard>
    </Group>
  );
};
