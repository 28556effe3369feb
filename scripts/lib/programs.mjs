import { existsSync } from 'node:fs';
import path from 'node:path';

/**
 * The first of these commands that is on PATH.
 * @param {string[]} commands
 */
export function findOnPath(...commands) {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return commands
    .flatMap((command) => folders.map((folder) => path.join(folder, command)))
    .find((file) => existsSync(file));
}
