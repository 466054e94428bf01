import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { filesUnder } from "../lib/files";
import { APP_DIR, runTool } from "../lib/tools";

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;

export async function buildWeb(outDir: string): Promise<void> {
  const exported = await runTool("expo", ["export", "--platform", "web", "--output-dir", outDir], {
    cwd: APP_DIR,
    // The web app talks to the server that serves it, whatever address phone builds are given.
    env: { EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: "1", NODE_ENV: "production" },
  });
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
