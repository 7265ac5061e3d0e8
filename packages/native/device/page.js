export const setPageLanguage = () => {};

// A phone's navigator moves the screen reader's focus by itself.
export const setPageTitle = () => {};

export const holdFocus = () => () => {};
