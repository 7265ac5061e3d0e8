import Constants from 'expo-constants';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { AppText } from '../../components/AppText';
import { HeroCard, ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { openLink } from '../../device/links';
import { useTranslator } from '../../hooks/useTranslator';

const LICENCES = {
  instruments: 'https://opensource.org/license/mit',
  voice: 'https://creativecommons.org/licenses/by-sa/3.0/',
  type: 'https://openfontlicense.org/',
  decoder: 'https://ffmpeg.org/legal.html',
};

export const CreditsScreen = () => {
  const t = useTranslator();
  return (
    <Screen title={t('settings.credits.title')}>
      <HeroCard>
        <Column gap={0}>
          <AppText variant="display" tone="onColor">
            Unocho
          </AppText>
          <AppText tone="onColor">{t('settings.credits.name')}</AppText>
        </Column>
        <AppText variant="capitals" tone="onColorNote">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </HeroCard>
      <ListCard>
        {Object.entries(LICENCES).map(([name, link]) => (
          <ListRow
            key={name}
            title={t(`settings.credits.${name}.title`)}
            note={t(`settings.credits.${name}.note`)}
            trailing={<Icon as={ExternalLink} tone="faint" size={18} />}
            onPress={() => openLink(link)}
          />
        ))}
      </ListCard>
    </Screen>
  );
};
