import { hash, randomBytes } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@step-league/core";
import type { Context } from "../../context";
import { isAnyOf } from "../../db/bulk";
import type { Db } from "../../db/database";
import { batched } from "../../lib/batched";
import { keyBy } from "../../lib/collections";

const IDLE_LIMIT_MS = 90 * DAY_MS;
/** A session's last use is written no more often than this, so that reads stay reads. */
const RENEW_AFTER_MS = HOUR_MS;

export interface SignedInUser {
  id: string;
  timezone: string | null;
  tokenHash: string;
}

export function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

export async function openSession(db: Db, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export async function closeSession(db: Db, user: SignedInUser): Promise<void> {
  await db.deleteFrom("sessions").where("tokenHash", "=", user.tokenHash).execute();
}

export async function forgetIdleSessions(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("lastUsedAt", "<", now - IDLE_LIMIT_MS)
    .execute();
}

/** Asks the database on every call, so that a sign-out holds at once in every process. */
export function createSessionLookup({
  db,
  clock,
  log,
}: Context): (token: string) => Promise<SignedInUser | undefined> {
  const findAll = batched(async (tokenHashes: string[]) => {
    const now = clock();
    const sessions = await db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.userId")
      .select(["users.id", "users.timezone", "tokenHash", "lastUsedAt"])
      .where(isAnyOf(db, "sessions.tokenHash", tokenHashes))
      .where("lastUsedAt", ">=", now - IDLE_LIMIT_MS)
      .execute();
    const aging = sessions.filter((session) => now - session.lastUsedAt > RENEW_AFTER_MS);
    if (aging.length > 0) await renew(aging, now);
    return keyBy(sessions, (session) => session.tokenHash);
  });

  // With a full disk, reading must go on.
  async function renew(sessions: SignedInUser[], now: number): Promise<void> {
    const tokenHashes = sessions.map((session) => session.tokenHash);
    const unlocked = db
      .selectFrom("sessions")
      .select("tokenHash")
      .where(isAnyOf(db, "sessions.tokenHash", tokenHashes))
      .forNoKeyUpdate()
      .skipLocked();
    await db
      .updateTable("sessions")
      .set({ lastUsedAt: now })
      .where("tokenHash", "in", unlocked)
      .execute()
      .catch((error: unknown) => log.warn({ err: error }, "Sessions could not be renewed"));
  }

  return async (token) => {
    const tokenHash = hashToken(token);
    return (await findAll(tokenHash)).get(tokenHash);
  };
}
