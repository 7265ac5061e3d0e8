import { useNavigation } from '@react-navigation/native';
import { hasPremium } from '@unocho/core/premium';
import { joinFacts } from '@unocho/core/songs';
import { LANGUAGES } from '@unocho/translations';
import Constants from 'expo-constants';
import Footprints from 'lucide-react-native/icons/footprints';
import Headphones from 'lucide-react-native/icons/headphones';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Watch from 'lucide-react-native/icons/watch';
import { IconBadge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { VoiceOptions } from '../../components/VoiceOptions';
import { useTranslator } from '../../hooks/useTranslator';
import { useWatchStatus } from '../../hooks/useWatchStatus';
import { useEntitlements } from '../../stores/entitlements';
import { updateProfile, useProfile } from '../../stores/profile';
import { DataSettings } from './DataSettings';

export const SettingsScreen = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  const { danceFocus, level, latencyMs, locale } = useProfile();
  const isPremium = useEntitlements(({ entitlements }) =>
    hasPremium(entitlements),
  );
  const watchStatus = useWatchStatus();
  const dances = danceFocus.map((dance) => t(`common.dances.${dance}`));

  const row = (icon, title, note, screen) => (
    <ListRow
      leading={<IconBadge icon={icon} />}
      title={title}
      note={note}
      onPress={screen && (() => navigation.navigate(screen))}
    />
  );
  return (
    <Screen isTab title={t('common.tabs.SettingsTab')}>
      <ListCard>
        {row(
          Footprints,
          t('settings.dancer.title'),
          joinFacts(t(`common.levels.${level}`), dances.join(', ')),
          'Dancer',
        )}
        {row(
          Sparkles,
          t('store.title'),
          t(isPremium ? 'settings.hasPremium' : 'settings.getPremium'),
          'Store',
        )}
      </ListCard>
      <Group title={t('settings.language')}>
        <ChipChoice
          label={t('settings.language')}
          options={Object.keys(LANGUAGES)}
          labelOf={(each) => LANGUAGES[each]}
          value={locale}
          onChange={(chosen) => updateProfile({ locale: chosen })}
        />
      </Group>
      <Group title={t('settings.counting')}>
        <ListCard>
          <VoiceOptions />
        </ListCard>
        <ListCard>
          {row(
            Headphones,
            t('trainer.calibration.title'),
            t('settings.latency', { ms: latencyMs }),
            'Calibration',
          )}
          {row(Watch, t('watch.title'), t(`watch.status.${watchStatus}`))}
        </ListCard>
      </Group>
      <DataSettings />
      <ListCard>
        {row(
          ShieldCheck,
          t('settings.privacy.title'),
          t('settings.privacy.note'),
          'Privacy',
        )}
        {row(
          Info,
          t('settings.credits.title'),
          t('settings.version', { version: Constants.expoConfig?.version }),
          'Credits',
        )}
      </ListCard>
    </Screen>
  );
};
