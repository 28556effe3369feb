import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { fromRoot } from './shell.mjs';

const WORKER = 'service-worker.js';
// Browsers offer service workers only on HTTPS and localhost.
const REGISTRATION = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/${WORKER}').catch(console.warn))</script>`;

/** @param {string} folder */
const builtFiles = (folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name !== WORKER && !name.endsWith('.gz') && statSync(path.join(folder, name)).isFile())
    .sort();

/**
 * Makes a web build's page register the service worker. Metro's own page never does, so development is not cached.
 * @param {string} folder
 */
export function registerServiceWorker(folder) {
  const page = path.join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${REGISTRATION}</body>`));
}

/**
 * Writes the service worker that stores a web build's files.
 * @param {string} folder
 */
export async function writeServiceWorker(folder) {
  const entries = builtFiles(folder).map((name) => ({
    url: `/${name.replaceAll(path.sep, '/')}`,
    revision: createHash('sha256')
      .update(readFileSync(path.join(folder, name)))
      .digest('hex')
      .slice(0, 16),
  }));
  const { build } = await import('esbuild');
  await build({
    entryPoints: [fromRoot('mobile/service-worker/index.ts')],
    outfile: path.join(folder, WORKER),
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(entries), 'process.env.NODE_ENV': '"production"' },
    logLevel: 'warning',
  });
}

/**
 * Puts a gzipped copy beside each large file, which the server sends in its place.
 * @param {string} folder
 */
export function compress(folder) {
  for (const name of builtFiles(folder).filter((file) => /\.(js|css|ttf)$/.test(file))) {
    const file = path.join(folder, name);
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}
