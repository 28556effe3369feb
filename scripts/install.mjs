import { ensureDependencies } from './lib/dependencies.mjs';
import { main } from './lib/shell.mjs';

await main(ensureDependencies);
