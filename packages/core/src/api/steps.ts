import { z } from "zod";
import { dateField, textField, wholeNumber } from "./fields";

const MAX_DAILY_STEPS = 300_000;

export const stepSourceSchema = z.enum(["phone", "watch", "other"], {
  error: "Source must be phone, watch or other.",
});
export type StepSource = z.infer<typeof stepSourceSchema>;

/** PUT /steps */
export const stepUploadSchema = z.object({
  date: dateField("Date"),
  steps: wholeNumber("Steps", 0, MAX_DAILY_STEPS),
  source: stepSourceSchema,
  /** A product's name, never the device's own, which holds its owner's. */
  sourceName: textField("Source name", 1, 60),
});
export type StepUpload = z.infer<typeof stepUploadSchema>;

export const stepSampleSchema = z.object({
  userId: z.string(),
  date: z.string(),
  steps: z.number(),
  source: stepSourceSchema,
  sourceName: z.string(),
  syncedAt: z.string(),
});
export type StepSample = z.infer<typeof stepSampleSchema>;
