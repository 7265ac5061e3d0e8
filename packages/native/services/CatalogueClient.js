/**
 * What the app asks of a catalogue, and what it hears when it was given none.
 * Neither call rejects.
 *
 * - `getManifest({ signal })` resolves to `{ status: 'ok', entries }`.
 * - `downloadSong(id, { signal, onProgress })` resolves to
 *   `{ status: 'ok', entry, bytes }`, and reports its progress from 0 to 1.
 *
 * Otherwise `status` is unavailable, slow, refused, invalid or cancelled, or
 * for a song, missing or cutOff. Any `cause` beside it goes to the error log.
 */
export const NO_CATALOGUE = {
  getManifest: async () => ({ status: 'unavailable' }),
  downloadSong: async () => ({ status: 'unavailable' }),
};
