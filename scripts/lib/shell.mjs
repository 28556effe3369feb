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

/** @typedef {{ cwd?: string, env?: NodeJS.ProcessEnv, stdout?: 'inherit' | 'stderr' }} RunOptions */

/**
 * Runs a program to its end, and rejects if it fails.
 * @param {string} command
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export async function run(command, args, { cwd = ROOT, env, stdout = 'stderr' } = {}) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['inherit', stdout === 'stderr' ? process.stderr : 'inherit', 'inherit'],
  });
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
