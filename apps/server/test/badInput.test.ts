import { refusalSchema } from "@step-league/core";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { z } from "zod";
import { ok } from "./harness";
import { boardOf } from "./leagues";
import { startListingRoutes } from "./routes/listed";
import { setScene } from "./routes/scene";
import { send, type RawCall } from "./routes/send";
import { OK, ROUTES, type Call } from "./routes/table";

const RUNS_PER_FIELD = process.env.SOAK ? 300 : 12;

// prettier-ignore
const AWKWARD = [
  null, undefined, true, [], {}, [[]], [null], { toString: 1 },
  -1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, 90, -90, 180, -180, "1e3", "5,000", "٣",
  "", " ", "\0", "a\0b", "\ud800", "\\u0000", "%", "_", "..", "a".repeat(3000), "👟".repeat(30), "a\r\nb: c",
  "'; drop table users; --", '{"a"}', "$1", "=1+1", "<script>", "__proto__", "constructor",
  "0000-01-01", "9999-12-31", "2027-02-29", "2028-01-31", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59.999Z",
  "Pacific/Kiritimati", "Etc/GMT+12", "+05:00", "local", "00000000-0000-0000-0000-000000000000",
  "apple", "google", "team", "a@b.c",
];

const anyValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom<unknown>(...AWKWARD) },
  fc.jsonValue({ stringUnit: "binary", maxDepth: 2 }),
  fc.integer({ min: -200, max: 40_000 }),
);

const headerValue = fc.string({ maxLength: 300 }).map((text) => text.trim());
const HEADERS = [
  "authorization",
  "content-type",
  "idempotency-key",
  "if-none-match",
  "accept",
  "accept-encoding",
];

/** What is wrong around the fields: the body's bytes, the query's syntax, or a header. */
const badEnvelope: fc.Arbitrary<RawCall> = fc.oneof(
  fc.record({
    rawBody: fc.constantFrom(
      "",
      "{",
      "null",
      "[]",
      '{"__proto__":{"a":1}}',
      "[".repeat(20_000) + "]".repeat(20_000),
    ),
  }),
  fc.record({ rawBody: fc.uint8Array() }),
  fc.record({ rawQuery: fc.constantFrom("%", "%00=%ff", "day=1&day=2", "q=a&q=b", "__proto__=1") }),
  fc.record({ headers: fc.dictionary(fc.constantFrom(...HEADERS), headerValue, { minKeys: 1, maxKeys: 1 }) }),
);

function pathsIn(value: unknown, path: string[]): string[][] {
  if (typeof value !== "object" || value === null) return [path];
  return [path, ...Object.entries(value).flatMap(([key, inner]) => pathsIn(inner, [...path, key]))];
}

function replaced(value: any, [key, ...rest]: string[], replacement: unknown): unknown {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaced(value?.[key], rest, replacement),
  });
}

const { server, routes } = await startListingRoutes();
afterAll(() => server.close());
const sceneForReads = await setScene(server);

/** Every field of the working call, and the optional ones that it leaves out. */
function fieldsOf(route: string, call: Call): string[][] {
  const { body, querystring } = routes.get(route)!.schema!;
  const declared = Object.entries({ body, query: querystring }).flatMap(([part, schema]) =>
    schema instanceof z.ZodObject ? Object.keys(schema.shape).map((name) => [part, name]) : [],
  );
  const given = pathsIn(call, []).filter((path) => path.length > 1);
  return [...new Map([...declared, ...given].map((path) => [path.join(), path])).values()];
}

test.each([...routes.keys()])(
  "%s meets bad input with a refusal, never a 500",
  async (route) => {
    const scene = route.startsWith("GET") ? sceneForReads : await setScene(server);
    const { host, member } = scene.people;
    const caller = ROUTES[route]![0].at(-1) === OK ? host : member;
    const working = () => ROUTES[route]![1](scene);
    const fields = fieldsOf(route, working());

    const badCall = fc.oneof(
      badEnvelope.map((envelope) => ({ ...working(), ...envelope })),
      ...fields.map((path) => anyValue.map((value) => replaced(working(), path, value) as Call)),
    );
    await fc.assert(
      fc.asyncProperty(badCall, async (call) => {
        const { status, text } = await send(server.url, route, call, caller.token);
        expect(status, text).toBeLessThan(500);
        if (status >= 400) expect(refusalSchema.parse(JSON.parse(text)).message).not.toBe("");
      }),
      { seed: 20270201 + [...routes.keys()].indexOf(route), numRuns: RUNS_PER_FIELD * (fields.length + 1) },
    );

    // Nor may anything that was accepted break what others read.
    await ok(member.get("/leagues"));
    await boardOf(member, scene.finished);
  },
  600_000,
);
