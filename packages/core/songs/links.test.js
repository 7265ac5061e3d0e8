import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Problem } from '../problems/index.js';
import { readLink, serviceOf } from './links.js';

const TRACK = 'https://open.spotify.com/intl-es/track/abc?si=x';

for (const [pasted, service, link = pasted] of [
  [TRACK, 'Spotify'],
  ['https://spotify.link/abc', 'Spotify'],
  ['https://youtu.be/abc?t=30', 'YouTube'],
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
]) {
  test(`"${pasted.slice(0, 30)}" is refused as ${reason}`, () => {
    assert.throws(() => readLink(pasted), {
      code: `songs.problems.link.${reason}`,
    });
  });
}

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
