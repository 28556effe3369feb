import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export type Engine = 'SQLite' | 'PostgreSQL';

const postgresUrl = process.env.TEST_DATABASE_URL;

/** SQLite, and PostgreSQL too when TEST_DATABASE_URL names a server on which databases may be created. */
export const engines: Engine[] = postgresUrl ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

export interface ScratchDatabase {
  /** The settings that point a server or a command at it. */
  env: { DATA_DIR: string; DATABASE_URL: string };
  drop: () => Promise<void>;
}

/** An empty database of its own, for one test or benchmark. */
export async function createScratchDatabase(engine: Engine): Promise<ScratchDatabase> {
  const folder = await mkdtemp(join(tmpdir(), 'journal-'));
  const removeFolder = () => rm(folder, { recursive: true, force: true });
  if (engine === 'SQLite') return { env: { DATA_DIR: folder, DATABASE_URL: '' }, drop: removeFolder };

  const name = `journal_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    env: {
      DATA_DIR: folder,
      DATABASE_URL: Object.assign(new URL(postgresUrl ?? ''), { pathname: name }).href,
    },
    async drop() {
      await administer(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
