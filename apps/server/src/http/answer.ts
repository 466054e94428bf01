import { hash } from "node:crypto";
import { gzipSync } from "node:zlib";
import type { FastifyReply } from "fastify";

const WORTH_COMPRESSING_BYTES = 1024;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/;

/** JSON that is ready to send any number of times. */
export interface Answer {
  body: Buffer;
  etag: string;
  gzipped?: Buffer;
}

export function toAnswer(value: object): Answer {
  const body = Buffer.from(JSON.stringify(value));
  // Tagged by content, so that every process, and a restored backup, agrees on what is unchanged.
  return { body, etag: `W/"${hash("sha1", body, "base64url")}"` };
}

/** Sends 304 to a client that already has these bytes, and compresses them at most once. */
export function sendAnswer(reply: FastifyReply, answer: Answer): FastifyReply {
  const { headers } = reply.request;
  reply
    .header("etag", answer.etag)
    .header("cache-control", "private, no-cache")
    .header("vary", "accept-encoding");
  if (headers["if-none-match"]?.includes(answer.etag)) return reply.code(304).send();

  reply.type("application/json; charset=utf-8");
  if (answer.body.length < WORTH_COMPRESSING_BYTES || !ACCEPTS_GZIP.test(headers["accept-encoding"] ?? "")) {
    return reply.send(answer.body);
  }
  // zlib's result is a view of a 16 KB buffer, which a cached answer would keep alive.
  answer.gzipped ??= Buffer.from(gzipSync(answer.body, { level: 3 }));
  return reply.header("content-encoding", "gzip").send(answer.gzipped);
}
