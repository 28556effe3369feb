import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import type { Environment } from '../settings';

/** Bundled before the tests start. From source, each launch would take seconds. */
const PROGRAM = fileURLToPath(new URL('../../../dist/server/main.mjs', import.meta.url));

function launch(args: string[], env: Environment) {
  const child = spawn(process.execPath, [PROGRAM, ...args], { env });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  async function kill(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }
  onTestFinished(async () => void (await kill('SIGKILL')));
  return { child, closed, kill, output: () => output };
}

/** Runs the real command in a process of its own, to its end. */
export async function runCommand(
  args: string[],
  env: Environment,
): Promise<{ code: number | null; output: string }> {
  const { child, closed, output } = launch(args, env);
  await closed;
  return { code: child.exitCode, output: output() };
}

/** Runs the real server in a process of its own, until it is killed or the test ends. */
export async function serveInProcess(env: Environment, args: string[] = []) {
  const { child, closed, kill, output } = launch(args, { PORT: '0', ...env });
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (\S+)\n/.exec(output())?.[1];
      if (address) resolve(address);
    });
    void closed.then(() => reject(new Error(`The server did not start:\n${output()}`)));
  });
  return { url, kill, output };
}
