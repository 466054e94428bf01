import { getRandomBytes } from "expo-crypto";

/** Not `randomUUID`, which browsers withhold from a page served over plain HTTP on a home network. */
export function randomId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
