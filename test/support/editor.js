import { button, expect, openApp } from './app.js';
import { clicksFor } from './songs.js';
import { storedSongs } from './storage.js';

export const THREE_SECTIONS = [
  ['intro', 0, 4],
  ['cuerpo', 4, 8],
  ['coro', 8, 12],
];

export const band = (page, name, start, end) =>
  button(page, `${name}, eights ${start} to ${end}`);

export const slider = (page, name) =>
  page.getByRole('slider', { name, exact: true });

export const place = (page) => slider(page, 'Place in the song');

export const openEditor = (page, song) =>
  openApp(page, {
    path: `/songs/${song.id}/map`,
    songs: [song],
    files: song.fileUri && clicksFor(song),
  });

/** Saves, and gives what was stored as "intro 0-4, coro 4-8". */
export const saveMap = async (page) => {
  await button(page, 'Save map').click();
  await expect(button(page, 'Edit map')).toBeVisible();
  const [{ sections }] = await storedSongs(page);
  return sections
    .map(
      ({ name, startCount, endCount }) => `${name} ${startCount}-${endCount}`,
    )
    .join(', ');
};

export const centreOf = async (control) => {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** Presses a control and moves sideways, leaving the button down. */
export const pull = async (control, px, steps = 8) => {
  const { mouse } = control.page();
  const { x, y } = await centreOf(control);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + px, y, { steps });
};
