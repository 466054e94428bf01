import { readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { filesUnder } from "../lib/files";
import { APP_DIR, runTool } from "../lib/tools";
import { subsetIcons } from "./icons";

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
const ICON_SUBSET_DIR = join(APP_DIR, "icon-subset");

export async function buildWeb(outDir: string): Promise<void> {
  await subsetIcons(ICON_SUBSET_DIR);
  const exported = await runTool("expo", ["export", "--platform", "web", "--output-dir", outDir], {
    cwd: APP_DIR,
    // The web app talks to the server that serves it, whatever address phone builds are given.
    env: { EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: "1", NODE_ENV: "production", ICON_SUBSET_DIR },
  });
  await rm(ICON_SUBSET_DIR, { recursive: true });
  if (!exported) throw new Error("The web app did not build.");
  await Promise.all(
    filesUnder(outDir)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(precompress),
  );
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}
