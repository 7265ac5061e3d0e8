import { appFiles, disk } from '../testing/fakeFileSystem';
import { offerFile } from '../testing/fakePicker';
import { pickFile } from './picker';

const name = '100% Canción [en vivo].mp3';
const bytes = Uint8Array.of(1, 2, 3);
const pick = (maxBytes) => pickFile({ types: '*/*', maxBytes });

test('a picked file is read, left where it was, and not kept', async () => {
  const original = offerFile({ name, bytes });
  expect(await pick(3)).toEqual({ name, bytes });
  expect([...disk.files.keys()]).toEqual([original]);
});

test.each([3, undefined])(
  'a file over the limit is refused when its size is given as %s',
  async (size) => {
    offerFile({ name, bytes, size });
    await expect(pick(2)).rejects.toMatchObject({
      code: 'common.problems.fileTooLarge',
    });
    expect(appFiles()).toEqual([]);
  },
);

test('closing the picker chooses nothing', async () => {
  expect(await pick(3)).toBeNull();
});
