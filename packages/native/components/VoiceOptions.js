import { VOICE_PATTERNS } from '@unocho/core/audio';
import { ChipChoice } from './Chip';
import { Group } from './Group';
import { Column } from './Layout';
import { ToggleRow } from './Toggle';
import { useTranslator } from '../hooks/useTranslator';
import { updateProfile, useProfile } from '../stores/profile';

/** The count voice, its pattern and the buzz on 1, as saved in the profile. */
export const VoiceOptions = () => {
  const t = useTranslator();
  const profile = useProfile();
  const switchFor = (setting) => (
    <ToggleRow
      title={t(`count.voice.${setting}.title`)}
      note={t(`count.voice.${setting}.note`)}
      isOn={profile[setting]}
      onChange={(isOn) => updateProfile({ [setting]: isOn })}
    />
  );
  return (
    <Column gap={0}>
      {switchFor('voiceOn')}
      <Group title={t('count.voice.pattern')}>
        <ChipChoice
          label={t('count.voice.pattern')}
          options={Object.keys(VOICE_PATTERNS)}
          labelOf={(pattern) => t(`count.voice.patterns.${pattern}`)}
          value={profile.voicePattern}
          onChange={(voicePattern) =>
            updateProfile({ voicePattern, voiceOn: true })
          }
        />
      </Group>
      {switchFor('hapticOnOne')}
    </Column>
  );
};
