import { exportApp } from './exportApp.js';

const output = await exportApp({
  folder: 'packages/native',
  platforms: ['web', 'ios', 'android'],
});
console.log(`The release bundles are in ${output}`);
