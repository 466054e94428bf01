import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { onTestFinished } from "vitest";

/** Stands between a server and the tests' PostgreSQL, so that a test can take the database away. */
export async function relayTo(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const relay = createServer((client) => {
    const database = connect(Number(target.port || 5432), target.hostname);
    for (const [from, to] of [
      [client, database],
      [database, client],
    ] as const) {
      sockets.add(from);
      from.on("error", () => undefined).on("close", () => to.destroy());
      from.pipe(to);
    }
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  const { port } = relay.address() as AddressInfo;

  function cut() {
    relay.close();
    for (const socket of sockets) socket.resetAndDestroy();
  }
  onTestFinished(cut);

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  const freeze = () => sockets.forEach((socket) => socket.pause());
  const thaw = () => sockets.forEach((socket) => socket.resume());
  return {
    freeze,
    thaw,
    url: url.href,
    cut,
    restore: () => once(relay.listen(port, "127.0.0.1"), "listening"),
  };
}
