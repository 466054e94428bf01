// Bundles the app for both phones, which catches imports that only the web accepts.
import { mkdtempSync, rmSync } from "node:fs";
import { join } from "node:path";
import { APP_DIR, ROOT, runTool } from "./lib/tools";

const outDir = mkdtempSync(join(ROOT, "node_modules/.phone-bundles-"));
// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
const bundled = await runTool(
  "expo",
  ["export", "--platform", "ios", "--platform", "android", "--output-dir", outDir, ...bytecode],
  { cwd: APP_DIR },
);
rmSync(outDir, { recursive: true });
process.exitCode = bundled ? 0 : 1;
