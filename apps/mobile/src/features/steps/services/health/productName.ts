// A record's own source name may be "Maria's iPhone", so names come only from this list.
const PRODUCTS: [appId: RegExp, name: string][] = [
  [/shealth/i, "Samsung Health"],
  [/^com\.google\..*fit/i, "Google Fit"],
  [/fitbit/i, "Fitbit"],
  [/garmin/i, "Garmin Connect"],
  [/ouraring/i, "Oura"],
  [/withings/i, "Withings"],
  [/polar/i, "Polar Flow"],
  [/huami/i, "Zepp"],
  [/xiaomi/i, "Mi Fitness"],
  [/whoop/i, "WHOOP"],
];

/** The product behind an iOS bundle id or an Android package name, if it is a known one. */
export function productName(appId: string): string | undefined {
  return PRODUCTS.find(([pattern]) => pattern.test(appId))?.[1];
}
