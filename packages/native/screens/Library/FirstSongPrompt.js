import { useNavigation } from '@react-navigation/native';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { PillButton } from '../../components/PillButton';
import { useTranslator } from '../../hooks/useTranslator';
import { ImportMapsChip } from './OwnSongTools';

const styles = StyleSheet.create({
  fromTop: { alignItems: 'flex-start' },
  buttons: { marginTop: 10 },
});

/** The empty state of own songs, low enough to leave the catalogue in view. */
export const FirstSongPrompt = ({ style }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <Row style={[styles.fromTop, style]}>
      <IconBadge icon={Music} />
      <Column fills gap={0}>
        <AppText role="heading" aria-level={3} variant="strong">
          {t('songs.library.empty.title')}
        </AppText>
        <Note>{t('songs.library.empty.text')}</Note>
        <Row wraps gap={8} style={styles.buttons}>
          <PillButton
            isSmall
            icon={Plus}
            label={t('songs.add.title')}
            onPress={() => navigation.navigate('AddSong')}
          />
          <ImportMapsChip />
        </Row>
      </Column>
    </Row>
  );
};
