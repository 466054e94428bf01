import { homeSchema } from "@step-league/core";
import type { App, Context } from "../../context";
import { sendAnswer, toAnswer } from "../../http/answer";
import { readHome } from "./home.service";

export function homeRoutes(app: App, { db }: Context): void {
  app.get(
    "/leagues",
    { schema: { summary: "The user's leagues, and rematches on offer", response: { 200: homeSchema } } },
    async (request, reply) => sendAnswer(reply, toAnswer(await readHome(db, app.leagues, request.user))),
  );
}
