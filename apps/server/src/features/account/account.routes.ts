import type { App, Context } from "../../context";
import { act } from "../../http/act";
import { NO_CONTENT } from "../../http/schemas";
import { deleteAccount } from "./deletion.service";

export function accountRoutes(app: App, context: Context): void {
  app.delete(
    "/me",
    { schema: { summary: "Delete the account", response: NO_CONTENT } },
    async (request, reply) => {
      await act(context, request, (current) => deleteAccount(context, current));
      return reply.code(204).send();
    },
  );
}
