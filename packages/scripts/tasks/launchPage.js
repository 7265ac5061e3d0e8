import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fromRoot } from './run.js';

/** Gives a web export something to show while its bundle loads. */
export const addLaunchStyle = (output) => {
  const path = join(output, 'index.html');
  const style = readFileSync(fromRoot('packages/native/config/launch.css'));
  const page = readFileSync(path, 'utf8');
  writeFileSync(path, page.replace('</head>', `<style>${style}</style>$&`));
};
