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
// Without that flag, npm links the command to its temporary clone and then deletes the clone.
const isGlobalLinkToClone =
  global === 'true' &&
  '_PACOTE_NO_PREPARE_' in process.env &&
  process.env.npm_config_install_links !== 'true';

if (isPacking || isInstalledElsewhere) {
  await main(async () => {
    if (isGlobalLinkToClone)
      throw new Error('To install a Git URL globally, add --install-links to the npm command.');
    await ensureDependencies();
    await ensureWeb();
    await buildServer();
  });
}
