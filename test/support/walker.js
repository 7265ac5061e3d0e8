// Somebody who presses anything, in an order that a seed decides.

import { createHash } from 'node:crypto';

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider']
  .map((role) => `[role=${role}]`)
  .concat('button', 'input', 'textarea')
  .join();

const SETTLE_MS = 150;

const TEXTS = [
  '',
  'presión',
  'https://youtu.be/abc',
  '<b>{{title}}</b> %s $& 💃',
  'largo '.repeat(40),
];

/** A number from 0 to 1 that depends on nothing but its arguments. */
const chance = (...causes) =>
  createHash('sha1').update(causes.join()).digest().readUInt32BE() / 2 ** 32;

const oneOf = (choices, share) => choices[Math.floor(share * choices.length)];

const controlsInFront = (selector) => {
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
  return [...(front ?? document).querySelectorAll(selector)].filter(
    (control) =>
      control.checkVisibility({ visibilityProperty: true }) &&
      !control.closest('[aria-hidden=true], [aria-disabled=true]'),
  );
};

const namesOf = (controls) =>
  controls.map(({ ariaLabel, textContent }) => ariaLabel ?? textContent);

const bringUp = (controls, index) => {
  const control = controls[index];
  control.scrollIntoView({ block: 'center', inline: 'center' });
  const isField = control.matches('textarea, input:not([type=checkbox])');
  return { isField, ...control.getBoundingClientRect().toJSON() };
};

// What changes with the music is no part of which control it is.
const keyOf = (name) => name.replace(/\d/g, '').replace(/^Pause$/, 'Play');

const settledControls = async (page, before) => {
  const controls = await page.evaluateHandle(controlsInFront, CONTROLS);
  const names = await controls.evaluate(namesOf);
  const keys = names.map(keyOf).join();
  if (keys && keys === before) return { controls, names };
  await page.waitForTimeout(SETTLE_MS);
  return settledControls(page, keys);
};

const pressSomething = async (page, roll) => {
  const { controls, names } = await settledControls(page);
  // Each control draws its own lot, so one that is late seldom changes the walk.
  const lots = names.map((name) => roll(keyOf(name)));
  const index = lots.indexOf(Math.max(...lots));
  const name = names[index];
  const box = await controls.evaluate(bringUp, index);
  const clickCount = roll('twice') < 0.2 ? 2 : 1;
  const x = box.x + box.width * (0.1 + 0.8 * roll('where'));
  await page.mouse.click(x, box.y + box.height / 2, { clickCount });
  if (!box.isField) return `presses "${name}" ×${clickCount}`;
  const typed = oneOf(TEXTS, roll('text'));
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.press('Delete');
  await page.keyboard.insertText(typed);
  return `types "${typed}" in "${name}"`;
};

/** Takes one step of the walk, and says what it was. */
export const takeStep = async (page, { seed, step, addresses }) => {
  const roll = (what) => chance(seed, step, what);
  const address = oneOf(addresses, roll('address'));
  const [, what, act] =
    [
      [0.06, 'goes back', () => page.goBack()],
      [0.08, 'goes forward', () => page.goForward()],
      [0.09, 'reloads', () => page.reload()],
      [0.11, 'presses Escape', () => page.keyboard.press('Escape')],
      [0.13, 'presses Space', () => page.keyboard.press('Space')],
      [0.17, `opens ${address}`, () => page.goto(address)],
    ].find(([below]) => roll('kind') < below) ?? [];
  if (!act) return pressSomething(page, roll);
  await act();
  if (page.url() === 'about:blank') await page.goto('/');
  return what;
};
