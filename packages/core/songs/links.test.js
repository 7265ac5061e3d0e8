import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Problem } from '../problems/index.js';
import { readLink, serviceOf, withoutStartTime } from './links.js';

const TRACK = 'https://open.spotify.com/intl-es/track/abc?si=x';
const VIDEO = 'https://youtu.be/abc';

for (const [pasted, service, link = pasted] of [
  [TRACK, 'Spotify'],
  ['https://spotify.link/abc', 'Spotify'],
  [`${VIDEO}?t=42`, 'YouTube', VIDEO],
  [`${VIDEO}🎶`, 'YouTube', VIDEO],
  [`💃🏽${VIDEO}❤️¡oye!`, 'YouTube', VIDEO],
  [`${VIDEO}…`, 'YouTube', VIDEO],
  [`Baile.it/Lista 15\n${VIDEO}`, 'YouTube', VIDEO],
  [`Baile.it/Lista youtu.be/abc`, 'YouTube', VIDEO],
  [`https://baile.example/clase ${VIDEO}`, 'YouTube', VIDEO],
  [`https://open.spotify.com/album/x ${TRACK}`, 'Spotify', TRACK],
  ['https://music.amazon.es/tracks/B01', 'Amazon Music'],
  ['https://music.amazon.com.mx/albums/B01?trackAsin=B02', 'Amazon Music'],
  ['https://music.amazon.example.org/a', 'music.amazon.example.org'],
  ['https://music.apple.com/es/album/son/1?i=2', 'Apple Music'],
  ['https://tidal.com/album/1/track/2', 'Tidal'],
  ['https://soundcloud.com/ana/son?in=ana/sets/clase', 'SoundCloud'],
  ['https://example.org/album/son.mp3?t=key', 'example.org'],
  ['https://youtu.be/ab_c-', 'YouTube'],
  ['https://youtu.be/abc?si=x_', 'YouTube'],
  ['https://music.youtube.com/watch?v=abc&list=1', 'YouTube Music'],
  [
    'HTTPS://Music.Apple.com/es/Son',
    'Apple Music',
    'https://music.apple.com/es/Son',
  ],
  [
    'https://music.apple.com/canción/1',
    'Apple Music',
    'https://music.apple.com/canci%C3%B3n/1',
  ],
  ['https://www.example.org/son_(live)', 'example.org'],
  ['https://notspotify.com/abc', 'notspotify.com'],
  ['youtu.be/abc', 'YouTube', 'https://youtu.be/abc'],
  [`Escucha Son del Puerto\n${TRACK}`, 'Spotify', TRACK],
  [`Salsa.com presents: ${TRACK}.`, 'Spotify', TRACK],
  [`(${TRACK})`, 'Spotify', TRACK],
  [`“${TRACK}”`, 'Spotify', TRACK],
  [`<${TRACK}>`, 'Spotify', TRACK],
  [` \u200e${TRACK}\u200b\r\n`, 'Spotify', TRACK],
]) {
  test(`${JSON.stringify(pasted)} is a link to ${service}`, () => {
    assert.equal(readLink(pasted), link);
    assert.equal(serviceOf(link), service);
  });
}

for (const [pasted, reason] of [
  ['  ', 'required'],
  ['http://example.org/son', 'notHttps'],
  ['javascript:alert(1)', 'notHttps'],
  ['spotify:track:abc', 'notHttps'],
  ['file:///music/son.mp3', 'notHttps'],
  ['https://', 'missing'],
  ['Son del Puerto', 'missing'],
  [TRACK + 'x'.repeat(4000), 'tooLong'],
  [VIDEO + 'ó'.repeat(1000), 'tooLong'],
  ['Baile.it/Lista http://youtu.be/abc', 'notHttps'],
  ['https://open.spotify.com/playlist/abc?si=x', 'notOneSong'],
  ['https://open.spotify.com/intl-es/album/abc', 'notOneSong'],
  ['https://open.spotify.com/artist/abc', 'notOneSong'],
  ['https://www.youtube.com/playlist?list=abc', 'notOneSong'],
  ['https://www.youtube.com/@orquesta', 'notOneSong'],
  ['https://music.apple.com/es/album/son/1', 'notOneSong'],
  ['https://music.amazon.es/albums/B01', 'notOneSong'],
  ['https://soundcloud.com/ana/sets/clase', 'notOneSong'],
]) {
  test(`"${pasted.slice(0, 45)}" is refused as ${reason}`, () => {
    assert.throws(() => readLink(pasted), {
      code: `songs.problems.link.${reason}`,
    });
  });
}

test('a saved link that starts partway opens at 0:00', () => {
  for (const [saved, opened] of [
    [`${VIDEO}?si=x&t=1m2s`, `${VIDEO}?si=x`],
    ['https://soundcloud.com/a/b#t=0:42', 'https://soundcloud.com/a/b'],
    [TRACK, TRACK],
  ]) {
    assert.equal(withoutStartTime(saved), opened);
  }
});

test('any text gives an https link or a reason', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.webUrl(),
    fc.constantFrom('https://', 'a.com', '/', '@', ':99999', '[', '%', 'xn--'),
  );
  const check = (pieces) => {
    try {
      const link = readLink(pieces.join(''));
      return link.startsWith('https://') && serviceOf(link).length > 0;
    } catch (error) {
      return error instanceof Problem;
    }
  };
  fc.assert(fc.property(fc.array(piece), check), { seed: 8, numRuns: 3000 });
});
