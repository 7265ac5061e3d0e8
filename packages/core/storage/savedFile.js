import { mergeStates } from './merge.js';
import { readSaved, salvageSaved, sequenceOf } from './readSaved.js';
import { asidePathOf, findAwaiting, stopAwaiting } from './setAside.js';

// The sequence number is written first, and a library can be megabytes long.
const SEQUENCE_BYTES = 64;

/**
 * State kept as versioned JSON. Phones cannot overwrite a file atomically, so
 * two files are written in turn and the higher sequence number is the newer.
 * `migrations[n]` turns the state of version n + 1 into that of n + 2, and
 * `onError` hears of what went wrong without stopping a load.
 */
export const openSavedFile = ({
  files,
  name,
  schema,
  migrations = [],
  onError,
}) => {
  const version = migrations.length + 1;
  const paths = [`${name}.a.json`, `${name}.b.json`];
  let latest;
  // Copies that must be set aside before anything is written in their place.
  let unreadable = [];

  const copyUnreadable = async () => {
    for (const { asidePath, text } of unreadable) {
      await files.write(asidePath, text).catch(async (error) => {
        await files.remove(asidePath);
        throw error;
      });
    }
  };

  const removeUnreadable = async () => {
    unreadable = unreadable.filter(({ path }) => path !== latest?.path);
    for (const { path } of unreadable) await files.remove(path);
    unreadable = [];
  };

  const nextPath = () => paths.find((path) => path !== latest?.path);

  const save = async (state) => {
    await copyUnreadable();
    const path = nextPath();
    const sequence = (latest?.sequence ?? 0) + 1;
    await files.write(path, JSON.stringify({ sequence, version, state }));
    latest = { path, sequence };
    await removeUnreadable();
  };

  // Gives the newest copy that is whole, and the newer ones that are not.
  const openNewest = async (places) => {
    const texts = await Promise.all(
      places.map(({ path }) => files.readText(path)),
    );
    const copies = places
      .map((place, index) => ({ ...place, text: texts[index] }))
      .filter(({ text }) => text !== null)
      .map((copy) => ({ ...copy, sequence: sequenceOf(copy.text) }))
      .sort((a, b) => b.sequence - a.sequence);
    const failed = [];
    for (const copy of copies) {
      const read = readSaved(copy.text, { schema, migrations, version });
      if (read.state) return { opened: { ...copy, ...read }, failed, copies };
      failed.push({ ...copy, ...read });
    }
    return { failed, copies };
  };

  // What an older version had to set aside, joined to what was saved since.
  const takeBack = async (since) => {
    const awaiting = await findAwaiting(files, name, version);
    const { opened, failed, copies } = await openNewest(awaiting);
    if (!opened) return since;
    const isUntouched = opened.over === (latest?.sequence ?? 0);
    const state = isUntouched
      ? opened.state
      : mergeStates(undefined, since ?? undefined, opened.state);
    await save(state);
    const isSpent = (copy) =>
      isUntouched && !failed.length && copy.version === opened.version;
    await Promise.allSettled(
      copies.map((copy) =>
        isSpent(copy) ? files.remove(copy.path) : stopAwaiting(files, copy),
      ),
    );
    return state;
  };

  /** Gives the newest readable state, and why any copy was set aside. */
  const load = async () => {
    const { opened, failed } = await openNewest(
      paths.map((path) => ({ path })),
    );
    unreadable = failed.map((copy) => ({
      ...copy,
      asidePath: asidePathOf(copy, opened),
    }));
    for (const { path, fault, cause } of failed) {
      onError?.(new Error(`${path} is ${fault}`, { cause }));
    }
    const flawed = !opened && failed.find(({ issues }) => issues);
    const salvaged = flawed ? salvageSaved(flawed, schema) : null;
    const source = salvaged ? flawed : opened;
    latest = source && { path: source.path, sequence: source.sequence };
    let state = opened?.state ?? salvaged;
    try {
      if (salvaged) await save(salvaged);
      else await copyUnreadable().then(removeUnreadable);
      state = await takeBack(state);
    } catch (error) {
      // A full disk must not lock the user out. The next save or launch retries.
      onError?.(error);
    }
    return { state, fault: failed[0]?.fault ?? null };
  };

  /** Whether anyone else has saved since this last loaded or saved. */
  const hasNewerCopy = async () => {
    const start = await files.readPart(nextPath(), 0, SEQUENCE_BYTES);
    return (
      start !== null &&
      sequenceOf(new TextDecoder().decode(start)) > (latest?.sequence ?? 0)
    );
  };

  return { load, save, hasNewerCopy, version };
};
