import { sql } from "kysely";
import type { Db } from "../database";

export async function up(db: Db): Promise<void> {
  await sql`create table purchases (
    store text not null,
    "transactionId" text not null,
    "userId" text references users on delete set null,
    sku text not null,
    "purchasedAt" bigint not null,
    "expiresAt" bigint,
    revoked integer not null,
    primary key (store, "transactionId")
  )`.execute(db);
  await sql`create index "purchasesByUser" on purchases ("userId")`.execute(db);
  await sql`create table wallets (
    "userId" text primary key references users on delete cascade,
    "leagueProCredits" integer not null check ("leagueProCredits" >= 0),
    "hostProUntil" bigint,
    "supplyDrops" integer not null check ("supplyDrops" >= 0)
  )`.execute(db);
}
