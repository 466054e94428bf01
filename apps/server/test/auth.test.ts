import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { DAY_MS, MINUTE_MS } from "@step-league/core";
import { pino } from "pino";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { createClient } from "./client";
import { ok, type TestServerOptions } from "./harness";
import { refusal, serverForTest } from "./support";

const email = "ana@example.com";
const WRONG = refusal(400, "WRONG_SIGN_IN_CODE");
const LIMITED = refusal(429, "RATE_LIMITED");

async function signingIn(options?: TestServerOptions) {
  const server = await serverForTest({ env: { TRUST_PROXY: "127.0.0.1" }, ...options });
  const ask = async () => {
    await ok(server.guest.post("/auth/code", { email }));
    return server.codeFor(email);
  };
  // The header only names the client: every call goes to the test's own server.
  const verify = (code: string, client = 1) =>
    server.guest.post("/auth/verify", { email, code }, { "x-forwarded-for": `127.0.1.${client}` });
  return { server, ask, verify };
}

const otherThan = (code: string) => String((Number(code) + 1) % 1_000_000).padStart(6, "0");

test("a code arrives over SMTP, in the subject, and signs in however the address is typed", async () => {
  const mails: { to: string; message: string }[] = [];
  const smtp = new SMTPServer({
    // It offers STARTTLS with a self-signed certificate, as a machine's own relay does.
    disabledCommands: ["AUTH"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(
        address.startsWith("nobody") ? Object.assign(new Error("Unknown"), { responseCode: 550 }) : undefined,
      ),
    async onData(stream, session, done) {
      mails.push({ to: session.envelope.rcptTo[0]!.address, message: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => new Promise<void>((resolve) => smtp.close(resolve)));
  const SMTP_URL = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  const server = await serverForTest({ env: { SMTP_URL, MAIL_FROM: "league@example.com" } });

  await ok(server.guest.post("/auth/code", { email: " Ana@Example.COM " }));
  expect(mails).toMatchObject([{ to: email, message: expect.stringContaining("From: league@example.com") }]);
  const [, first, last] = /^Subject: (\d{3})(\d{3}) /m.exec(mails[0]!.message)!;
  const session = await ok(
    server.guest.post("/auth/verify", { email: "ANA@example.com", code: `\u200E${first} ${last}` }),
  );
  expect(session.user).toMatchObject({ email, displayName: "" });
  expect(await ok(createClient(server.url, session.token).get("/me"))).toEqual(session.user);

  expect(await server.guest.post("/auth/code", { email: "nobody@example.com" })).toMatchObject(
    refusal(400, "INVALID_INPUT", { field: "email" }),
  );
});

test("a code works once, even when raced, for ten minutes, and only for its address", async () => {
  const { server, ask, verify } = await signingIn();
  const expired = await ask();
  server.clock.advance(10 * MINUTE_MS);
  expect(await verify(expired)).toMatchObject(WRONG);

  const code = await ask();
  expect(await server.guest.post("/auth/verify", { email: "ben@example.com", code })).toMatchObject(WRONG);
  server.clock.advance(10 * MINUTE_MS - 1);
  const answers = await Promise.all([verify(code), verify(code), verify(code)]);
  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 400, 400]);
});

test("a re-send waits a minute and leaves the earlier code working, until one of them is used", async () => {
  const { server, ask, verify } = await signingIn();
  const first = await ask();
  server.clock.advance(MINUTE_MS - 5000);
  const early = await server.guest.post("/auth/code", { email });
  expect(early).toMatchObject(
    refusal(429, "RATE_LIMITED", { message: expect.stringContaining("5 seconds") }),
  );
  expect(early.headers.get("retry-after")).toBe("5");
  server.clock.advance(5000);
  const second = await ask();
  server.clock.advance(2 * MINUTE_MS);
  expect((await verify(first)).status).toBe(200);
  expect(await verify(first)).toMatchObject(WRONG);
  expect(await verify(second)).toMatchObject(WRONG);
});

test("an address has two live codes and ten mails a day", async () => {
  const { server, ask, verify } = await signingIn();
  const codes = [];
  for (let count = 0; count < 10; count++) {
    codes.push(await ask());
    server.clock.advance(MINUTE_MS);
  }
  expect(await server.guest.post("/auth/code", { email })).toMatchObject(LIMITED);
  expect(await verify(codes[7]!)).toMatchObject(WRONG);
  expect((await verify(codes[8]!)).status).toBe(200);
  server.clock.advance(DAY_MS - 10 * MINUTE_MS);
  expect((await server.guest.post("/auth/code", { email })).status).toBe(200);
});

test("five wrong tries, counted even when sent at once, lock one client out and not the owner", async () => {
  const { ask, verify } = await signingIn();
  const code = await ask();
  const answers = await Promise.all(Array.from({ length: 12 }, () => verify(otherThan(code))));
  expect(answers.filter((answer) => answer.status === 400)).toHaveLength(5);
  expect(await verify(code)).toMatchObject(LIMITED);
  expect((await verify(code, 2)).status).toBe(200);
  // The success cleared the count.
  expect((await verify(await ask())).status).toBe(200);
});

test("thirty wrong tries from anywhere lock the address for a day", async () => {
  const { server, ask, verify } = await signingIn();
  const code = await ask();
  for (let client = 1; client <= 30; client++)
    expect(await verify(otherThan(code), client)).toMatchObject(WRONG);
  expect(await verify(code, 31)).toMatchObject(LIMITED);
  server.clock.advance(DAY_MS);
  expect((await verify(await ask())).status).toBe(200);
});

test("a mail that could not be sent costs no wait, and leaves no code", async () => {
  let down = true;
  const mailer = { sendCode: async () => (down ? Promise.reject(new Error("down")) : undefined) };
  const { server, ask, verify } = await signingIn({ mailer, log: pino({ level: "silent" }) });
  expect(await server.guest.post("/auth/code", { email })).toMatchObject(refusal(503, "UNAVAILABLE"));
  expect(await verify(server.codeFor(email))).toMatchObject(WRONG);
  down = false;
  expect((await verify(await ask())).status).toBe(200);
});

test("the database holds neither a code nor a token", async () => {
  const { server, ask, verify } = await signingIn();
  const code = await ask();
  const [stored] = await server.db.selectFrom("signInCodes").select(["emailKey", "codeHash"]).execute();
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${code}|example`));
  const { token } = await ok(verify(code));
  expect(Buffer.from(token, "base64url")).toHaveLength(32);
  expect(JSON.stringify(await server.db.selectFrom("sessions").selectAll().execute())).not.toContain(token);
});

test("a token lasts 90 idle days, and sign-out revokes only that token", async () => {
  const server = await serverForTest();
  const [phone, laptop, drawer] = [
    await server.signIn("Ana"),
    await server.signIn("Ana"),
    await server.signIn("Ana"),
  ];
  expect(laptop.user.id).toBe(phone.user.id);
  await ok(laptop.post("/auth/sign-out"));
  expect(await laptop.get("/me")).toMatchObject(refusal(401, "UNAUTHORIZED"));
  server.clock.advance(89 * DAY_MS);
  await ok(phone.get("/me"));
  server.clock.advance(2 * DAY_MS);
  expect((await drawer.get("/me")).status).toBe(401);
  expect((await phone.get("/me")).status).toBe(200);
});
