import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzipSync } from 'node:zlib';
import { fromRoot } from './shell.mjs';

const WORKER = 'service-worker.js';
// Browsers offer service workers only on HTTPS and localhost.
const REGISTRATION = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/${WORKER}').catch(console.warn))</script>`;

const HAS_HASH = /[.-][0-9a-f]{32}[.@]/;
// The highest quality, 11, takes twice as long and saves 2%.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

/** @param {string} file */
const hashOf = (file) => createHash('sha256').update(readFileSync(file)).digest('hex').slice(0, 16);

/** @param {string} folder */
const builtFiles = (folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(
      (name) => name !== WORKER && !/\.(gz|br)$/.test(name) && statSync(path.join(folder, name)).isFile(),
    )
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
  const entries = builtFiles(folder)
    // Crash reports are not sent offline, so Sentry's code is no use there.
    .filter((name) => !path.basename(name).startsWith('sentry-'))
    .map((name) => ({
      url: `/${name.replaceAll(path.sep, '/')}`,
      // With a revision, the worker would download the bundle a second time instead of taking the browser's copy.
      revision: HAS_HASH.test(name) ? null : hashOf(path.join(folder, name)),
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
 * Puts compressed copies beside each large file, which the server sends in its place. Browsers take Brotli only over
 * HTTPS and from localhost.
 * @param {string} folder
 */
export function compress(folder) {
  const large = builtFiles(folder).filter((name) => /\.(js|css)$/.test(name));
  return Promise.all(
    large.map(async (name) => {
      const file = path.join(folder, name);
      const content = readFileSync(file);
      writeFileSync(`${file}.gz`, gzipSync(content));
      writeFileSync(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
    }),
  );
}
