export const SET_ASIDE_FOLDER = 'set-aside';

// A newer copy's name ends in its version, and the sequence opened in its stead.
const AWAITING = /\.v(\d+)-over-(\d+)\.json$/;

/** Where an unreadable copy goes, when the copy `opened` takes its place. */
export const asidePathOf = ({ path, fault, version }, opened) => {
  const aside = `${SET_ASIDE_FOLDER}/${Date.now()}-${path}`;
  const ending = `.v${version}-over-${opened?.sequence ?? 0}.json`;
  return fault === 'newer' ? aside.replace(/\.json$/, ending) : aside;
};

/** The copies of a store that were waiting for this version. */
export const findAwaiting = async (files, name, version) => {
  if (version === 1) return [];
  return (await files.list(SET_ASIDE_FOLDER)).flatMap(({ path }) => {
    const [, needs, over] = path.match(AWAITING)?.map(Number) ?? [];
    const isReadable = path.includes(`-${name}.`) && needs <= version;
    return isReadable ? { path, version: needs, over } : [];
  });
};

/** Keeps a copy aside for good, so that it is never taken back twice. */
export const stopAwaiting = async (files, { path, text }) => {
  await files.write(path.replace(AWAITING, '.json'), text);
  await files.remove(path);
};
