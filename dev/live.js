// Expo's development server, which reloads on each edit, beside the catalogue.
import { createCatalogueServer, serve } from '@unocho/catalogue/server.js';
import { spawn } from 'node:child_process';

// Not the port of `npm start`, whose offline copy would open in its place.
const port = Number(process.env.PORT ?? 8082);

process.env.EXPO_PUBLIC_CATALOGUE_URL ??= await serve(
  createCatalogueServer(process.env.CATALOGUE_FOLDER),
  { port: 0 },
);

spawn(`npx expo start --web --port ${port}`, {
  cwd: import.meta.dirname,
  shell: true,
  stdio: 'inherit',
}).on('exit', (code) => process.exit(code));
