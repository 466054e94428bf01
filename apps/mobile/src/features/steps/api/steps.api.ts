import { homeSchema, stepSampleSchema, type Home, type StepSample, type StepUpload } from "@step-league/core";
import { api } from "@/shared/api/client";

// The upload queue does its own retrying, and timers may not run in the background.

export const putSteps = (asUser: string, upload: StepUpload): Promise<StepSample> =>
  api.put("/steps", upload, stepSampleSchema, { asUser, retry: false });

export const fetchHome = (asUser: string): Promise<Home> =>
  api.get("/leagues", homeSchema, { asUser, retry: false });
