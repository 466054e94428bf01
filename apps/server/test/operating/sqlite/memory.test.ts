import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { Readable } from "node:stream";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { expect, test } from "vitest";
import { refusal } from "../../support";
import { createSite } from "../support/site";

const MEGABYTE = 1024 * 1024;

const blank = (side: number) =>
  sharp({ create: { width: side, height: side, channels: 3, background: "white" } })
    .png()
    .toBuffer();

/** A small file whose header claims 2.5 gigapixels. */
async function vastPicture() {
  const png = await blank(8);
  png.writeUInt32BE(50_000, 16);
  png.writeUInt32BE(50_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** Streams a gigabyte of unstated length, and gives how many megabytes left before the server stopped it. */
async function flood(url: string, token: string) {
  let sent = 0;
  const chunk = Buffer.alloc(MEGABYTE, " ");
  const body = Readable.from(
    (function* () {
      while (sent++ < 1024) yield chunk;
    })(),
  );
  const call = request(url, {
    method: "PUT",
    headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
  });
  body.pipe(call);
  // The connection may be reset before the refusal is read.
  await once(call, "response").catch(() => undefined);
  call.on("error", () => undefined).destroy();
  return sent;
}

test.runIf(process.platform === "linux")(
  "input past the limits is refused within 400 MB of memory",
  async () => {
    const site = await createSite();
    const server = await site.serve({ env: { NODE_OPTIONS: "--max-old-space-size=128" } });
    const ana = await server.signIn("Ana");
    const photo = (bytes: Buffer) => ana.put("/me/photo", { image: bytes.toString("base64") });
    const many = <T>(count: number, call: () => Promise<T>) =>
      Promise.all(Array.from({ length: count }, call));
    const tooLarge = (limit: string) =>
      refusal(413, "TOO_LARGE", { message: expect.stringContaining(limit) });

    for (const path of ["/steps", "/me/photo"]) {
      expect(Math.max(...(await many(8, () => flood(server.url + path, ana.token))))).toBeLessThan(100);
    }
    expect(await ana.patch("/me", { displayName: "a".repeat(65 * 1024) })).toMatchObject(tooLarge("64 KB"));
    expect((await fetch(`${server.url}/me`, { headers: { padding: "a".repeat(20_000) } })).status).toBe(431);

    const vast = await vastPicture();
    for (const answer of await many(30, () => photo(vast)))
      expect(answer).toMatchObject(tooLarge("16 megapixels"));
    const heavy = Buffer.alloc(2 * MEGABYTE + 1);
    for (const answer of await many(30, () => photo(heavy))) expect(answer).toMatchObject(tooLarge("2 MB"));
    // An interlaced picture is the dearest to decode, since all of it must be held at once.
    const largest = sharp(await blank(4096))
      .ensureAlpha()
      .png({ progressive: true });
    const [allowed, deep] = await Promise.all([
      largest.clone().toBuffer(),
      largest.toColourspace("rgb16").toBuffer(),
    ]);
    const padded = Buffer.concat([allowed], 2 * MEGABYTE);
    const statuses = (await many(12, () => photo(padded))).map(({ status }) => status);
    expect(statuses).toContain(200);
    expect(statuses.filter((status) => status !== 200 && status !== 503)).toEqual([]);
    expect(await photo(deep)).toMatchObject(tooLarge("8 megapixels"));

    const peakKilobytes = Number(
      /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, "utf8"))![1],
    );
    expect(peakKilobytes / 1024).toBeLessThan(400);
  },
);
