import type { Call } from "./table";

export interface RawCall extends Call {
  headers?: Record<string, string>;
  /** Sent as they are, in place of the body's JSON and after the path. */
  rawBody?: string | Uint8Array;
  rawQuery?: string;
}

function asText(value: unknown): string {
  const text = typeof value === "string" ? value : (JSON.stringify(value) ?? "");
  return encodeURIComponent(text.toWellFormed());
}

/** Calls a route, named like "GET /leagues/:id". */
export async function send(url: string, route: string, call: RawCall, token?: string) {
  const [method, pattern] = route.split(" ") as [string, string];
  const path = pattern.replace(/:(\w+)/g, (_match, name) => asText(call.params?.[name]));
  const query = Object.entries(call.query ?? {}).map(([name, value]) => `${name}=${asText(value)}`);
  const response = await fetch(`${url}${path}?${[...query, call.rawQuery ?? ""].join("&")}`, {
    method,
    headers: {
      "content-type": "application/json",
      ...(token && { authorization: `Bearer ${token}` }),
      ...call.headers,
    },
    body: method === "GET" ? undefined : (call.rawBody ?? JSON.stringify(call.body)),
  });
  return { status: response.status, text: await response.text() };
}
