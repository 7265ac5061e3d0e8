import { joinFacts } from '@unocho/core/songs';
import { LANGUAGES } from '@unocho/translations';
import Footprints from 'lucide-react-native/icons/footprints';
import { IconBadge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useTranslator } from '../../hooks/useTranslator';
import { updateProfile, useProfile } from '../../stores/profile';
import { DataSettings } from './DataSettings';

export const SettingsScreen = ({ navigation }) => {
  const t = useTranslator();
  const profile = useProfile();
  const dances = profile.danceFocus.map((dance) => t(`common.dances.${dance}`));
  return (
    <Screen isTab title={t('common.tabs.SettingsTab')}>
      <ListCard>
        <ListRow
          leading={<IconBadge icon={Footprints} />}
          title={t('settings.dancer.title')}
          note={joinFacts(
            t(`common.levels.${profile.level}`),
            dances.join(', '),
          )}
          onPress={() => navigation.navigate('Dancer')}
        />
      </ListCard>
      <Group title={t('settings.language')}>
        <ChipChoice
          label={t('settings.language')}
          options={Object.keys(LANGUAGES)}
          labelOf={(locale) => LANGUAGES[locale]}
          value={profile.locale}
          onChange={(locale) => updateProfile({ locale })}
        />
      </Group>
      <DataSettings />
    </Screen>
  );
};
