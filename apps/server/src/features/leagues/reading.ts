import { idField } from "@step-league/core";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import type { App, Context } from "../../context";
import { notFound, Refusal } from "../../http/refusal";
import { requireInsider } from "./access";
import { createCodeLookup, type CodeLookup } from "./codeLookup";
import type { Audience } from "./league.view";
import { createLeagueReader, type LeagueHead, type LeagueReader } from "./reader";
import type { Snapshot } from "./snapshot";

declare module "fastify" {
  interface FastifyInstance {
    leagues: LeagueReader;
    lookUpCode: CodeLookup;
  }
}

export const leagueParams = z.object({ id: idField("League") });
export const codeParams = z.object({ code: z.string() });

/** A league as one request may see it. */
export interface Reading {
  head: LeagueHead;
  snapshot: Snapshot;
  audience: Audience;
}

/** One reader and one limit on wrong codes serve every feature. */
export function shareLeagueReading(app: App, context: Context): void {
  app.decorate("leagues", createLeagueReader(context));
  app.decorate("lookUpCode", createCodeLookup(app, context));
}

export async function readAsInsider(request: FastifyRequest, leagueId: string): Promise<Reading> {
  const { leagues } = request.server;
  const head = await leagues.findById(leagueId);
  if (!head) throw notFound("League");
  const snapshot = await leagues.snapshotOf(head);
  requireInsider(snapshot, request.user.id);
  return unlessStuck({ head, snapshot, audience: "members" });
}

export async function readByCode(request: FastifyRequest, code: string): Promise<Reading> {
  const { server } = request;
  const head = await server.lookUpCode(request, code);
  return unlessStuck({ head, snapshot: await server.leagues.snapshotOf(head), audience: "public" });
}

/** Showing a day as open after its deadline would tell players that they still have time. */
function unlessStuck(reading: Reading): Reading {
  if (!reading.head.stuck) return reading;
  throw new Refusal("UNAVAILABLE", "This league's results are delayed. Steps sent in time will count.");
}
