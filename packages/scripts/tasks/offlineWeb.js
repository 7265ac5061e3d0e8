import { MEGABYTE } from '@unocho/core/songs';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

/** Adds what a web export needs to open at any address, and with no connection. */
export const makeOfflineReady = async (output) => {
  // Static hosts answer an address that they do not know with this page.
  copyFileSync(join(output, 'index.html'), join(output, '404.html'));

  // Imported here: it takes seconds to load, and a fresh export skips it.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(output, 'sw.js'),
    globDirectory: output,
    // The phones' assets lie among these, with no extension.
    globPatterns: ['**/*.*'],
    globIgnores: ['_expo/static/js/{ios,android}/**', '{404,metadata}.*'],
    maximumFileSizeToCacheInBytes: 20 * MEGABYTE,
    // A name with a hash in it can come from the browser's own cache.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^[^?]*\./],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
};
