import { readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { filesUnder } from "../lib/files";
import { APP_DIR, runTool } from "../lib/tools";
import { trimLibraries } from "./trim";

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
const TRIMMED_DIR = join(APP_DIR, "trimmed");

export async function buildWeb(outDir: string): Promise<void> {
  await trimLibraries(TRIMMED_DIR);
  const exported = await runTool("expo", ["export", "--platform", "web", "--output-dir", outDir], {
    cwd: APP_DIR,
    // The web app talks to the server that serves it, whatever address phone builds are given.
    env: { EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: "1", NODE_ENV: "production", TRIMMED_DIR },
  });
  await rm(TRIMMED_DIR, { recursive: true });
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
