import { createCatalogueServer, serve } from './server.js';

const { PORT = 8090, CATALOGUE_HOST, CATALOGUE_FOLDER } = process.env;

const address = await serve(createCatalogueServer(CATALOGUE_FOLDER), {
  port: Number(PORT),
  host: CATALOGUE_HOST,
});
console.log(`The catalogue is at ${address}`);
