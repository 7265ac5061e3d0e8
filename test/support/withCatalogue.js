import { fromRoot } from '@unocho/scripts/tasks/run.js';
import { test as base } from './app.js';
import { makeCatalogue } from './catalogue.js';
import { serveCatalogue } from './catalogueServer.js';

/** A `test` whose app and catalogue come from a `server` of its own. */
export const test = base.extend({
  webFolder: fromRoot('dev/dist'),
  server: async ({ webFolder }, use) => {
    const content = await makeCatalogue();
    const server = await serveCatalogue(content.folder, webFolder);
    await use({ ...server, content });
    server.close();
    content.remove();
  },
  baseURL: ({ server }, use) => use(server.origin),
});
