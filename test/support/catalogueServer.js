import { createCatalogueServer } from '@unocho/catalogue/server.js';
import express from 'express';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Serves an express app on a free loopback port, until `close`. */
export const listen = async (app) => {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const port = server.address().port;
  return {
    origin: `http://127.0.0.1:${port}`,
    close: () => server.close().closeAllConnections(),
    reopen: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
};

const sendHalf = (response, file) =>
  response.write(file.subarray(0, file.length / 2));

const sendOver = (durationMs) => (response, file) => {
  const PAUSE_MS = 100;
  const size = Math.ceil((file.length * PAUSE_MS) / durationMs);
  let sent = 0;
  const timer = setInterval(() => {
    response.write(file.subarray(sent, (sent += size)));
    if (sent < file.length) return;
    clearInterval(timer);
    response.end();
  }, PAUSE_MS);
  response.on('close', () => clearInterval(timer));
};

// Each answers in the real server's place, given the file that was asked for.
const FAULTS = {
  silent: () => {},
  refusing: (response) => response.sendStatus(503),
  nonsense: (response) => response.send('<h1>Sign in to this Wi-Fi</h1>'),
  stalled: (response, file) =>
    sendHalf(response.set('Content-Length', file.length), file),
  dropped: (response, file) => {
    FAULTS.stalled(response, file);
    setTimeout(() => response.destroy(), 500);
  },
  // Ends politely, as a proxy does that lost the rest.
  shortened: (response, file) => {
    sendHalf(response, file);
    response.end();
  },
  oversized: (response, file) => response.end(Buffer.concat([file, file])),
  scrambled: (response, file) => response.end(file.reverse()),
  trickling: sendOver(4000),
  crawling: sendOver(600_000),
};

/**
 * The real backend at `url`, beside a web export if one is given. Name a fault
 * in `faults.manifest` or `faults.audio` to make that part misbehave.
 */
export const serveCatalogue = async (folder, webFolder) => {
  const faults = {};
  const misbehave = ({ path }, response, next) => {
    const fault = faults[path.endsWith('.json') ? 'manifest' : 'audio'];
    if (!fault) return next();
    response.set('Cache-Control', 'no-store');
    FAULTS[fault](response, readFileSync(join(folder, path)));
  };
  const app = express().use(
    '/catalogue',
    misbehave,
    createCatalogueServer(folder),
  );
  if (webFolder) {
    // As a static host does: no rewriting, only a page for unknown addresses.
    app.use(express.static(webFolder), (_, response) =>
      response.status(404).sendFile('404.html', { root: webFolder }),
    );
  }
  const server = await listen(app);
  return { ...server, url: `${server.origin}/catalogue`, faults };
};
