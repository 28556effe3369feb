// npm runs this when it packs the package or installs it from Git, and both need the build. It also runs it after
// installing a checkout's dependencies, which does not.
import path from 'node:path';
import { ensureDependencies } from './lib/dependencies.mjs';
import { buildServer } from './lib/server.mjs';
import { main, ROOT } from './lib/shell.mjs';
import { ensureWeb } from './lib/web.mjs';

const {
  npm_command: command = '',
  npm_config_global: global,
  npm_config_local_prefix: project = ROOT,
} = process.env;
const isPacking = ['pack', 'publish', 'link'].includes(command);
const isInstalledElsewhere = global === 'true' || path.relative(project, ROOT) !== '';

if (isPacking || isInstalledElsewhere) {
  await main(async () => {
    await ensureDependencies();
    await ensureWeb();
    await buildServer();
  });
}
