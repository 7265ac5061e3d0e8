/*
 * A dance brings its usual tempo and clave, except where the dancer has chosen
 * their own. Settings name those in their `chosen` list.
 */

export const DANCE_SETTINGS = ['bpm', 'claveDirection', 'claveType'];

/** The settings after changes that the dancer made. */
export const withChoices = (settings, changes) => ({
  ...settings,
  ...changes,
  chosen: DANCE_SETTINGS.filter(
    (name) => name in changes || settings.chosen.includes(name),
  ),
});

/** The settings with another dance's `usual` ones, but for those chosen. */
export const withUsual = (settings, usual) => ({
  ...settings,
  ...usual,
  ...Object.fromEntries(settings.chosen.map((name) => [name, settings[name]])),
});

/** For settings with no such list: whatever is not usual was chosen. */
export const withUnusualChosen = (settings, usuals) => ({
  ...settings,
  chosen: DANCE_SETTINGS.filter((name) =>
    usuals.every((usual) => usual[name] !== settings[name]),
  ),
});
