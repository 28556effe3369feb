import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** @param {string[]} parts */
export const fromRoot = (...parts) => path.join(ROOT, ...parts);

/**
 * Progress goes to stderr, so that a command's own output can be piped.
 * @param {string} message
 */
export const progress = (message) => console.error(`› ${message}`);

/**
 * @typedef {object} RunOptions
 * @property {string} [cwd]
 * @property {NodeJS.ProcessEnv} [env]
 * @property {(output: Buffer) => void} [onOutput] Takes what the program prints, which otherwise goes to stderr.
 */

/**
 * Runs a program to its end, and rejects if it fails.
 * @param {string} command
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export async function run(command, args, { cwd = ROOT, env, onOutput } = {}) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: onOutput ? ['ignore', 'pipe', 'pipe'] : ['inherit', process.stderr, 'inherit'],
  });
  if (onOutput) for (const stream of [child.stdout, child.stderr]) stream?.on('data', onOutput);
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) {
    const words = [command, ...args].map((word) => path.basename(word)).join(' ');
    throw new Error(`"${words}" ended with ${signal ?? `status ${code}`}`);
  }
}

/**
 * Runs the npm that started this script. On Windows, `npm` itself is a batch file that needs a shell.
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export function npm(args, options) {
  const cli = process.env.npm_execpath;
  return cli ? run(process.execPath, [cli, ...args], options) : run('npm', args, options);
}

/**
 * Runs a script's work, and ends a failure with its cause in place of a stack trace.
 * @param {() => Promise<unknown>} work
 */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
