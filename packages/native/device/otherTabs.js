// A phone runs one copy of the app, so there is nobody to tell or to hear.

export const HAS_OTHER_TABS = false;

export const tellOtherTabs = () => {};

export const hearOtherTabs = () => {};
