import { hasOne, latestOnes, pressOne, startOnes } from '@unocho/core/marking';
import Ear from 'lucide-react-native/icons/ear';
import { Notice } from '../../components/Notice';
import { useIsShort } from '../../hooks/useIsShort';
import { useTranslator } from '../../hooks/useTranslator';
import { EveryOnePad } from './EveryOnePad';
import { LiveDots } from './LiveDots';
import { OnePad } from './MusicPad';
import { MoveOne } from './OneRepairs';
import { SongPlayer } from './SongPlayer';
import { tempoHintFor } from './TempoChips';

export const OneStep = (parts) => {
  const t = useTranslator();
  const isShort = useIsShort();
  const { song, marking } = parts;
  const isLink = song.source === 'link';
  const { draft } = marking;
  const tempoHint = tempoHintFor(t, song, marking);
  const hintName = marking.verdict === 'differs' ? 'differs' : 'again';
  return (
    <>
      <SongPlayer {...parts} showsTempo />
      {isLink && latestOnes(draft).length ? (
        <>
          <Notice text={t('marker.ones.why')} />
          <EveryOnePad {...parts} />
        </>
      ) : (
        <>
          <Notice icon={Ear} text={t(`marker.cues.${song.dance}`)} />
          <OnePad
            {...parts}
            hint={t(`marker.one.${hasOne(draft) ? hintName : 'hint'}`)}
            onTap={(ms) =>
              marking.edit(isLink ? startOnes : pressOne, ms, marking.lateMs)
            }
          />
        </>
      )}
      <LiveDots {...parts} />
      <MoveOne marking={marking} kind="outline" isSmall={isShort} />
      {tempoHint && <Notice kind="warning" {...tempoHint} />}
    </>
  );
};
