import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListMusic from 'lucide-react-native/icons/list-music';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badge';
import { HeroCard, ListCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useTranslator } from '../../hooks/useTranslator';

const BENEFITS = { songs: ListMusic, lessons: GraduationCap, guides: BookOpen };

export const PremiumPitch = () => {
  const t = useTranslator();
  return (
    <>
      <HeroCard>
        <IconBadge icon={Sparkles} tone="onColor" tint="button" size={52} />
        <Column gap={2}>
          <AppText role="heading" aria-level={2} variant="title" tone="onColor">
            {t('store.premium')}
          </AppText>
          <AppText tone="onColorNote">{t('store.pitch')}</AppText>
        </Column>
      </HeroCard>
      <ListCard>
        {Object.entries(BENEFITS).map(([name, icon]) => (
          <ListRow
            key={name}
            leading={<IconBadge icon={icon} />}
            title={t(`store.benefits.${name}.title`)}
            note={t(`store.benefits.${name}.note`)}
          />
        ))}
      </ListCard>
    </>
  );
};
