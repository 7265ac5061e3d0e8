import { find } from 'linkifyjs';
import { Problem } from '../problems/index.js';

export const MAX_LINK_TEXT_LENGTH = 4000;

// The more exact host comes first.
const SERVICES = {
  'spotify.com': 'Spotify',
  'spotify.link': 'Spotify',
  'spotify.app.link': 'Spotify',
  'spoti.fi': 'Spotify',
  'music.youtube.com': 'YouTube Music',
  'youtube.com': 'YouTube',
  'youtu.be': 'YouTube',
  'music.apple.com': 'Apple Music',
  'itunes.apple.com': 'Apple Music',
  'soundcloud.com': 'SoundCloud',
  'deezer.com': 'Deezer',
  'deezer.page.link': 'Deezer',
  'tidal.com': 'Tidal',
  'music.amazon.com': 'Amazon Music',
  'bandcamp.com': 'Bandcamp',
};

/** The music service behind a link, or else the name of its site. */
export const serviceOf = (link) => {
  const host = new URL(link).hostname.replace(/^www\./, '');
  const known = Object.keys(SERVICES).find((name) =>
    `.${host}`.endsWith(`.${name}`),
  );
  return SERVICES[known] ?? host;
};

const refusal = (reason, details) =>
  new Problem(`songs.problems.link.${reason}`, details);

/** The https link in pasted text, which may hold a sentence around it. */
export const readLink = (pasted) => {
  if (pasted.length > MAX_LINK_TEXT_LENGTH) {
    throw refusal('tooLong', { limit: MAX_LINK_TEXT_LENGTH });
  }
  // Chat apps wrap links in quotes and in invisible direction marks.
  const text = pasted
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069“”‘’«»]/g, ' ')
    .trim();
  if (!text) throw refusal('required');
  const links = find(text, 'url', { defaultProtocol: 'https' })
    // "Mr.Salsa" or "feat.la" in a title is not a link to a song.
    .filter(({ value }) => value.includes('/'))
    .map(({ href }) => href);
  const secure = links.find(
    (link) => /^https:\/\//i.test(link) && URL.canParse(link),
  );
  if (secure) return new URL(secure).href;
  const hasOtherScheme =
    links.length > 0 || /^(?!https:)[\w+.-]+:\S/i.test(text);
  throw refusal(hasOtherScheme ? 'notHttps' : 'missing');
};
