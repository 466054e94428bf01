import { X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod";

export interface AppleConfig {
  bundleId: string;
  appId: number;
  rootCertificates: Buffer[];
}

export interface GoogleConfig {
  packageName: string;
  serviceAccount: { client_email: string; private_key: string };
  /** Takes the place of Google's hosts, the token endpoint's too. */
  apiUrl: string | undefined;
}

export interface StoresConfig {
  apple: AppleConfig | null;
  google: GoogleConfig | null;
  /** Whether testers' purchases, which cost nothing, count. */
  testPurchases: boolean;
}

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

/** Files are read at start, so that a wrong path never waits for the first buyer to find it. */
function fileSetting<T>(read: (setting: string) => T, expected: string): z.ZodType<T, string> {
  return z.string().transform((setting, context) => {
    try {
      return read(setting);
    } catch {
      context.addIssue(`must name ${expected}`);
      return z.NEVER;
    }
  });
}

const APPLE = {
  APPLE_BUNDLE_ID: z.string().trim().optional(),
  APPLE_APP_ID: z.string().trim().regex(/^\d+$/, "must be the app's number in App Store Connect").optional(),
  APPLE_ROOT_CERTS: fileSetting(
    (paths) => paths.split(",").map((path) => new X509Certificate(readFileSync(path.trim())).raw),
    "readable certificate files, separated by commas",
  ).optional(),
};

const GOOGLE = {
  GOOGLE_PACKAGE_NAME: z.string().trim().optional(),
  GOOGLE_SERVICE_ACCOUNT: fileSetting(
    (path) => serviceAccountSchema.parse(JSON.parse(readFileSync(path.trim(), "utf8"))),
    "a service account's readable JSON key file",
  ).optional(),
};

/** Reads the app stores' settings from the environment. Each store takes all of its settings or none. */
export const storesConfigSchema = z
  .object({
    ...APPLE,
    ...GOOGLE,
    GOOGLE_API_URL: z.url({ protocol: /^https?$/, error: "must be an http or https address" }).optional(),
    TEST_PURCHASES: z.enum(["on", "off"], { error: "must be on or off" }).default("off"),
  })
  .superRefine((settings, context) => {
    for (const group of [APPLE, GOOGLE]) {
      const names = Object.keys(group) as (keyof typeof settings)[];
      const given = names.find((name) => settings[name]);
      for (const name of given ? names.filter((other) => !settings[other]) : []) {
        context.addIssue({ code: "custom", path: [name], message: `must be set along with ${given}` });
      }
    }
  })
  .transform((settings): StoresConfig => {
    const { APPLE_BUNDLE_ID: bundleId, APPLE_APP_ID: appId, APPLE_ROOT_CERTS: rootCertificates } = settings;
    const { GOOGLE_PACKAGE_NAME: packageName, GOOGLE_SERVICE_ACCOUNT: serviceAccount } = settings;
    return {
      apple: bundleId && rootCertificates ? { bundleId, appId: Number(appId), rootCertificates } : null,
      google:
        packageName && serviceAccount
          ? { packageName, serviceAccount, apiUrl: settings.GOOGLE_API_URL }
          : null,
      testPurchases: settings.TEST_PURCHASES === "on",
    };
  });
