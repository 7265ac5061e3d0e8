import { useState } from 'react';
import { DancerFields } from '../../components/DancerFields';
import { Screen } from '../../components/Screen';
import { useTranslator } from '../../hooks/useTranslator';
import { updateProfile, useProfile } from '../../stores/profile';

export const DancerScreen = () => {
  const t = useTranslator();
  const { danceFocus, level } = useProfile();
  const [dancer, setDancer] = useState({ danceFocus, level });
  const change = (changed) => {
    setDancer(changed);
    // With no dance ticked, the last choice of dances stands.
    updateProfile(
      changed.danceFocus.length ? changed : { level: changed.level },
    );
  };
  return (
    <Screen title={t('settings.dancer.title')}>
      <DancerFields dancer={dancer} onChange={change} />
    </Screen>
  );
};
