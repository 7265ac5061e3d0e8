import { VOICE_PATTERNS } from '@unocho/core/audio';
import { voicePatternOf } from '@unocho/core/profile';
import { ChipChoice } from './Chip';
import { Group } from './Group';
import { Column } from './Layout';
import { ToggleRow } from './Toggle';
import { useTranslator } from '../hooks/useTranslator';
import { updateProfile, useProfile } from '../stores/profile';

const PatternChoice = ({ dance }) => {
  const t = useTranslator();
  const profile = useProfile();
  const label = t('count.voice.pattern', {
    dance: t(`common.dances.${dance}`),
  });
  const choose = (pattern) =>
    updateProfile({
      voicePatterns: { ...profile.voicePatterns, [dance]: pattern },
      voiceOn: true,
    });
  return (
    <Group title={label}>
      <ChipChoice
        label={label}
        options={Object.keys(VOICE_PATTERNS)}
        labelOf={(pattern) => t(`count.voice.patterns.${pattern}`)}
        value={voicePatternOf(profile, dance)}
        onChange={choose}
      />
    </Group>
  );
};

/**
 * The count voice and the buzz on 1, with the voice's pattern for one `dance`
 * or else for each of the dancer's.
 */
export const VoiceOptions = ({ dance, children }) => {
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
      {(dance ? [dance] : profile.danceFocus).map((each) => (
        <PatternChoice key={each} dance={each} />
      ))}
      {switchFor('hapticOnOne')}
      {children}
    </Column>
  );
};
