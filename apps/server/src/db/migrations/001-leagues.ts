import { sql } from "kysely";
import { engineOf, type Db } from "../database";

export async function up(db: Db): Promise<void> {
  // Stores rows in key order, so that a league's rows lie together and a look-up reads one tree.
  const clustered = engineOf(db) === "sqlite" ? "without rowid" : "";
  const statements = [
    `create table users (
      id text primary key,
      email text not null unique,
      "displayName" text not null,
      "photoId" text,
      "healthLinked" integer not null,
      "anonymousOnLive" integer not null,
      timezone text,
      "lastSyncAt" bigint,
      "createdAt" bigint not null
    ) ${clustered}`,
    `create table photos (
      id text primary key,
      "userId" text not null unique references users on delete cascade,
      image bytea not null
    )`,
    `create table sessions (
      "tokenHash" text primary key,
      "userId" text not null references users on delete cascade,
      "lastUsedAt" bigint not null
    ) ${clustered}`,
    `create index "sessionsByUser" on sessions ("userId")`,
    `create table "signInCodes" (
      id text primary key,
      "emailKey" text not null,
      "codeHash" text not null,
      "sentAt" bigint not null
    )`,
    `create index "signInCodesByEmail" on "signInCodes" ("emailKey")`,
    `create table "signInEvents" (
      id text primary key,
      kind text not null,
      "emailKey" text not null,
      ip text not null,
      at bigint not null
    )`,
    `create index "signInEventsByEmail" on "signInEvents" ("emailKey")`,
    `create index "signInEventsByIp" on "signInEvents" (ip, kind, at)`,
    `create table "idempotencyKeys" (
      "userId" text not null references users on delete cascade,
      key text not null,
      request text not null,
      answer text not null,
      at bigint not null,
      primary key ("userId", key)
    )`,

    `create table "joinCodes" (code text primary key) ${clustered}`,
    `create table leagues (
      id text primary key,
      code text not null unique,
      name text not null,
      "hostId" text references users on delete set null,
      mode text not null,
      state text not null,
      "startDate" text not null,
      timezone text not null,
      "durationDays" integer not null,
      "startGoal" integer not null,
      "dailyIncrement" integer not null,
      "playerCap" integer not null,
      "passesPerPlayer" integer not null,
      "proSource" text not null,
      "winnerUnitId" text,
      "closedDays" integer not null,
      "lockedPasses" integer not null,
      "passesUnlockDay" integer not null,
      "joinCount" integer not null,
      "dueAt" bigint,
      version bigint not null,
      "stepsVersion" bigint not null,
      "rematchOfId" text,
      "createdAt" bigint not null
    ) ${clustered}`,
    `create index "leaguesByHost" on leagues ("hostId")`,
    `create index "leaguesByDue" on leagues ("dueAt", id) where "dueAt" is not null`,
    `create unique index "leaguesByRematch" on leagues ("rematchOfId") where "rematchOfId" is not null`,
    `create table units (
      "leagueId" text not null references leagues on delete cascade,
      id text not null,
      name text,
      position integer not null,
      "outOnDay" integer,
      primary key ("leagueId", id)
    ) ${clustered}`,
    `create table memberships (
      "leagueId" text not null references leagues on delete cascade,
      id text not null,
      "userId" text references users on delete set null,
      "unitId" text not null,
      "joinOrder" integer not null,
      "passesLeft" integer not null check ("passesLeft" >= 0),
      "joinedAt" bigint not null,
      "leftAt" bigint,
      primary key ("leagueId", id)
    ) ${clustered}`,
    `create unique index "membershipsByUser" on memberships ("userId", "leagueId")`,
    `create table removals (
      id text primary key,
      "leagueId" text not null references leagues on delete cascade,
      "userId" text not null references users on delete cascade,
      unique ("leagueId", "userId")
    )`,
    `create index "removalsByUser" on removals ("userId")`,

    `create table samples (
      "userId" text not null references users on delete cascade,
      date text not null,
      steps integer not null,
      source text not null,
      "sourceName" text not null,
      "arrivedAt" bigint not null,
      "syncedAt" bigint not null,
      primary key ("userId", date)
    ) ${clustered}`,
    // A league that has started is never deleted, so its record needs no foreign keys to slow the close.
    `create table contributions (
      "leagueId" text not null,
      date text not null,
      "membershipId" text not null,
      steps integer not null,
      source text,
      "sourceName" text,
      "arrivedAt" bigint,
      primary key ("leagueId", date, "membershipId")
    ) ${clustered}`,
    `create table "dayResults" (
      "leagueId" text not null,
      "dayIndex" integer not null,
      "unitId" text not null,
      steps integer not null,
      "totalSteps" integer not null,
      result text not null,
      "payerId" text,
      primary key ("leagueId", "dayIndex", "unitId")
    ) ${clustered}`,
    `create table "closedDays" (
      "leagueId" text not null,
      "dayIndex" integer not null,
      "closesAt" bigint not null,
      survivors integer not null,
      primary key ("leagueId", "dayIndex")
    ) ${clustered}`,
    `create table heartbeat (id integer primary key, at bigint not null)`,
    `create table holds ("from" bigint primary key, until bigint not null)`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
