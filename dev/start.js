import { createCatalogueServer, serve } from '@unocho/catalogue/server.js';
import { exportApp } from '@unocho/scripts/tasks/exportApp.js';
import compression from 'compression';
import express from 'express';

// A benchmark serves another build with WEB_FOLDER.
const root =
  process.env.WEB_FOLDER ??
  (await exportApp({ folder: 'dev', platforms: ['web'] }));

const app = express()
  .use('/catalogue', createCatalogueServer(process.env.CATALOGUE_FOLDER))
  .use(compression())
  .use(express.static(root))
  // Every screen has an address, and the app reads it.
  .get(/^[^.]*$/, (_, response) => response.sendFile('index.html', { root }));

const address = await serve(app, { port: Number(process.env.PORT ?? 8081) });
console.log(`Unocho is at ${address}`);
