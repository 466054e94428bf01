import {
  boardSchema,
  CUSTOM_RANGE,
  daysSchema,
  liveSchema,
  openDays,
  shownDay,
  typedNumber,
} from "@step-league/core";
import { z } from "zod";
import type { App, Context } from "../../context";
import { sendAnswer, toAnswer, type Answer } from "../../http/answer";
import { invalidInput } from "../../http/refusal";
import { PUBLIC } from "../../http/schemas";
import { createVersionedCache } from "../../lib/versionedCache";
import { codeParams, leagueParams, readAsInsider, readByCode, type Reading } from "../leagues/reading";
import { buildBoard } from "./board.view";
import { daysView } from "./days.view";

const MAX_CACHED_BYTES = 32 * 1024 * 1024;
/** An answer also keeps its compressed copy, and a small one the pooled memory around it. */
const cachedBytes = (answer: Answer): number => Math.ceil(answer.body.length * 1.3) + Buffer.poolSize;

const querystring = z.object({ day: typedNumber("Day", 1, CUSTOM_RANGE.durationDays[1]).optional() });

/** The reads that clients poll. Each is built once for each version, and served as bytes. */
export function boardRoutes(app: App, { db }: Context): void {
  const answers = createVersionedCache(MAX_CACHED_BYTES, cachedBytes);

  function boardAnswer(
    reading: Reading,
    asked: number | undefined,
    viewerZone: string | null,
  ): Promise<Answer> {
    const { head, snapshot, audience } = reading;
    const open = openDays(snapshot.league, head.now);
    const dayIndex =
      asked === undefined ? shownDay(snapshot.league, head.now, viewerZone) : askedDay(reading, open, asked);
    // A day opens at midnight with no write, so the open days are part of the version.
    const version = `${head.version} ${head.stepsVersion} ${open.length}`;
    return answers(`${head.id} ${audience} ${dayIndex}`, version, async () => {
      const board = await buildBoard(db, reading, dayIndex);
      return toAnswer(audience === "members" ? board : { board, days: daysView(snapshot) });
    });
  }

  app.get(
    "/leagues/:id/board",
    { schema: { summary: "The Board", params: leagueParams, querystring, response: { 200: boardSchema } } },
    async (request, reply) => {
      const reading = await readAsInsider(request, request.params.id);
      return sendAnswer(reply, await boardAnswer(reading, request.query.day, request.user.timezone));
    },
  );

  app.get(
    "/leagues/:id/days",
    {
      schema: {
        summary: "Every day's goal and outcome",
        params: leagueParams,
        response: { 200: daysSchema },
      },
    },
    async (request, reply) => {
      const { head, snapshot } = await readAsInsider(request, request.params.id);
      const build = async (): Promise<Answer> => toAnswer({ days: daysView(snapshot) });
      return sendAnswer(reply, await answers(`${head.id} days`, head.version, build));
    },
  );

  app.get(
    "/live/:code",
    {
      config: PUBLIC,
      schema: {
        summary: "The public Board and Days",
        params: codeParams,
        querystring,
        response: { 200: liveSchema },
      },
    },
    async (request, reply) => {
      const reading = await readByCode(request, request.params.code);
      return sendAnswer(reply, await boardAnswer(reading, request.query.day, null));
    },
  );
}

/** A day that has closed gives way to the next, so that a client polling it does not break at noon. */
function askedDay({ snapshot: { league }, head }: Reading, open: number[], asked: number): number {
  if (open.includes(asked)) return asked;
  const nearest = open[0] ?? shownDay(league, head.now, null);
  if (asked <= nearest || (league.state === "finished" && asked <= league.durationDays)) return nearest;
  throw invalidInput("day", `Day ${asked} is not open.`);
}
