import { sql } from "kysely";
import type { Db } from "../database";

export async function up(db: Db): Promise<void> {
  await sql`create table "walkPlans" (
    id text primary key,
    "userId" text not null references users on delete cascade,
    date text not null,
    walks text not null,
    unique ("userId", date)
  )`.execute(db);
}
