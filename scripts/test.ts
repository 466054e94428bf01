// Runs every check and ends on one line of totals. A failed check that has no tests counts as one.
import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { findChromium, HOW_TO_GET_CHROMIUM } from "./lib/chromium";
import { APP_DIR, ROOT, runTool, type Tool, type ToolOptions } from "./lib/tools";

const REPORT = join(ROOT, "test-results/report.json");
const totals = { passed: 0, failed: 0 };
const notes: string[] = [];

async function check(name: string, tool: Tool, args: string[], options?: ToolOptions): Promise<void> {
  console.log(`\n== ${name}`);
  rmSync(REPORT, { force: true });
  const succeeded = await runTool(tool, args, options);
  const report = existsSync(REPORT) ? JSON.parse(readFileSync(REPORT, "utf8")) : {};
  totals.passed += report.numPassedTests ?? 0;
  if (succeeded) return;
  totals.failed += report.numFailedTests || 1;
  notes.push(`Failed: ${name}`);
}

function vitest(name: string, projects: string[]): Promise<void> {
  const reporting = ["--reporter=default", "--reporter=json", `--outputFile.json=${REPORT}`];
  return check(name, "vitest", ["run", ...projects.map((project) => `--project=${project}`), ...reporting]);
}

function skip(name: string, remedy: string): void {
  notes.push(`Skipped: ${name}. To run them, ${remedy}.`);
  if (process.env.CI) totals.failed++;
}

mkdirSync(join(ROOT, "test-results"), { recursive: true });
await check("ESLint", "eslint", ["--max-warnings=0", "."]);
await check("Types: core, server and scripts", "tsc", ["-p", "."]);
await check("Types: app", "tsc", ["-p", APP_DIR]);
await vitest("Unit tests, and the API on SQLite", ["core", "phone", "*-sqlite"]);

if (process.env.TEST_DATABASE_URL) await vitest("The API on PostgreSQL", ["*-postgres"]);
else
  skip(
    "the PostgreSQL tests",
    "install it (apt install postgresql) and set TEST_DATABASE_URL to a user who may create databases",
  );

await check(
  "The app on iOS and Android (jest-expo)",
  "jest",
  ["--maxWorkers=100%", "--json", `--outputFile=${REPORT}`],
  {
    cwd: APP_DIR,
  },
);

if (findChromium()) await vitest("The app in Chromium", ["e2e"]);
else skip("the Chromium tests", HOW_TO_GET_CHROMIUM);

console.log(["", ...notes, `${totals.passed} passed, ${totals.failed} failed`].join("\n"));
process.exitCode = totals.failed > 0 ? 1 : 0;
