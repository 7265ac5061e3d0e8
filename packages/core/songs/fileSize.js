import { Problem } from '../problems/index.js';

export const MEGABYTE = 1024 * 1024;

/** To a tenth, and never 0.0. */
export const formatMegabytes = (size) =>
  Math.max(0.1, size / MEGABYTE).toFixed(1);

export const checkFileSize = (name, size, maxBytes) => {
  if (size <= maxBytes) return;
  const limit = maxBytes / MEGABYTE;
  throw new Problem('common.problems.fileTooLarge', { name, limit });
};
