import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export const HOW_TO_GET_CHROMIUM = "install it (apt install chromium) or set CHROMIUM_PATH to any Chrome";

export function findChromium(): string | undefined {
  const onPath = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((dir) => NAMES.map((name) => join(dir, name)));
  return process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
}
