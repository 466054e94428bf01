import { sessionSchema } from "@step-league/core";
import { api } from "@/shared/api/client";
import { endSession, startSession } from "@/state/session.store";

export function requestCode(email: string): Promise<void> {
  return api.post("/auth/code", { email }, null, { anonymous: true });
}

export async function signIn(email: string, code: string): Promise<void> {
  await startSession(await api.post("/auth/verify", { email, code }, sessionSchema, { anonymous: true }));
}

/** Signs this device out even when the server can't be told. */
export async function signOut(): Promise<void> {
  await api.post("/auth/sign-out", {}, null, { retry: false }).catch(() => undefined);
  await endSession("chosen");
}
