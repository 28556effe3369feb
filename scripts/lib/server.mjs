import { fromRoot } from './shell.mjs';

export const SERVER_PROGRAM = fromRoot('dist/server/main.mjs');

/** Bundles the `trade-planning-journal` command. It takes under a second, so it is never skipped. */
export async function buildServer() {
  const { build } = await import('esbuild');
  await build({
    entryPoints: [fromRoot('api/src/cli/main.ts')],
    outfile: SERVER_PROGRAM,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: ['better-sqlite3', 'pg-native'],
    // The CommonJS packages in the bundle still load Node's own modules with `require`.
    banner: {
      js: [
        '#!/usr/bin/env node',
        "import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);",
      ].join('\n'),
    },
    logLevel: 'warning',
  });
}
