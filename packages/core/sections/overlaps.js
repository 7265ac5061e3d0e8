export const MAX_SECTIONS = 500;

export const inSongOrder = (sections) =>
  [...sections].sort(
    (a, b) => a.startCount - b.startCount || a.endCount - b.endCount,
  );

/**
 * Each section that starts inside an earlier one, with the eights they share.
 * Sections that only touch do not overlap.
 */
export const overlapsIn = (sections) => {
  const overlaps = [];
  let first;
  for (const second of inSongOrder(sections)) {
    if (first && second.startCount < first.endCount) {
      const endCount = Math.min(first.endCount, second.endCount);
      overlaps.push({ first, second, startCount: second.startCount, endCount });
    }
    if (!first || second.endCount > first.endCount) first = second;
  }
  return overlaps;
};
