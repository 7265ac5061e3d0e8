import { CLAVE_DIRECTIONS, CLAVE_TYPES } from '@unocho/core/band';
import { CONTRATIEMPO_MODES, MAIN_MODES } from '@unocho/core/training';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { Group } from '../../components/Group';
import { Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { TargetStrip } from '../../components/round/TargetStrip';
import { useTranslator } from '../../hooks/useTranslator';
import { changeSetup } from '../../stores/trainer';

const ClaveChoice = ({ setup, song }) => {
  const t = useTranslator();
  if (song?.claveType) {
    const clave = t(`lab.clave.${song.claveType}`, {
      direction: song.claveDirection,
    });
    return (
      <AppText tone="note">{t('trainer.setup.knownClave', { clave })}</AppText>
    );
  }
  return (
    <>
      <Row wraps rowGap={1} justify="space-between">
        <ChipChoice
          label={t('lab.claveDirection.label')}
          options={CLAVE_DIRECTIONS}
          labelOf={String}
          value={setup.claveDirection}
          onChange={(claveDirection) => changeSetup({ claveDirection })}
        />
        <ChipChoice
          label={t('lab.claveType.label')}
          options={CLAVE_TYPES}
          labelOf={(type) => t(`lab.claveType.${type}`)}
          value={setup.claveType}
          onChange={(claveType) => changeSetup({ claveType })}
        />
      </Row>
      {song && <Note>{t('trainer.setup.songClave')}</Note>}
    </>
  );
};

export const ModePicker = ({ setup, song }) => {
  const t = useTranslator();
  const isContratiempo = CONTRATIEMPO_MODES.includes(setup.mode);
  const chooseMode = (mode) => changeSetup({ mode });
  return (
    <Group title={t('trainer.setup.mode')}>
      <ChipChoice
        label={t('trainer.setup.mode')}
        options={MAIN_MODES}
        labelOf={(mode) => t(`trainer.modes.${mode}.name`)}
        value={isContratiempo ? 'contratiempo' : setup.mode}
        onChange={chooseMode}
      />
      <Card>
        <AppText aria-live="polite">
          {t(`trainer.modes.${setup.mode}.line`)}
        </AppText>
        <TargetStrip mode={setup.mode} clave={setup} />
        {isContratiempo && (
          <ChipChoice
            label={t('trainer.setup.pattern')}
            options={CONTRATIEMPO_MODES}
            labelOf={(mode) => t(`trainer.modes.${mode}.pattern`)}
            value={setup.mode}
            onChange={chooseMode}
          />
        )}
        {setup.mode === 'claveHits' && (
          <ClaveChoice setup={setup} song={song} />
        )}
      </Card>
    </Group>
  );
};
