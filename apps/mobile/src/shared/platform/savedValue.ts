import type { z } from "zod";

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Rejects if storage can't be read, so that what it holds is never overwritten unseen. */
export async function loadValue<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  const text = await storage.getItem(key);
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** A full disk must not stop a sync: the value lives on in memory, and the next save tries again. */
export function saveValue(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value)).catch(() => {});
}
