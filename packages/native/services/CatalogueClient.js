/**
 * What the app asks of a catalogue, and what it hears when it was given none.
 *
 * - `getManifest()` resolves to `{ status: 'ok', manifest }`.
 * - `downloadSong(id)` resolves to `{ status: 'ok', bytes }`.
 */
export const NO_CATALOGUE = {
  getManifest: async () => ({ status: 'unavailable' }),
  downloadSong: async () => ({ status: 'unavailable' }),
};
