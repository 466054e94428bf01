import { stepSampleSchema, stepUploadSchema } from "@step-league/core";
import type { App, Context } from "../../context";
import { createUploader } from "./steps.service";

export function stepRoutes(app: App, context: Context): void {
  const upload = createUploader(context);

  app.put(
    "/steps",
    {
      schema: {
        summary: "Send one date's steps; the higher value is kept",
        body: stepUploadSchema,
        response: { 200: stepSampleSchema },
      },
    },
    (request) => upload(request.user.id, request.body),
  );
}
