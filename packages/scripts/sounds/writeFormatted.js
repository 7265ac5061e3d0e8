import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';

/** Writes generated source the way that the linter wants it. */
export const writeFormatted = async (filepath, source) => {
  const style = await resolveConfig(filepath);
  await writeFile(filepath, await format(source, { ...style, filepath }));
};
