import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const fromRoot = (...path) =>
  join(import.meta.dirname, '../../..', ...path);

/** Runs a command line in the open, and tells whether it succeeded. */
export const attempt = (command, { folder = '.', env } = {}) =>
  spawnSync(command, {
    cwd: fromRoot(folder),
    env: { ...process.env, ...env },
    shell: true,
    stdio: 'inherit',
  }).status === 0;

export const run = (command, options) => {
  if (attempt(command, options)) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
};
