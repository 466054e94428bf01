import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

export interface Answer {
  status: number;
  body?: Buffer | object;
}

/** A stand-in's listener. While `down` is set, it answers everything with 503. */
export async function listenOnLoopback(answer: (request: IncomingMessage, body: Buffer) => Answer) {
  const state = { down: false };
  const server = createServer(async (request, response) => {
    const sent = await buffer(request);
    const { status, body = {} }: Answer = state.down ? { status: 503 } : answer(request, sent);
    if (Buffer.isBuffer(body)) response.writeHead(status).end(body);
    else response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return Object.assign(state, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  });
}
