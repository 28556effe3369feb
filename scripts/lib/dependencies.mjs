import { existsSync, readFileSync } from 'node:fs';
import { fromRoot, npm, progress, ROOT } from './shell.mjs';

// A script inherits the flags of the npm that runs it, such as those of `npm install --global`.
const HERE = ['--global=false', '--location=project', '--dry-run=false', `--prefix=${ROOT}`];

/** @param {string} file */
const readJson = (file) => JSON.parse(readFileSync(fromRoot(file), 'utf8'));

function matchesLockFile() {
  /** @type {Record<string, { version?: string, optional?: boolean, link?: boolean }>} */
  const packages = readJson('package-lock.json').packages;
  return Object.entries(packages).every(([folder, { version, optional, link }]) => {
    if (optional || !folder.includes('node_modules/')) return true;
    const manifest = `${folder}/package.json`;
    if (!existsSync(fromRoot(manifest))) return false;
    return link || readJson(manifest).version.replace(/^v/, '') === version;
  });
}

/** Installs what the lock file names, unless it is all in place. */
export async function ensureDependencies() {
  if (!matchesLockFile()) {
    progress('Installing dependencies. The first time takes a few minutes.');
    const install = existsSync(fromRoot('node_modules')) ? ['install', '--no-save'] : ['ci'];
    await npm([...install, ...HERE, '--include=dev', '--no-audit', '--no-fund', '--loglevel=error']);
  }
  // An interrupted install leaves every package in place, but SQLite's binding unbuilt.
  if (!existsSync(fromRoot('node_modules/better-sqlite3/build/Release/better_sqlite3.node'))) {
    progress('Building the SQLite binding');
    await npm(['rebuild', 'better-sqlite3', ...HERE]);
  }
}
