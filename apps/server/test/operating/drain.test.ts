import { once } from "node:events";
import { request } from "node:http";
import { connect } from "node:net";
import { json } from "node:stream/consumers";
import { expect, test } from "vitest";
import { createClient } from "../client";
import { createSite } from "./support/site";

test("SIGTERM answers the request in progress, takes no new one, and waits for no idle connection", async () => {
  const site = await createSite();
  const server = await site.serve();
  const { token } = await server.signIn("Ana");
  const unused = connect(Number(new URL(server.url).port), "127.0.0.1").resume();
  await once(unused, "connect");

  const slow = request(`${server.url}/me`, {
    method: "PATCH",
    headers: { authorization: `Bearer ${token}`, "content-type": "application/json", expect: "100-continue" },
  });
  slow.flushHeaders();
  await once(slow, "continue");

  void server.stop("SIGTERM");
  await once(unused, "close");
  await expect(server.guest.get("/health")).rejects.toThrow();
  // A second signal, as Ctrl-C under npm sends, cuts nothing short.
  void server.stop("SIGINT");
  slow.end(JSON.stringify({ displayName: "Ana Late" }));
  const [response] = await once(slow, "response");
  expect(await json(response)).toMatchObject({ displayName: "Ana Late" });
  expect(await server.ended).toBe(0);

  const next = await site.serve();
  expect((await createClient(next.url, token).get("/me")).body.displayName).toBe("Ana Late");
});
