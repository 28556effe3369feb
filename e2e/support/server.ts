import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SERVER_PROGRAM } from '../../scripts/lib/server.mjs';
import { eventually } from './assertions';

export interface ServerOptions {
  /** Settings for the server. A function gets the server's address, for settings that must name it. */
  env?: Record<string, string> | ((url: string) => Record<string, string>);
  /** Flags after `serve`, such as `--demo`. */
  args?: string[];
}

export interface Server {
  /** On `localhost`, because passkeys do not work on an IP address. */
  url: string;
  dataDir: string;
  /** All that it has printed so far. */
  output(): string;
  stop(): Promise<void>;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts the built server with an empty data folder, and none of the settings of the shell around it. */
export async function startServer({ env = {}, args = [] }: ServerOptions = {}): Promise<Server> {
  const port = await freePort();
  const scratch = mkdtempSync(path.join(tmpdir(), 'journal-e2e-'));
  const given = typeof env === 'function' ? env(`http://localhost:${port}`) : env;
  const settings = { PORT: String(port), DATA_DIR: scratch, ...given };
  const url = `http://localhost:${settings.PORT}`;

  const child = spawn(process.execPath, [SERVER_PROGRAM, 'serve', ...args], { env: settings });
  const exited = once(child, 'exit');
  const kill = () => child.kill();
  process.once('exit', kill);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  async function stop() {
    process.off('exit', kill);
    kill();
    await exited;
    rmSync(scratch, { recursive: true, force: true });
  }

  const answers = await eventually(
    async () => child.exitCode === null && (await fetch(`${url}/healthz`)).ok,
  ).catch(() => false);
  if (!answers) {
    await stop();
    throw new Error(`The server did not start:\n${output}`);
  }
  return { url, dataDir: settings.DATA_DIR, output: () => output, stop };
}
