import { sql, type RawBuilder, type SqlBool } from "kysely";
import { engineOf, type Db } from "./database";
import type { Tables } from "./tables";

// Lists travel as one parameter, so a statement's text is the same for any number of rows.

type Table = keyof Tables;
type Column<T extends Table> = keyof Tables[T] & string;
type QualifiedColumn = { [T in Table]: `${T}.${Column<T>}` }[Table];

export function isAnyOf(db: Db, column: QualifiedColumn, values: readonly string[]): RawBuilder<SqlBool> {
  return engineOf(db) === "postgres"
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** A `select` that yields these rows, which all have the columns of the first. */
export function selectRows<T extends Table>(
  db: Db,
  table: T,
  rows: readonly Partial<Tables[T]>[],
): RawBuilder<unknown> {
  const columns = columnsOf(rows);
  if (engineOf(db) === "postgres") {
    const json = JSON.stringify(rows);
    return sql`select ${names(columns)} from json_populate_recordset(null::${sql.table(table)}, ${json})`;
  }
  const json = JSON.stringify(rows.map((row) => columns.map((column) => row[column as Column<T>])));
  const values = columns.map((column, index) => sql`value ->> ${sql.lit(index)} as ${sql.ref(column)}`);
  // Without a `where`, SQLite would read a following `on conflict` as part of a join.
  return sql`select ${sql.join(values)} from jsonb_each(${json}) where true`;
}

export async function insertMany<T extends Table>(
  db: Db,
  table: T,
  rows: readonly Tables[T][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = names(columnsOf(rows));
  await sql`insert into ${sql.table(table)} (${columns}) ${selectRows(db, table, rows)}`.execute(db);
}

/** Finds each row by its `keys`, and sets its other columns. */
export async function updateMany<T extends Table>(
  db: Db,
  table: T,
  keys: readonly Column<T>[],
  rows: readonly Partial<Tables[T]>[],
): Promise<void> {
  if (rows.length === 0) return;
  const changes = columnsOf(rows)
    .filter((column) => !keys.includes(column as Column<T>))
    .map((column) => sql`${sql.id(column)} = ${sql.id("given", column)}`);
  const matches = keys.map((key) => sql`${sql.id(table, key)} = ${sql.id("given", key)}`);
  await sql`update ${sql.table(table)} set ${sql.join(changes)}
    from (${selectRows(db, table, rows)}) as given where ${sql.join(matches, sql` and `)}`.execute(db);
}

function columnsOf(rows: readonly object[]): string[] {
  return Object.keys(rows[0] ?? {});
}

function names(columns: string[]): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.id(column)));
}
