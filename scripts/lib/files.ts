import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

/** Every file at or below a path, in a fixed order. */
export function filesUnder(path: string, skip: (name: string) => boolean = () => false): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !skip(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), skip));
}
