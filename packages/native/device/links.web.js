export const openLink = async (link) => {
  // With `noopener`, a blocked tab could not be told from an opened one.
  const tab = window.open(link, '_blank');
  if (tab) tab.opener = null;
  return Boolean(tab);
};
