import { onTestFinished } from "vitest";
import { startTestServer, type TestServer, type TestServerOptions } from "./harness";

/** A server of the running test's own, closed when the test ends. */
export async function serverForTest(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** For `toMatchObject` on an answer. */
export function refusal(status: number, code: string, more: object = {}) {
  return { status, body: { code, ...more } };
}
