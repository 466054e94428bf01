import { runTool } from "../../../../../scripts/lib/tools";

/** These tests run the built command, as an operator does. */
export async function setup() {
  if (!(await runTool("tsx", ["scripts/build.ts", "server"]))) throw new Error("The server did not build.");
}
