import type { Session } from "@step-league/core";
import { chromium, type Browser, type BrowserContextOptions, type Page } from "playwright-core";
import { findChromium, HOW_TO_GET_CHROMIUM } from "../../scripts/lib/chromium";

export const PHONE = { width: 390, height: 844 };

export interface VisitOptions extends BrowserContextOptions {
  /** Signed out unless given. */
  as?: Session;
  /** Where the page's clock starts. It is the real one unless given. */
  now?: number;
}

export function launchBrowser(): Promise<Browser> {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(`Chromium was not found: ${HOW_TO_GET_CHROMIUM}.`);
  return chromium.launch({ executablePath, args: ["--disable-quic", "--disable-sync"] });
}

/** A blank page in a profile of its own, phone-sized and in UTC unless told otherwise. */
export async function newVisitor(
  browser: Browser,
  origin: string,
  options: VisitOptions = {},
): Promise<Page> {
  const { as, now, ...contextOptions } = options;
  const localStorage = as
    ? [
        { name: "session-token", value: as.token },
        { name: "session-user", value: JSON.stringify(as.user) },
      ]
    : [];
  const context = await browser.newContext({
    baseURL: origin,
    viewport: PHONE,
    timezoneId: "UTC",
    locale: "en-GB",
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...contextOptions,
  });
  context.setDefaultTimeout(30_000);
  if (now !== undefined) await context.clock.setSystemTime(now);
  return context.newPage();
}
