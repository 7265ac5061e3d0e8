// Runs before every npm script, so it imports nothing that needs installing.
import { statSync, utimesSync } from 'node:fs';
import { fromRoot, run } from './run.js';

const installed = fromRoot('node_modules/.package-lock.json');
const installedAt = statSync(installed, { throwIfNoEntry: false })?.mtimeMs;

if (!(installedAt >= statSync(fromRoot('package-lock.json')).mtimeMs)) {
  console.log('Installing the packages…');
  run(`npm ${installedAt ? 'install --no-save' : 'ci'} --include=dev`);
  utimesSync(installed, new Date(), new Date());
}
