import { afterAll, describe, it } from 'vitest';
import { createScratchDatabase, engines } from '../../api/src/testing/databases';
import { memoryServer } from './server';
import { simulate } from './simulation';

// `npm run bench -- sync-simulation` runs 2,000 other seeds, and 200 on PostgreSQL.
const SEEDS = { SQLite: 20, PostgreSQL: 3 };

describe.each(engines)('three devices on a faulty network, with a server on %s', async (engine) => {
  const { env, drop } = await createScratchDatabase(engine);
  const server = await memoryServer(env);
  afterAll(() => server.close().then(drop));

  it.each(Array.from({ length: SEEDS[engine] }, (_, seed) => seed))(
    'converge, lose nothing and publish nothing private: seed %i',
    (seed) => simulate(server, seed),
  );
});
