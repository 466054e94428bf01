import { copyRows, listTables } from "../db/copy";
import type { Db } from "../db/database";
import { migrate, schemaState } from "../db/migrate";
import { OperatorError } from "../lib/operatorError";
import { showProgress } from "./progress";

/** Copies a database as it is, however old: the next server to start on the copy upgrades it. */
export async function transfer(source: Db, target: Db, task: string): Promise<string> {
  const { last } = await schemaState(source);
  if (!last) throw new OperatorError("There is nothing to copy: no server has used that database.");
  if (((await schemaState(target)).last ?? last) > last) {
    throw new OperatorError(
      "The target's tables are newer than the source's. Create an empty database, and use that.",
    );
  }
  await migrate(target, last);
  const rows = await copyRows(source, target, await listTables(last), showProgress(task));
  return `${rows.toLocaleString("en-US")} rows`;
}
