import { getCalendars } from "expo-localization";

/** Asked of the system each time: Hermes keeps the old zone after the phone's changes. */
export function deviceZone(): string {
  return getCalendars()[0]?.timeZone ?? "UTC";
}
