import { MANIFEST_NAME } from '@unocho/core/catalogue';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { once } from 'node:events';
import { realpath } from 'node:fs/promises';
import { join } from 'node:path';
import { CONTENT_FOLDER } from './folders.js';

const AUDIO_PATH = /^\/audio\/\w[\w.-]*\.(?:mp3|m4a|wav)$/;

const ALWAYS_ASK = { headers: { 'Cache-Control': 'no-cache' } };
// Audio is named after its content, so a CDN may keep it. A device may not: its
// copy would outlive "Delete all my data".
const KEEP = {
  headers: {
    'Cache-Control': 'no-store',
    'CDN-Cache-Control': 'max-age=31536000, immutable',
  },
};

/** The catalogue as an express app: the manifest and the audio in `folder`. */
export const createCatalogueServer = (folder = CONTENT_FOLDER) => {
  const sendFile = (caching) => async (request, response) => {
    const root = await realpath(folder);
    const path = join(root, request.path);
    // express would follow a symbolic link out of the folder.
    if ((await realpath(path)) !== path) return response.sendStatus(404);
    response.sendFile(request.path, { root, ...caching });
  };

  const refuse = ({ method }, response) =>
    ['GET', 'HEAD'].includes(method)
      ? response.sendStatus(404)
      : response.set('Allow', 'GET, HEAD').sendStatus(405);

  // express's own error page shows paths and a stack.
  const hideError = (error, _, response, next) => {
    if (response.headersSent) return next(error);
    const isMissing = ['ENOENT', 'ENAMETOOLONG'].includes(error.code);
    response
      .set('Cache-Control', 'no-store')
      .sendStatus(error.status ?? (isMissing ? 404 : 500));
  };

  return express()
    .disable('x-powered-by')
    .enable('strict routing')
    .use(cors({ methods: ['GET', 'HEAD'] }))
    .get(`/${MANIFEST_NAME}`, compression(), sendFile(ALWAYS_ASK))
    .get(AUDIO_PATH, sendFile(KEEP))
    .use(refuse, hideError);
};

/** Serves an express app until the process ends, and gives its address. */
export const serve = async (app, { port, host = '127.0.0.1' }) => {
  const server = app.listen(port, host);
  await once(server, 'listening').catch(({ code }) => {
    console.error(
      `Cannot serve on port ${port} (${code}). Set PORT to another.`,
    );
    process.exit(1);
  });
  const name = host === '127.0.0.1' ? 'localhost' : host;
  return `http://${name}:${server.address().port}`;
};
