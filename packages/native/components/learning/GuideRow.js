import { DANCES } from '@unocho/core/dances';
import { joinFacts } from '@unocho/core/songs';
import { useNavigation } from '@react-navigation/native';
import Drum from 'lucide-react-native/icons/drum';
import Footprints from 'lucide-react-native/icons/footprints';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import { useLocks } from '../../hooks/useLocks';
import { useTranslator } from '../../hooks/useTranslator';
import { DanceBadge, IconBadge } from '../Badge';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

const TOPIC_ICONS = {
  musicality: Footprints,
  instruments: Drum,
  history: Landmark,
};

export const GuideRow = ({ guide }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const isLocked = useLocks()(guide);
  const { id, topic } = guide;
  return (
    <ListRow
      leading={
        DANCES.includes(id) ? (
          <DanceBadge dance={id} />
        ) : (
          <IconBadge icon={TOPIC_ICONS[topic]} />
        )
      }
      title={t(`learn.guides.list.${id}.title`)}
      note={joinFacts(
        isLocked && t('learn.premium'),
        t(`learn.guides.list.${id}.note`),
      )}
      trailing={isLocked ? <Icon as={Lock} tone="note" size={20} /> : null}
      onPress={() =>
        isLocked
          ? navigation.navigate('Store')
          : navigation.navigate('Guide', { guideId: id })
      }
    />
  );
};
