import { PostgresAdapter, sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const zero = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);
const user = (column: ColumnDefinitionBuilder) => column.notNull().references('users.id').onDelete('cascade');

interface Tables {
  trades: { records: string; maybe_deleted_at: number | null };
  users: { created_at: number };
  sign_ups: { created_at: number };
}

export async function up(db: Kysely<Tables>): Promise<void> {
  const { schema } = db;
  const text = db.getExecutor().adapter instanceof PostgresAdapter ? sql`text collate "C"` : 'text';
  const statements = [
    schema.alterTable('installation').addColumn('setups_format', 'integer', zero),
    schema.alterTable('installation').addColumn('restored_at', 'bigint', zero),

    schema.alterTable('users').addColumn('checkpoint_id', text, (column) => column.notNull().defaultTo('')),
    schema
      .createTable('checkpoints')
      .addColumn('owner_id', text, user)
      .addColumn('id', text, required)
      .addPrimaryKeyConstraint('checkpoints_key', ['owner_id', 'id']),

    schema.createTable('sign_ups').addColumn('created_at', 'bigint', (column) => column.primaryKey()),
    db
      .insertInto('sign_ups')
      .columns(['created_at'])
      .expression(db.selectFrom('users').select('created_at').distinct()),

    schema
      .createTable('shared_values')
      .addColumn('owner_id', text, (column) => user(column).primaryKey())
      .addColumn('rev', 'bigint', required)
      .addColumn('entries', text, required),

    schema.alterTable('trades').addColumn('maybe_deleted_at', 'bigint'),
    // When the earlier deletions arrived is not known, so their thirty days start now.
    db
      .updateTable('trades')
      .set({ maybe_deleted_at: Date.now() })
      .where('records', 'like', '%"deleted":true%'),
    schema
      .createIndex('trades_maybe_deleted')
      .on('trades')
      .column('maybe_deleted_at')
      .where('maybe_deleted_at', 'is not', null),
  ];
  for (const statement of statements) await statement.execute();
}
