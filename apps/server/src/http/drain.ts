import type { Socket } from "node:net";
import type { App } from "../context";

const PATIENCE_MS = 20_000;
const SWEEP_MS = 50;

/**
 * Makes `app.close()` wait for the requests in progress and for nothing else. Node alone would
 * also wait for their connections to idle out, and for those that a browser opened ahead of need.
 */
export function drainOnClose(app: App): void {
  const { server } = app;
  const sockets = new Set<Socket>();
  server.on("connection", (socket: Socket) => {
    sockets.add(socket.once("close", () => sockets.delete(socket)));
  });

  app.addHook("preClose", async () => {
    const sweep = setInterval(() => {
      server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, SWEEP_MS).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), PATIENCE_MS).unref();
    server.once("close", () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}
