import { isCounting, MOST_NUDGE_MS } from '@unocho/core/counting';
import { withOneFrom, withOneThroughout } from '@unocho/core/marking';
import { formatSigned, formatTime, isOwnSong } from '@unocho/core/songs';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { PillButton } from '../../components/PillButton';
import { MenuSheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { roomForText } from '../../config/largeText';
import { buzzForTap } from '../../device/haptics';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslator } from '../../hooks/useTranslator';
import {
  keepResync,
  nudge,
  resyncAt,
  undoResync,
} from '../../stores/countAlong/controls';
import { rejoinAt } from '../../stores/countAlong/join';
import { useCountAlong } from '../../stores/countAlong/state';
import { showMessage } from '../../stores/dialogs';

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: 460, alignSelf: 'center' },
  row: { alignItems: 'stretch' },
  nudge: { minWidth: 158, flexGrow: 1 },
  resync: { ...roomForText(110), flexGrow: 4 },
  moved: { flexGrow: 1 },
});

/** After a re-sync, the ways to undo it or save it. */
export const KeepOffer = () => {
  const t = useTranslator();
  const [isAsking, setAsking] = useState(false);
  const song = useCountAlong((session) => session.song);
  const resyncedAtMs = useCountAlong((session) => session.resyncedAtMs);
  if (resyncedAtMs === null) return null;
  const choice = (key, icon, withOne) => ({
    icon,
    title: t(`count.resync.${key}.title`, { time: formatTime(resyncedAtMs) }),
    note: t(`count.resync.${key}.note`),
    onPress: async () => {
      if (await keepResync(withOne)) showMessage(t('count.resync.kept'));
    },
  });
  return (
    <Row wraps gap={7} rowGap={0}>
      <AppText role="status" variant="label" style={styles.moved}>
        {t('count.resync.moved')}
      </AppText>
      <Chip label={t('common.undo')} onPress={undoResync} />
      {isOwnSong(song) && (
        <Chip label={t('count.resync.keep')} onPress={() => setAsking(true)} />
      )}
      {isAsking && (
        <MenuSheet
          title={t('count.resync.question')}
          items={[
            choice('throughout', MoveHorizontal, withOneThroughout),
            choice('onwards', ArrowRightFromLine, withOneFrom),
          ]}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
};

export const SyncControls = () => {
  const t = useTranslator();
  const isNarrow = useIsNarrow();
  const via = useCountAlong((session) => session.via);
  const nudgeMs = useCountAlong((session) => session.nudgeMs);
  const canResync = useCountAlong(isCounting);

  const resync = (atMs) => {
    buzzForTap();
    (via === 'app' ? resyncAt : rejoinAt)(atMs);
  };

  return (
    <Column gap={6} style={styles.controls}>
      <KeepOffer />
      <Row wraps gap={8} style={styles.row}>
        <Stepper
          label={t('count.nudge.label')}
          caption={t('count.nudge.label')}
          text={t('count.nudge.value', { ms: formatSigned(nudgeMs) })}
          canLower={nudgeMs > -MOST_NUDGE_MS}
          canRaise={nudgeMs < MOST_NUDGE_MS}
          onStep={nudge}
          style={styles.nudge}
        />
        <PillButton
          style={styles.resync}
          kind="accent"
          label={t(isNarrow ? 'count.resync.short' : 'count.resync.label')}
          spokenLabel={t('count.resync.label')}
          isDisabled={!canResync}
          onTap={resync}
        />
      </Row>
    </Column>
  );
};
