// What the tag reader does not tell about an MPEG-4 file, which is a tree of boxes.

import { viewOf, wordAt } from '../audio/index.js';
import { sum } from '../numbers/index.js';

export const isMp4 = (bytes) => wordAt(bytes, 4) === 'ftyp';

const boxesIn = (bytes) => {
  const view = viewOf(bytes);
  const boxes = [];
  for (let at = 0, size = 8; size >= 8 && at + 16 <= bytes.length; at += size) {
    const isLong = view.getUint32(at) === 1;
    size = view.getUint32(isLong ? at + 12 : at);
    boxes.push({
      type: wordAt(bytes, at + 4),
      content: bytes.subarray(at + (isLong ? 16 : 8), at + size),
      isCutOff: at + size > bytes.length,
    });
  }
  return boxes;
};

const contentsAt = (bytes, path) =>
  path.split('/').reduce(
    (parents, wanted) =>
      parents
        .flatMap(boxesIn)
        .filter(({ type }) => type === wanted)
        .map(({ content }) => content),
    [bytes],
  );

// These boxes are rows of 32-bit numbers, of which the first is a version and flags.
const numberIn = (box, index) =>
  box?.length >= 4 * index + 4 ? viewOf(box).getUint32(4 * index) : 0;

const countFlags = (box, ...flags) =>
  flags.filter((flag) => numberIn(box, 0) & flag).length;

// It follows two dates, which version 1 makes twice as wide.
const numberAfterDates = (box) => numberIn(box, box?.[0] === 1 ? 5 : 3);

const tracksOf = (bytes, kind) =>
  contentsAt(bytes, 'moov/trak').filter((track) =>
    contentsAt(track, 'mdia/hdlr').some((box) => wordAt(box, 8) === kind),
  );

const sumOfRows = (box, firstIndex, width, valueAt) => {
  const end = Math.min(firstIndex + numberIn(box, 1) * width, box.length / 4);
  let total = 0;
  for (let index = firstIndex; index < end; index += width)
    total += valueAt(index);
  return total;
};

const ticksInRun = (run, usualTicks) =>
  countFlags(run, 0x100)
    ? sumOfRows(
        run,
        2 + countFlags(run, 0x1, 0x4),
        countFlags(run, 0x100, 0x200, 0x400, 0x800),
        (index) => numberIn(run, index),
      )
    : numberIn(run, 1) * usualTicks;

// A track's runs of samples in fragments, each with a sample's usual length.
const runsOf = (bytes, track) => {
  const id = numberAfterDates(contentsAt(track, 'tkhd')[0]);
  const isOwn = (box) => numberIn(box, 1) === id;
  const defaults = contentsAt(bytes, 'moov/mvex/trex').find(isOwn);
  return contentsAt(bytes, 'moof/traf').flatMap((fragment) => {
    const header = contentsAt(fragment, 'tfhd').find(isOwn);
    if (!header) return [];
    const usualTicks = countFlags(header, 0x8)
      ? numberIn(header, 2 + countFlags(header, 0x1, 0x1, 0x2))
      : numberIn(defaults, 3);
    return contentsAt(fragment, 'trun').map((run) => ({ run, usualTicks }));
  });
};

/** Whether the file ends inside its sound or its index. */
export const isMp4CutOff = (bytes) =>
  boxesIn(bytes).some(
    ({ type, isCutOff }) => isCutOff && /mdat|moov/.test(type),
  );

/** Whether it has more than the single frame in which some files keep a cover. */
export const hasMovingPicture = (bytes) =>
  tracksOf(bytes, 'vide').some((track) => {
    const listed = numberIn(contentsAt(track, 'mdia/minf/stbl/stsz')[0], 2);
    return (
      listed + sum(runsOf(bytes, track).map(({ run }) => numberIn(run, 1))) > 1
    );
  });

/** The length of sound that is stored in fragments, or null if it is in one piece. */
export const fragmentedDurationMs = (bytes) => {
  const [track] = tracksOf(bytes, 'soun');
  const runs = track ? runsOf(bytes, track) : [];
  if (!runs.length) return null;
  const ticks = sum([
    ...contentsAt(track, 'mdia/minf/stbl/stts').map((box) =>
      sumOfRows(box, 2, 2, (at) => numberIn(box, at) * numberIn(box, at + 1)),
    ),
    ...runs.map(({ run, usualTicks }) => ticksInRun(run, usualTicks)),
  ]);
  return (1000 * ticks) / numberAfterDates(contentsAt(track, 'mdia/mdhd')[0]);
};
