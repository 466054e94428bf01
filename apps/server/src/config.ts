import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { storesConfigSchema, type StoresConfig } from "./features/store/receipts/stores.config";

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  secret: string;
  smtpUrl: string | undefined;
  mailFrom: string;
  publicUrl: string | undefined;
  billing: "local" | "stores";
  stores: StoresConfig;
  trustProxy: string | false;
  rateLimits: boolean;
}

const envSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("./data"),
  DATABASE_URL: z.string().optional(),
  SECRET: z.string().optional(),
  SMTP_URL: z.string().optional(),
  MAIL_FROM: z.string().default("Step Challenge League <league@localhost>"),
  PUBLIC_URL: z.url().optional(),
  BILLING: z.enum(["local", "stores"]).optional(),
  TRUST_PROXY: z.string().optional(),
  RATE_LIMITS: z.enum(["on", "off"]).default("on"),
});

export function loadConfig(env: Record<string, string | undefined>): Config {
  const settings = envSchema.parse(env);
  return {
    port: settings.PORT,
    host: settings.HOST,
    dataDir: settings.DATA_DIR,
    databaseUrl: settings.DATABASE_URL,
    secret: settings.SECRET ?? storedSecret(settings.DATA_DIR),
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    publicUrl: settings.PUBLIC_URL,
    billing: settings.BILLING ?? (settings.SMTP_URL ? "stores" : "local"),
    stores: storesConfigSchema.parse(env),
    trustProxy: settings.TRUST_PROXY ?? false,
    rateLimits: settings.RATE_LIMITS === "on",
  };
}

function storedSecret(dataDir: string): string {
  const file = join(dataDir, "secret");
  if (!existsSync(file)) {
    mkdirSync(dataDir, { recursive: true });
    writeFileSync(file, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return readFileSync(file, "utf8");
}
