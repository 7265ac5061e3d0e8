import { readSaved, salvageSaved, sequenceOf } from './readSaved.js';

export const SET_ASIDE_FOLDER = 'set-aside';

/**
 * State kept as versioned JSON. Phones cannot overwrite a file atomically, so
 * two files are written in turn and the higher sequence number is the newer.
 * `migrations[n]` turns the state of version n + 1 into that of n + 2.
 */
export const openSavedFile = ({ files, name, schema, migrations = [] }) => {
  const format = { schema, migrations, version: migrations.length + 1 };
  const paths = [`${name}.a.json`, `${name}.b.json`];
  let latest;

  const save = async (state) => {
    const path = paths.find((each) => each !== latest?.path);
    const sequence = (latest?.sequence ?? 0) + 1;
    const { version } = format;
    await files.write(path, JSON.stringify({ sequence, version, state }));
    latest = { path, sequence };
  };

  const copiesNewestFirst = async () => {
    const texts = await Promise.all(paths.map(files.readText));
    return paths
      .map((path, index) => ({ path, text: texts[index] }))
      .filter(({ text }) => text !== null)
      .map((copy) => ({ ...copy, sequence: sequenceOf(copy.text) }))
      .sort((a, b) => b.sequence - a.sequence);
  };

  /** Gives the newest readable state, and why any copy was set aside. */
  const load = async () => {
    const unreadable = [];
    let state = null;
    latest = undefined;
    for (const { path, text, sequence } of await copiesNewestFirst()) {
      const read = readSaved(text, format);
      if (read.state) {
        ({ state } = read);
        latest = { path, sequence };
        break;
      }
      await files.write(`${SET_ASIDE_FOLDER}/${Date.now()}-${path}`, text);
      unreadable.push({ path, ...read });
    }

    const flawed = unreadable.find(({ issues }) => issues);
    if (!state && flawed) {
      state = salvageSaved(flawed, schema);
      if (state) await save(state);
    }
    for (const { path } of unreadable) {
      if (path !== latest?.path) await files.remove(path);
    }
    return { state, fault: unreadable[0]?.fault ?? null };
  };

  return { load, save, version: format.version };
};
