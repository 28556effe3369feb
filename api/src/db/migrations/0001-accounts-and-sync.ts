import { randomBytes } from 'node:crypto';
import { PostgresAdapter, sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
/** Deleting an account deletes every row that names it. */
const user = (column: ColumnDefinitionBuilder) => column.notNull().references('users.id').onDelete('cascade');

export async function up(db: Kysely<{ installation: { id_secret: string } }>): Promise<void> {
  const { schema } = db;
  // Compared byte by byte, as SQLite does. Under a language's collation PostgreSQL's indexes are far slower.
  const text = db.getExecutor().adapter instanceof PostgresAdapter ? sql`text collate "C"` : 'text';
  const statements = [
    schema.createTable('installation').addColumn('id_secret', text, key),
    db.insertInto('installation').values({ id_secret: randomBytes(32).toString('base64url') }),

    schema
      .createTable('users')
      .addColumn('id', text, key)
      .addColumn('email', text, (column) => column.unique())
      .addColumn('handle', text, required)
      .addColumn('handle_key', text, (column) => column.notNull().unique())
      .addColumn('epoch', text, required)
      .addColumn('rev', 'bigint', required)
      .addColumn('stored_bytes', 'bigint', required)
      .addColumn('created_at', 'bigint', required),

    schema
      .createTable('sessions')
      .addColumn('token_hash', text, key)
      .addColumn('user_id', text, user)
      .addColumn('expires_at', 'bigint', required),
    schema.createIndex('sessions_by_user').on('sessions').column('user_id'),

    schema
      .createTable('passkeys')
      .addColumn('id', text, key)
      .addColumn('user_id', text, user)
      .addColumn('public_key', text, required)
      .addColumn('counter', 'bigint', required),
    schema.createIndex('passkeys_by_user').on('passkeys').column('user_id'),

    schema
      .createTable('tickets')
      .addColumn('key', text, key)
      .addColumn('payload', text, required)
      .addColumn('expires_at', 'bigint', required),

    schema
      .createTable('counters')
      .addColumn('key', text, key)
      .addColumn('hits', 'integer', required)
      .addColumn('expires_at', 'bigint', required),

    schema
      .createTable('trades')
      .addColumn('owner_id', text, user)
      .addColumn('id', text, required)
      .addColumn('rev', 'bigint', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('records', text, required)
      .addPrimaryKeyConstraint('trades_key', ['owner_id', 'id']),
    schema.createIndex('trades_by_rev').on('trades').columns(['owner_id', 'rev', 'bytes']),

    schema
      .createTable('setups')
      .addColumn('author_id', text, user)
      .addColumn('trade_id', text, required)
      .addColumn('position', text, required)
      .addColumn('fields', text, required)
      .addPrimaryKeyConstraint('setups_key', ['author_id', 'trade_id']),
    schema.createIndex('setups_by_position').on('setups').column('position').unique(),
    schema.createIndex('setups_by_author').on('setups').columns(['author_id', 'position']),

    schema
      .createTable('follows')
      .addColumn('follower_id', text, user)
      .addColumn('followee_id', text, user)
      .addColumn('created_at', 'bigint', required)
      .addPrimaryKeyConstraint('follows_key', ['follower_id', 'followee_id']),
    schema.createIndex('follows_by_followee').on('follows').column('followee_id'),
  ];
  for (const statement of statements) await statement.execute();
}
