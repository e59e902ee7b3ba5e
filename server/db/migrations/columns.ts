import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

export const required = (column: ColumnDefinitionBuilder) => column.notNull();

export const ownedBy = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');

export const createTable = (db: Kysely<unknown>, table: string) =>
  db.schema.createTable(table).addColumn('id', 'text', (column) => column.notNull().primaryKey());

export const addIndex = (db: Kysely<unknown>, table: string, columns: string[], name = columns.join('_')) =>
  db.schema.createIndex(`${table}_${name}`).on(table).columns(columns).execute();
