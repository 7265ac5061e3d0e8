import { isUsable, lineUp, misfitOf } from '@unocho/core/alignment';
import { runInSlices } from '@unocho/core/slices';
import { formatTime } from '@unocho/core/songs';
import { closeCountAlong } from '../countAlong/session';
import { confirm, showMessage } from '../dialogs';
import { chooseAudio, replaceAudio, replaceWithLink } from '../ownSongs';
import { t } from '../profile';
import { ask, explainingFailure, inTurn, listenToEach } from './sheets';
import { signSongs, soundOfChosen } from './sound';

export const openCheck = (navigation, songId) => {
  navigation.navigate('BeatMarker', { songId, step: 'check' });
  // Or the unchecked count would play on in the dock.
  closeCountAlong();
};

const describeMisfit = (song, audio, fitting) => {
  const { cause, atMs } = misfitOf(fitting);
  return {
    kind: 'misfit',
    title: t(`songs.audio.${cause}.title`),
    text: t(`songs.audio.${cause}.text`, {
      name: audio.name,
      time: formatTime(atMs),
      mapped: formatTime(song.durationMs),
      chosen: formatTime(audio.durationMs),
    }),
  };
};

const offerCheck = () =>
  confirm({
    title: t('songs.audio.guessed.title'),
    text: t('songs.audio.guessed.text'),
    confirmLabel: t('songs.audio.guessed.now'),
    cancelLabel: t('songs.audio.guessed.later'),
  });

const giveAudio = async (unsigned, navigation) => {
  const audio = await chooseAudio();
  // The audio that is here must be signed while it still is.
  const [song] = (audio && (await signSongs([unsigned]))) ?? [];
  if (!song) return;
  const listen = async (_, signal) =>
    runInSlices(lineUp(song, await soundOfChosen(audio)), { signal });
  const [fitting] = (await listenToEach([audio], listen)) ?? [];
  if (!fitting) return;
  const isMisfit = !isUsable(fitting);
  const answer = isMisfit
    ? await ask(describeMisfit(song, audio, fitting))
    : 'use';
  if (answer === 'another') return giveAudio(song, navigation);
  if (!answer) return;
  await replaceAudio(song, audio, fitting.map);
  if (fitting.fit === 'same') {
    showMessage(
      t(song.beatMap ? 'songs.audio.linedUp' : 'songs.audio.inPlace'),
    );
  } else if (isMisfit || (await offerCheck())) openCheck(navigation, song.id);
};

/** Asks for a song's audio, and moves its map onto it. */
export const changeAudio = (song, navigation) =>
  explainingFailure(
    t('songs.audio.failed'),
    () => giveAudio(song, navigation),
    { canRetry: true },
  );

/** Makes a song play from a link, and resolves to whether it did. */
export const changeLink = async (song, link) => {
  // With a signature, the map can go back onto audio later.
  const isSigned = Boolean(await inTurn(() => signSongs([song])));
  if (isSigned) await replaceWithLink(song.id, link);
  return isSigned;
};
