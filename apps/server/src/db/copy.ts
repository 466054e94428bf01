import { sql, type Kysely } from "kysely";
import { OperatorError } from "../lib/operatorError";
import { openSqlite, readConsistently, type Db } from "./database";
import { migrate } from "./migrate";

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

interface TableShape {
  name: string;
  key: string[];
}

/** Keeps an insert within both engines' limits on parameters, and a page of photos within memory. */
const PAGE_ROWS = 500;

/** The tables that the migrations make, up to `lastMigration`, each after those that it refers to. */
export async function listTables(lastMigration?: string): Promise<TableShape[]> {
  const model = await openSqlite(":memory:");
  await migrate(model, lastMigration);
  const { rows } = await sql<{ name: string; key: string; parents: string }>`
    select t.name,
      (select json_group_array(name order by pk) from pragma_table_info(t.name) where pk > 0) as key,
      (select json_group_array("table") from pragma_foreign_key_list(t.name)) as parents
    from sqlite_schema t where type = 'table' and name not glob 'kysely_*' and name not glob 'sqlite_*'
    order by name`.execute(model);
  await model.destroy();

  const ordered = new Map<string, TableShape>();
  function place(name: string): void {
    const table = rows.find((row) => row.name === name);
    if (!table || ordered.has(name)) return;
    for (const parent of JSON.parse(table.parents) as string[]) place(parent);
    ordered.set(name, { name, key: JSON.parse(table.key) });
  }
  for (const { name } of rows) place(name);
  return [...ordered.values()];
}

/**
 * Copies one state of a database, on either engine, into one that has the same tables and no
 * accounts. All of it arrives or none. Gives the number of rows.
 */
export async function copyRows(
  source: Db,
  target: Db,
  tables: TableShape[],
  onProgress: (share: number) => void,
): Promise<number> {
  return readConsistently(source, (reader) =>
    target.transaction().execute(async (writer) => {
      const [from, to] = [reader, writer] as unknown as [AnyDb, AnyDb];
      await refuseIfInUse(to);
      // A server that was tried on the target has left its heartbeat there.
      for (const { name } of tables.toReversed()) await to.deleteFrom(name).execute();

      let total = 0;
      for (const { name } of tables) total += await countRows(from, name);
      let copied = 0;
      for (const table of tables) {
        for await (const rows of pagesOf(from, table)) {
          await to.insertInto(table.name).values(rows).execute();
          onProgress((copied += rows.length) / total);
        }
      }
      if (copied !== total) throw new Error(`Read ${copied} of ${total} rows, so nothing was copied.`);
      return total;
    }),
  );
}

async function* pagesOf(db: AnyDb, { name, key }: TableShape): AsyncGenerator<Row[]> {
  const columns = sql.join(key.map((column) => sql.id(column)));
  const firstPage = db.selectFrom(name).selectAll().orderBy(columns).limit(PAGE_ROWS);
  let rows = await firstPage.execute();
  while (rows.length > 0) {
    yield rows;
    const last = key.map((column) => rows.at(-1)?.[column]);
    rows = await firstPage.where(sql<boolean>`(${columns}) > (${sql.join(last)})`).execute();
  }
}

/** Leagues and purchases outlive their accounts. */
async function refuseIfInUse(db: AnyDb): Promise<void> {
  for (const table of ["users", "leagues", "purchases"]) {
    if ((await countRows(db, table)) > 0) {
      throw new OperatorError(
        `The target database already holds ${table}. Create an empty one, and use that.`,
      );
    }
  }
}

async function countRows(db: AnyDb, table: string): Promise<number> {
  const query = db.selectFrom(table).select(sql<number>`count(*)`.as("count"));
  return (await query.executeTakeFirstOrThrow()).count;
}
