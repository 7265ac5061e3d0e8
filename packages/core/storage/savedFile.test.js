import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { openSavedFile } from './savedFile.js';

const schema = v.object({ songs: v.array(v.object({ title: v.string() })) });
const library = (...titles) => ({ songs: titles.map((title) => ({ title })) });
const copyOf = (sequence, state, version = 1) =>
  JSON.stringify({ sequence, version, state });

const diskWith = (contents = {}) => {
  const disk = {
    contents,
    room: Infinity,
    readText: async (path) => contents[path] ?? null,
    readPart: async (path, from, to) =>
      path in contents ? Buffer.from(contents[path]).subarray(from, to) : null,
    write: async (path, text) => {
      contents[path] = text.slice(0, disk.room);
      if (text.length > disk.room) throw new Error('Cut off');
    },
    remove: async (path) => delete contents[path],
    list: async (folder) =>
      Object.keys(contents)
        .filter((path) => path.startsWith(`${folder}/`))
        .map((path) => ({ path })),
    setAside: () =>
      Object.keys(contents)
        .filter((path) => path.startsWith('set-aside/'))
        .map((path) => contents[path]),
  };
  return disk;
};

const launch = async (files, migrations) => {
  const file = openSavedFile({ files, name: 'songs', schema, migrations });
  return { ...file, ...(await file.load()) };
};

test('the last of many saves is what the next launch reads', async () => {
  const disk = diskWith();
  for (const title of ['a', 'b', 'c']) {
    const { save } = await launch(disk);
    await save(library('draft'));
    await save(library(title));
    assert.deepEqual((await launch(disk)).state, library(title));
  }
});

test("a tab learns of another tab's save, and of no save of its own", async () => {
  const disk = diskWith();
  const [mine, theirs] = [await launch(disk), await launch(disk)];
  for (const title of ['a', 'b', 'c']) {
    await mine.save(library(title));
    assert.equal(await mine.hasNewerCopy(), false);
    assert.equal(await theirs.hasNewerCopy(), true);
    await theirs.load();
    assert.equal(await theirs.hasNewerCopy(), false);
  }
});

test('a write cut off at any byte, twice over, leaves the state before it', async () => {
  const next = library('kept', 'new');
  for (let room = 0; room < copyOf(3, next).length; room++) {
    const disk = diskWith();
    const { save } = await launch(disk);
    await save(library());
    await save(library('kept'));
    disk.room = room;
    await assert.rejects(save(next));
    await assert.rejects(save(next));
    disk.room = Infinity;
    assert.deepEqual((await launch(disk)).state, library('kept'));
  }
});

for (const [fault, text] of [
  ['damaged', 'not JSON'],
  ['damaged', copyOf(9, { sngs: [] })],
  ['damaged', copyOf(9, null)],
  ['newer', copyOf(9, library('from the future'), 2)],
]) {
  test(`${text} is reported as ${fault}, and outlives later saves`, async () => {
    const disk = diskWith({ 'songs.a.json': text });
    const opened = await launch(disk);
    assert.deepEqual([opened.state, opened.fault], [null, fault]);
    await opened.save(library('one'));
    await opened.save(library('two'));
    assert.deepEqual(disk.setAside(), [text]);
    assert.deepEqual((await launch(disk)).state, library('two'));
  });
}

test('one damaged record does not hide the others', async () => {
  const state = library('first', 7, 'third');
  const disk = diskWith({
    'songs.a.json': copyOf(1, state),
    'songs.b.json': copyOf(2, state),
  });
  assert.equal((await launch(disk)).fault, 'damaged');
  const again = await launch(disk);
  assert.deepEqual(
    [again.state, again.fault],
    [library('first', 'third'), null],
  );
  assert.equal(disk.setAside().length, 2);
});

test('with no room to set a copy aside, it stays where it is and the other opens', async () => {
  const disk = diskWith({
    'songs.a.json': 'not JSON',
    'songs.b.json': copyOf(1, library('kept')),
  });
  disk.room = 3;
  const { state, save } = await launch(disk);
  assert.deepEqual(state, library('kept'));
  await assert.rejects(save(library()));
  assert.equal(disk.contents['songs.a.json'], 'not JSON');
  assert.deepEqual(disk.setAside(), []);

  disk.room = Infinity;
  await save(library('new'));
  assert.deepEqual(disk.setAside(), ['not JSON']);
  assert.deepEqual((await launch(disk)).state, library('new'));
});

test('an older version goes through each later migration', async () => {
  const migrations = [
    ({ name }) => ({ names: [name] }),
    ({ names }) => library(...names),
  ];
  for (const text of [
    copyOf(1, { name: 'Son' }, 1),
    copyOf(1, { names: ['Son'] }, 2),
  ]) {
    const { state } = await launch(
      diskWith({ 'songs.b.json': text }),
      migrations,
    );
    assert.deepEqual(state, library('Son'));
  }
});

const TO_VERSION_2 = [({ songs }) => ({ songs: [...songs] })];

test('a state that its migration cannot take is damaged', async () => {
  const disk = diskWith({ 'songs.a.json': copyOf(1, { songs: 7 }) });
  assert.equal((await launch(disk, TO_VERSION_2)).fault, 'damaged');
});

const savedByVersion2 = (olderVersion) =>
  diskWith({
    'songs.a.json': copyOf(5, library('first', 'deleted'), olderVersion),
    'songs.b.json': copyOf(6, library('first'), 2),
  });

test('what an older version set aside opens whole once the newer is back', async () => {
  for (const disk of [1, 2].map(savedByVersion2)) {
    assert.equal((await launch(disk)).fault, 'newer');
    await launch(disk);
    const { state, fault } = await launch(disk, TO_VERSION_2);
    assert.deepEqual([state, fault], [library('first'), null]);
    assert.deepEqual(disk.setAside(), []);
  }
});

test('it is joined to what was saved meanwhile, and only once', async () => {
  const disk = savedByVersion2(2);
  await (await launch(disk)).save(library('meanwhile'));
  const { state, save } = await launch(disk, TO_VERSION_2);
  assert.deepEqual(state, library('first', 'meanwhile'));
  assert.ok(disk.setAside().includes(copyOf(6, library('first'), 2)));

  await save(library());
  assert.deepEqual((await launch(disk, TO_VERSION_2)).state, library());
});

// The app is killed in the middle of its nth change to the disk.
const killedAt = (disk, nth) => {
  let changes = 0;
  const dying =
    (change, halfDone) =>
    async (...values) => {
      if (++changes < nth) return change(...values);
      if (changes === nth) await halfDone?.(...values);
      throw new Error('Killed');
    };
  return {
    ...disk,
    write: dying(disk.write, (path, text) =>
      disk.write(path, text.slice(0, 30)),
    ),
    remove: dying(disk.remove),
  };
};

test('a launch that is killed at any step of its repairs loses nothing', async () => {
  for (let nth = 1; nth < 9; nth++) {
    const damaged = diskWith({
      'songs.a.json': copyOf(2, library('first', 7, 'third')),
      'songs.b.json': copyOf(1, library('first', 7)),
    });
    await launch(killedAt(damaged, nth));
    assert.deepEqual((await launch(damaged)).state, library('first', 'third'));

    for (let later = 1; later < 9; later++) {
      const newer = savedByVersion2(2);
      await launch(killedAt(newer, nth));
      await launch(killedAt(newer, later), TO_VERSION_2);
      const { state } = await launch(newer, TO_VERSION_2);
      assert.deepEqual(state.songs[0], { title: 'first' });
    }
  }
});
