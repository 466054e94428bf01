import { Migrator, type Migration } from "kysely";
import type { Db } from "./database";
import * as leagues from "./migrations/001-leagues";

const MIGRATIONS: Record<string, Migration> = {
  "001-leagues": leagues,
};

export function migratorFor(db: Db): Migrator {
  return new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
}

export async function migrate(db: Db): Promise<void> {
  const { error } = await migratorFor(db).migrateToLatest();
  if (error) throw error;
}
