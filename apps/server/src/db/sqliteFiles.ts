import { open } from "node:fs/promises";
import Database from "better-sqlite3";

const LOCK_WAIT_MS = 2000;
/** A connection that is collected as garbage lets go of its lock. */
const locks: Database.Database[] = [];

/** False when another process holds the lock. The system frees it however its holder ends. */
export function lockUntilExit(file: string): boolean {
  const lock = new Database(file, { timeout: LOCK_WAIT_MS });
  try {
    lock.exec("pragma journal_mode = MEMORY; begin exclusive");
    locks.push(lock);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "SQLITE_BUSY") return false;
    throw error;
  }
}

/** Copies one state of a database that may be in use, a little at a time, so that serving goes on. */
export async function snapshotSqlite(
  from: string,
  to: string,
  onProgress?: (share: number) => void,
): Promise<void> {
  const source = new Database(from, { fileMustExist: true });
  const copy = await open(to, "r+");
  let flushing: Promise<unknown> | undefined;
  try {
    // Without a read in progress, SQLite would start the copy again after every write.
    source.exec("begin; select count(*) from sqlite_schema");
    await source.backup(to, {
      progress({ totalPages, remainingPages }) {
        onProgress?.(1 - remainingPages / totalPages);
        // SQLite's own flush at the end blocks the process, so little is left for it. It reports any failure.
        flushing ??= copy.datasync().then(
          () => (flushing = undefined),
          () => undefined,
        );
        return 256;
      },
    });
    onProgress?.(1);
  } finally {
    source.close();
    await copy.close();
  }
}
