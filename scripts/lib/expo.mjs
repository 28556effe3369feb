import { createRequire } from 'node:module';
import { fromRoot, run } from './shell.mjs';

/**
 * Bundles the app with Metro. It needs no network and reports nothing to Expo.
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} [env]
 */
export function expoExport(args, env) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return run(process.execPath, [cli, 'export', '--max-workers', '2', ...args], {
    cwd: fromRoot('mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production', ...env },
  });
}
