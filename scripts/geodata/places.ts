import {
  PLACE_KINDS,
  type Area,
  type PlaceColumns,
  type Surroundings,
} from "../../apps/server/src/features/journey/atlas/files";
import { fold } from "../../apps/server/src/features/journey/atlas/fold";
import type { Land } from "../../apps/server/src/features/journey/atlas/land";
import { groupBy } from "../../apps/server/src/lib/collections";
import { areaFinder } from "./areas";
import { onGrid, toColumns } from "./lines";
import type { Sources } from "./sources";
import { surveyor } from "./surroundings";
import { readTowns, type Town } from "./towns";

const GRID_UNITS = 5;
const OTHER_NAMES_FROM_POPULATION = 100_000;

function kindOf({ featureCode, countryCode }: Town, regionUnchanged: boolean): (typeof PLACE_KINDS)[number] {
  if (featureCode === "PPLC") return "capital";
  if (featureCode === "PPLX") return "quarter";
  return featureCode === "PPLA" && regionUnchanged && countryCode !== "GB" ? "regionalCapital" : "town";
}

/** "München" for Munich. Names that start in lower case are machine transliterations, which nobody types. */
function otherNamesOf(town: Town): string {
  if (town.population < OTHER_NAMES_FROM_POPULATION) return "";
  const names = new Set(town.otherNames.filter((name) => !/^[a-z]/.test(name)).map(fold));
  names.delete(fold(town.name));
  names.delete("");
  return [...names].sort().join("\t");
}

/** Stores each distinct value once. */
function dictionary<Value>(values: Value[]): { ids: number[]; distinct: Value[] } {
  const seen = new Map<string, number>();
  const ids = values.map((value) => {
    const key = JSON.stringify(value);
    const id = seen.get(key) ?? seen.size;
    seen.set(key, id);
    return id;
  });
  return { ids, distinct: [...seen.keys()].map((key) => JSON.parse(key)) };
}

export async function buildPlaces(sources: Sources, land: Land): Promise<PlaceColumns> {
  // Neighbours in the file are neighbours on the ground, so their coordinates pack well.
  const orderOf = (town: Town): string => `${town.countryCode}.${town.regionCode}.${town.districtCode}`;
  const towns = readTowns(sources).sort(
    (a, b) => orderOf(a).localeCompare(orderOf(b), "en") || a.lat - b.lat,
  );
  const located = towns.map(areaFinder(sources, towns));
  const survey = await surveyor(sources, land);
  const areas = dictionary<Area>(located.map(({ area }) => area));
  const surroundings = dictionary<Surroundings>(towns.map((town) => survey(town)));
  const foldedNames = towns.map(({ name }) => fold(name));
  const byName = groupBy(towns, ({ name }) => name);
  const { xs, ys } = toColumns([towns.map((town) => onGrid(town, GRID_UNITS))]);
  return {
    xs,
    ys,
    names: towns.map(({ name }) => name).join("\n"),
    foldedNames: foldedNames.join("\n"),
    otherNames: towns.map(otherNamesOf).join("\n"),
    populations: Uint32Array.from(towns, ({ population }) => population),
    elevations: Int16Array.from(towns, ({ elevation }) => elevation),
    kinds: Uint8Array.from(towns, (town, index) =>
      PLACE_KINDS.indexOf(kindOf(town, located[index]?.unchanged ?? false)),
    ),
    namesakes: Uint8Array.from(towns, ({ name }) => Math.min(255, (byName.get(name)?.length ?? 1) - 1)),
    areaIds: Int32Array.from(areas.ids),
    areas: areas.distinct,
    surroundingIds: Uint16Array.from(surroundings.ids),
    surroundings: surroundings.distinct,
  };
}
