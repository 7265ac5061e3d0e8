import { fromRoot } from '@unocho/scripts/tasks/run.js';
import base from '../../playwright.config.js';

export default {
  ...base,
  testDir: '.',
  testMatch: 'capture.js',
  outputDir: fromRoot('test-results'),
  timeout: 600_000,
  webServer: { ...base.webServer, cwd: fromRoot() },
  projects: [
    { name: 'en', use: { locale: 'en-GB' } },
    { name: 'es', use: { locale: 'es-ES' } },
    { name: 'readme', testMatch: 'readme.js' },
  ],
};
