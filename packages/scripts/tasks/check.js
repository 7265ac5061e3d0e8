// `npm test`. Lint and the build mostly use one core, so each runs beside tests.
import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fromRoot, run } from './run.js';

const cwd = fromRoot();

const inTheOpen = async (command) => {
  const child = spawn(command, { cwd, shell: true, stdio: 'inherit' });
  const [status] = await once(child, 'close');
  return { command, hasPassed: status === 0, output: '' };
};

const heldBack = (command) =>
  new Promise((resolve) =>
    exec(`${command} 2>&1`, { cwd, maxBuffer: Infinity }, (error, output) =>
      resolve({ command, hasPassed: !error, output }),
    ),
  );

const together = async (...runs) => {
  const results = await Promise.all(runs);
  for (const { command, hasPassed, output } of results) {
    process.stdout.write(output);
    if (!hasPassed) console.error(`Failed: ${command}`);
  }
  return results.every(({ hasPassed }) => hasPassed);
};

if (
  (await together(inTheOpen('npm run test:unit'), heldBack('npm run lint'))) &&
  (await together(inTheOpen('npm run test:screens'), heldBack('npm run build')))
)
  run('npm run test:browser');
else process.exitCode = 1;
