import { sql } from "kysely";
import type { Db } from "../database";

export async function up(db: Db): Promise<void> {
  await sql`create table journeys (
    id text primary key,
    "userId" text not null references users on delete cascade,
    number integer not null,
    "startName" text not null,
    "destName" text not null,
    "destLat" double precision not null,
    "destLng" double precision not null,
    "routePolyline" text not null,
    "routeMeters" integer not null,
    approximate integer not null,
    "startDate" text not null,
    "startStepsBaseline" integer not null,
    "bonusMeters" integer not null,
    "startedAt" bigint not null,
    "abandonedAt" bigint,
    unique ("userId", number)
  )`.execute(db);
  await sql`create table stops (
    id text primary key,
    "journeyId" text not null references journeys on delete cascade,
    name text not null,
    lat double precision not null,
    lng double precision not null,
    "atMeters" integer not null,
    story text not null
  )`.execute(db);
  await sql`create index "stopsByJourney" on stops ("journeyId")`.execute(db);
}
