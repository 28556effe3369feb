import { afterAll, it } from 'vitest';
import { memoryServer } from './server';
import { simulate } from './simulation';

const server = await memoryServer();
afterAll(server.close);

// `npm run bench -- sync-simulation` runs 2,000 other seeds.
it.each(Array.from({ length: 25 }, (_, seed) => seed))(
  'three devices converge through faults, lose nothing and publish nothing private: seed %i',
  (seed) => simulate(server, seed),
);
