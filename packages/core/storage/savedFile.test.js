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
    write: async (path, text) => {
      contents[path] = text.slice(0, disk.room);
      if (text.length > disk.room) throw new Error('Cut off');
    },
    remove: async (path) => delete contents[path],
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

test('with no room to set a copy aside, it stays where it is', async () => {
  const disk = diskWith({ 'songs.a.json': 'not JSON' });
  disk.room = 0;
  await assert.rejects(launch(disk));
  assert.equal(disk.contents['songs.a.json'], 'not JSON');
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
