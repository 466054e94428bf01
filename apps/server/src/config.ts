import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { storesConfigSchema, type StoresConfig } from "./features/store/receipts/stores.config";
import { blaming, OperatorError } from "./lib/operatorError";

export type Env = Record<string, string | undefined>;

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  secret: string;
  smtpUrl: string | undefined;
  mailFrom: string;
  /** An origin, with no trailing slash. */
  publicUrl: string | undefined;
  billing: "local" | "stores";
  stores: StoresConfig;
  trustProxy: string[] | false;
  rateLimits: boolean;
  corsForLocalhost: boolean;
}

/** Where the data is, which is all that the commands other than serving need. */
export type Storage = Pick<Config, "dataDir" | "databaseUrl">;

// Each message follows its setting's name. None quotes the value, which may hold a password.

function oneOf<const Word extends string>(...words: [Word, ...Word[]]): z.ZodType<Word, string> {
  return z
    .string()
    .toLowerCase()
    .pipe(z.enum(words, `must be ${words.join(" or ")}.`));
}

const PORT_MESSAGE = "must be a whole number from 0 to 65535.";
const port = z
  .string()
  .regex(/^\d+$/, PORT_MESSAGE)
  .transform(Number)
  .refine((number) => number <= 65_535, PORT_MESSAGE);

export const postgresUrl = z
  .string()
  .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host:5432/database.");

const smtpUrl = z.url({
  protocol: /^smtps?$/,
  hostname: /./,
  error: "must look like smtp://user:password@host:587 or smtps://user:password@host:465.",
});

const ORIGIN_MESSAGE = "must look like https://league.example.com, with no path.";
const origin = z
  .url({ protocol: /^https?$/, error: ORIGIN_MESSAGE })
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, ORIGIN_MESSAGE)
  .transform((url) => url.origin);

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "linklocal", "uniquelocal"])],
  "must list the proxies' addresses, such as 127.0.0.1,10.0.0.0/8.",
);
const proxies = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(proxy))
  .refine((list) => !list.some((range) => range.endsWith("/0")), "must not trust every address.");

const storageSchema = z.object({
  DATA_DIR: z
    .string()
    .default("./data")
    .describe("The embedded database, its backups and a generated secret"),
  DATABASE_URL: postgresUrl.optional().describe("Use this PostgreSQL database instead"),
});

export const settingsSchema = z.object({
  PORT: port.default(3000).describe("The port to listen on"),
  HOST: z.string().default("127.0.0.1").describe("The address to listen on; 0.0.0.0 for all"),
  ...storageSchema.shape,
  SECRET: z.string().optional().describe("Keys the stored sign-in codes; servers of one database share it"),
  SMTP_URL: smtpUrl.optional().describe("Mail sign-in codes through this server, instead of printing them"),
  MAIL_FROM: z
    .string()
    .regex(/^(.*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/, "must look like League <league@example.com>.")
    .optional()
    .describe("The sender of those mails"),
  PUBLIC_URL: origin.optional().describe("The address in links; needs SMTP_URL"),
  BILLING: oneOf("local", "stores")
    .optional()
    .describe("local (purchases are free) or stores; local only while there is no SMTP_URL"),
  TRUST_PROXY: proxies.optional().describe("The proxies whose forwarded client address is believed"),
  RATE_LIMITS: oneOf("on", "off").default("on").describe("off, for benchmarks"),
  CORS: oneOf("off", "localhost").default("off").describe("localhost lets a development page call the API"),
});

export function loadStorage(env: Env): Storage {
  const settings = parse(storageSchema, env);
  return { dataDir: settings.DATA_DIR, databaseUrl: settings.DATABASE_URL };
}

export function loadConfig(env: Env): Config {
  const settings = parse(settingsSchema, env);
  if (settings.PUBLIC_URL && !settings.SMTP_URL) {
    throw new OperatorError(
      "PUBLIC_URL is set but SMTP_URL is not, so sign-in codes would be printed here and no visitor " +
        "could sign in. Set SMTP_URL, or remove PUBLIC_URL.",
    );
  }
  const stores = parse(storesConfigSchema, env);
  const mailDomain = settings.PUBLIC_URL ? new URL(settings.PUBLIC_URL).hostname : "localhost";
  return {
    ...loadStorage(env),
    port: settings.PORT,
    host: settings.HOST,
    secret: settings.SECRET ?? storedSecret(settings.DATA_DIR),
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM ?? `Step Challenge League <league@${mailDomain}>`,
    publicUrl: settings.PUBLIC_URL,
    billing: settings.BILLING ?? (settings.SMTP_URL ? "stores" : "local"),
    stores,
    trustProxy: settings.TRUST_PROXY ?? false,
    rateLimits: settings.RATE_LIMITS === "on",
    corsForLocalhost: settings.CORS === "localhost",
  };
}

/** An empty setting counts as unset, as service files and containers often pass them. */
function parse<Schema extends z.ZodType>(schema: Schema, env: Env): z.output<Schema> {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new OperatorError([...new Set(problems)].join("\n"));
}

function storedSecret(dataDir: string): string {
  const file = join(dataDir, "secret");
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    if (!existsSync(file)) {
      writeFileSync(file, randomBytes(32).toString("hex"), { mode: 0o600, flag: "wx", flush: true });
    }
  } catch (error) {
    // Another server, starting at the same moment, may have written it first.
    if (!existsSync(file)) blaming("DATA_DIR can't be written")(error);
  }
  const secret = readFileSync(file, "utf8").trim();
  if (!secret) throw new OperatorError(`${file} is empty. Delete it to have a new one made, or set SECRET.`);
  return secret;
}
