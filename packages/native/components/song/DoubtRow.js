import { formatTime } from '@unocho/core/songs';
import { useTranslator } from '../../hooks/useTranslator';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Row } from '../Layout';

/** A place in a song, with any controls of its own and a button to hear it. */
export const ListenRow = ({ text, onListen, children }) => {
  const t = useTranslator();
  return (
    <Row gap={4} style={{ minHeight: 52, paddingVertical: 4 }}>
      <AppText style={{ flex: 1 }}>{text}</AppText>
      {children}
      {onListen && (
        <Chip
          label={t('marker.check.listen')}
          spokenLabel={`${t('marker.check.listen')}: ${text}`}
          onPress={onListen}
        />
      )}
    </Row>
  );
};

export const DoubtRow = ({ doubt, ...props }) => {
  const t = useTranslator();
  const text = t(`marker.doubts.kinds.${doubt.kind}`, {
    time: formatTime(doubt.startMs),
    // A shared map may come from a later version, with kinds of its own.
    defaults: [{ scope: 'marker.doubts.unknown' }],
  });
  return <ListenRow text={text} {...props} />;
};
