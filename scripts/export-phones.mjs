// Bundles the app for both phones, which catches imports that only a browser accepts.
import { expoExport } from './lib/expo.mjs';
import { fromRoot, main } from './lib/shell.mjs';

// Hermes's compiler ships for x64 alone on Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await main(() =>
  expoExport([
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    fromRoot('dist/phones'),
    ...bytecode,
  ]),
);
