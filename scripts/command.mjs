// Runs the `trade-planning-journal` command from a checkout, after installing and building what it needs.
import { pathToFileURL } from 'node:url';
import { ensureDependencies } from './lib/dependencies.mjs';
import { buildServer, SERVER_PROGRAM } from './lib/server.mjs';
import { main } from './lib/shell.mjs';
import { ensureWeb } from './lib/web.mjs';

await main(async () => {
  await ensureDependencies();
  if (process.argv[2] === 'serve') await ensureWeb();
  await buildServer();
});

// npm starts scripts in the root, but paths on the command line are relative to where it was typed.
process.chdir(process.env.INIT_CWD ?? '.');
await import(pathToFileURL(SERVER_PROGRAM).href);
