import { BAND_TEMPO } from '@unocho/core/band';
import { timeOfEight } from '@unocho/core/beats';
import { DANCES } from '@unocho/core/dances';
import { formatTime, joinFacts } from '@unocho/core/songs';
import { ROUND_RATES, startsOf, suitsMode } from '@unocho/core/training';
import { useState } from 'react';
import { ListCard } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { Group } from '../../components/Group';
import { Note } from '../../components/Note';
import { SongChoice, SongSheet } from '../../components/round/SongSheet';
import { TempoSlider } from '../../components/TempoSlider';
import { useTranslator } from '../../hooks/useTranslator';
import { changeSetup, chooseBand } from '../../stores/trainer';

const A_SONG = 'song';

const SongOptions = ({ setup, song, onChooseAnother }) => {
  const t = useTranslator();
  const names = new Map(startsOf(song).map(({ eight, name }) => [eight, name]));
  const labelOfStart = (eight) =>
    `${names.get(eight) ?? t('trainer.setup.firstOne')} ${formatTime(timeOfEight(song.beatMap, eight))}`;
  return (
    <>
      <ListCard>
        <SongChoice
          song={song}
          lines={2}
          note={joinFacts(
            song.artist,
            t('common.bpm', { bpm: Math.round(song.bpm * setup.rate) }),
          )}
          onPress={onChooseAnother}
        />
      </ListCard>
      <Group title={t('trainer.setup.from')}>
        <ChipChoice
          label={t('trainer.setup.from')}
          options={[...names.keys()]}
          labelOf={labelOfStart}
          value={setup.fromEight}
          onChange={(fromEight) => changeSetup({ fromEight })}
        />
      </Group>
      <Group title={t('trainer.setup.speed')}>
        <ChipChoice
          label={t('trainer.setup.speed')}
          options={ROUND_RATES}
          labelOf={(rate) =>
            t('common.percent', { percent: Math.round(rate * 100) })
          }
          value={setup.rate}
          onChange={(rate) => changeSetup({ rate })}
        />
      </Group>
    </>
  );
};

/** One of the band's grooves at a tempo, or a song from a place at a speed. */
export const MusicPicker = ({ setup, song }) => {
  const t = useTranslator();
  const [isChoosing, setIsChoosing] = useState(false);
  const dances = DANCES.filter((dance) => suitsMode(dance, setup.mode));
  const choose = (music) =>
    music === A_SONG ? setIsChoosing(true) : chooseBand(music);

  return (
    <Group title={t('trainer.setup.music')}>
      <ChipChoice
        label={t('trainer.setup.music')}
        options={[...dances, A_SONG]}
        labelOf={(music) =>
          t(music === A_SONG ? 'trainer.setup.song' : `common.dances.${music}`)
        }
        value={song ? A_SONG : setup.dance}
        onChange={choose}
      />
      {dances.length < DANCES.length && (
        <Note>{t('trainer.setup.claveDances')}</Note>
      )}
      {song ? (
        <SongOptions
          setup={setup}
          song={song}
          onChooseAnother={() => setIsChoosing(true)}
        />
      ) : (
        <TempoSlider
          bpm={setup.bpm}
          {...BAND_TEMPO}
          onChange={(bpm) => changeSetup({ bpm })}
        />
      )}
      {isChoosing && (
        <SongSheet
          mode={setup.mode}
          onChoose={({ id }) => changeSetup({ songId: id, fromEight: 0 })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Group>
  );
};
