import { ensureDependencies } from './lib/dependencies.mjs';
import { main } from './lib/shell.mjs';
import { ensureWeb } from './lib/web.mjs';

await main(async () => {
  await ensureDependencies();
  await ensureWeb();
});
