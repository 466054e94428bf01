import swagger from "@fastify/swagger";
import { refusalSchema } from "@step-league/core";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";
import { version } from "../../../../package.json";
import type { App } from "../context";
import { HIDDEN } from "./schemas";

const FILE = { 200: { description: "A file", content: { "*/*": { schema: z.file() } } } };

/** Serves /openapi.json, which describes every route that is added afterwards. */
export async function describeRoutes(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Step Challenge League", version },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
    },
    transform: (operation) =>
      jsonSchemaTransform({
        ...operation,
        schema: {
          ...operation.schema,
          security: operation.route.config?.public ? [] : [{ token: [] }],
          response: {
            ...(operation.schema?.response ?? FILE),
            default: refusalSchema.describe("A refusal"),
          },
        },
      }),
  });
  app.get("/openapi.json", HIDDEN, async () => app.swagger());
}
