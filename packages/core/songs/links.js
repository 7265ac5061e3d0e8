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
  'bandcamp.com': 'Bandcamp',
};
// Amazon has a host for each country.
const AMAZON_HOST = /^music\.amazon\.(com|(com?\.)?[a-z]{2})$/;

const COLLECTION_PATH =
  /\/(albums?|(user-)?playlists?|artists?|sets|mix|stations?|channel|user|results|search)(\/|$)|^\/@[^/]+\/?$/;
// Some services name a song as a part of its album.
const SONG_IN_COLLECTION = /\/track\/|[?&](i|trackAsin)=/;

const START_PARAMETERS = ['t', 'start', 'time_continue'];

const knownServiceOf = ({ hostname }) => {
  if (AMAZON_HOST.test(hostname)) return 'Amazon Music';
  const hosts = Object.keys(SERVICES);
  return SERVICES[hosts.find((host) => `.${hostname}`.endsWith(`.${host}`))];
};

/** The music service behind a link, or else the name of its site. */
export const serviceOf = (link) => {
  const url = new URL(link);
  return knownServiceOf(url) ?? url.hostname.replace(/^www\./, '');
};

/** The link that opens a song at 0:00. On other sites, `t` may mean anything. */
export const withoutStartTime = (link) => {
  const url = new URL(link);
  if (!knownServiceOf(url)) return link;
  for (const name of START_PARAMETERS) {
    if (url.searchParams.has(name)) url.searchParams.delete(name);
  }
  if (url.hash.startsWith('#t=')) url.hash = '';
  return url.href;
};

const isCollection = (url) =>
  Boolean(knownServiceOf(url)) &&
  COLLECTION_PATH.test(url.pathname) &&
  !SONG_IN_COLLECTION.test(url.pathname + url.search);

// Chat apps put quotes, emoji and invisible direction marks right beside a link.
const NOT_IN_A_LINK = /[^ -~\p{L}\p{N}\p{Mn}]|\ufe0f/gu;

/** The links in a text, with the one that is likeliest to be the song's first. */
const linksIn = (text) =>
  find(text, 'url', { defaultProtocol: 'https' })
    // "Mr.Salsa" or "feat.la" in a title is not a link to a song.
    .filter(({ value, href }) => value.includes('/') && URL.canParse(href))
    .map(({ value, href }) => {
      const url = new URL(href);
      const signs = [
        value.includes('://'),
        url.protocol === 'https:' && value.includes('://'),
        knownServiceOf(url),
        knownServiceOf(url) && !isCollection(url),
      ];
      return { url, rank: signs.filter(Boolean).length };
    })
    .sort((a, b) => b.rank - a.rank)
    .map(({ url }) => url);

const refusal = (reason) =>
  new Problem(`songs.problems.link.${reason}`, { limit: MAX_LINK_TEXT_LENGTH });

/** The https link to a song in pasted text, which may hold a sentence around it. */
export const readLink = (pasted) => {
  if (pasted.length > MAX_LINK_TEXT_LENGTH) throw refusal('tooLong');
  if (!pasted.trim()) throw refusal('required');
  const text = pasted.replace(NOT_IN_A_LINK, ' ').trim();
  const [url] = linksIn(text);
  if (url?.protocol !== 'https:') {
    const hasOtherScheme = url || /^(?!https:)[\w+.-]+:\S/i.test(text);
    throw refusal(hasOtherScheme ? 'notHttps' : 'missing');
  }
  if (isCollection(url)) throw refusal('notOneSong');
  // An accent takes six characters once it is encoded.
  if (url.href.length > MAX_LINK_TEXT_LENGTH) throw refusal('tooLong');
  return withoutStartTime(url.href);
};
