import { exportApp } from '@unocho/scripts/tasks/exportApp.js';
import compression from 'compression';
import express from 'express';

const port = Number(process.env.PORT ?? 8081);
const root = exportApp({ folder: 'dev', platforms: ['web'] });

const server = express()
  .use(compression())
  .use(express.static(root))
  // Every screen has an address, and the app reads it.
  .get(/^[^.]*$/, (_, response) => response.sendFile('index.html', { root }))
  .listen(port, '127.0.0.1', (error) => {
    if (error) {
      console.error(
        `Cannot serve on port ${port} (${error.code}). Set PORT to another.`,
      );
      process.exit(1);
    }
    console.log(`Unocho is at http://localhost:${server.address().port}`);
  });
