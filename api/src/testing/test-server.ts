import { onTestFinished } from 'vitest';
import { createServer, type Server } from '../server';
import { readSettings, type Environment } from '../settings';
import { createScratchDatabase, type Engine, type ScratchDatabase } from './databases';

export interface TestServer extends Server {
  env: Environment;
  /** Each line written to the console, logs included. */
  printed: string[];
  /** Moves the server's clock forward. */
  skipAhead: (ms: number) => void;
}

/** An empty database that is dropped when the test ends. */
export async function testDatabase(engine: Engine): Promise<ScratchDatabase['env']> {
  const { env, drop } = await createScratchDatabase(engine);
  onTestFinished(drop);
  return env;
}

/**
 * A server that closes when the test ends, on a database of its own unless `env` has a DATA_DIR:
 * `describe.each(engines)('on %s', (engine) => it('…', async () => { await testServer(engine) }))`.
 */
export async function testServer(
  engine: Engine,
  env: Environment = {},
  options: { demo?: boolean } = {},
): Promise<TestServer> {
  const fullEnv = { PORT: '0', ...(env.DATA_DIR ? {} : await testDatabase(engine)), ...env };
  const printed: string[] = [];
  let offset = 0;
  const server = await createServer(readSettings(fullEnv, options), {
    now: () => Date.now() + offset,
    print: (line) => printed.push(line),
  });
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= server.close());
  onTestFinished(close);
  return { ...server, close, env: fullEnv, printed, skipAhead: (ms) => void (offset += ms) };
}
