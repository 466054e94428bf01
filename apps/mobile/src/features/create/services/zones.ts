import { matchesSearch } from "@/shared/format/names";
import COUNTRY_OF_ZONE from "./zones.json";

// From zone.tab and iso3166.tab of the IANA time zone database, which is in the public domain.
// It is bundled because Hermes cannot list its zones.

const countries: Record<string, string | undefined> = COUNTRY_OF_ZONE;

/** "New York" for America/New_York. */
export function cityOf(zone: string): string {
  return zone.slice(zone.lastIndexOf("/") + 1).replace(/_/g, " ");
}

export function countryOf(zone: string): string | undefined {
  return countries[zone];
}

/** By city, country or the zone's own name. A whole name comes first: India before Indianapolis. */
export function findZones(search: string): string[] {
  const words = search.replace(/_/g, " ");
  const closeness = (zone: string): number =>
    Number([cityOf(zone), countries[zone] ?? zone].some((name) => matchesSearch(words, name))) * 2 +
    Number(matchesSearch(cityOf(zone), words));
  return Object.keys(countries)
    .filter((zone) => matchesSearch(`${zone.replace(/_/g, " ")} ${countries[zone]}`, words))
    .sort((a, b) => closeness(b) - closeness(a));
}
