// Every screen, sheet and dialog, for the screenshots and the access tests.
import { translatorFor } from '@unocho/translations';
import { button, openApp, text } from '../support/app.js';
import { counting } from './counting.js';
import { learning } from './learning.js';
import { links } from './links.js';
import { mapping } from './mapping.js';
import { sharing } from './sharing.js';
import { shell } from './shell.js';
import { songs } from './songs.js';
import { training } from './training.js';

/** A scene opens the app once, and calls `show(name)` in each of its states. */
export const SCENES = {
  ...shell,
  ...songs,
  ...sharing,
  ...mapping,
  ...counting,
  ...links,
  ...training,
  ...learning,
};

/** What a scene works with. It names words by key, to play in any language. */
export const stageFor = (page, locale, show) => {
  const t = translatorFor(locale);
  const control = (key, values) => button(page, t(key, values));
  return {
    page,
    t,
    show,
    control,
    open: ({ profile, ...app } = {}) =>
      openApp(page, { ...app, profile: { ...profile, locale } }),
    press: (key, values) => control(key, values).click(),
    /** Presses a control whose name holds the words, such as a row. */
    pick: (role, key, values) =>
      page
        .getByRole(role, { name: t(key, values) })
        .first()
        .click(),
    type: (key, typed) =>
      page
        .getByRole('textbox', { name: t(key), exact: true })
        .or(page.getByRole('searchbox'))
        .fill(typed),
    see: (key, values) => text(page, t(key, values)).first().waitFor(),
  };
};
