import type { Place } from "@step-league/core";
import { LRUCache } from "lru-cache";
import { at } from "./files";
import { fold } from "./fold";
import type { Places } from "./places";
import { TextColumn } from "./textColumn";

const RESULTS = 8;
const MAX_AREA_WORDS = 4;
const COUNTRY_NICKNAMES: Record<string, string> = {
  GB: "uk britain",
  US: "usa america",
  AE: "uae",
  NL: "holland",
  TR: "turkey",
};

// Added to a place's prominence, where 1 is ten times the people.
const WHOLE_NAME_BONUS = 2;
const LATER_WORD_PENALTY = 1;
const OTHER_NAME_PENALTY = 2;

/** Finds places by the start of a name, or of a word in it, with a region or country after it if wanted. */
export class PlaceSearch {
  private readonly names: TextColumn;
  private readonly otherNames: TextColumn;
  private readonly areaWords: string[];
  /** Everyone types the same first letters, and those match the most names. */
  private readonly recent = new LRUCache<string, Place[]>({
    max: 1_000,
    memoMethod: (folded) => this.search(folded.split(" ")),
  });

  constructor(private readonly places: Places) {
    const { foldedNames, otherNames, areas, xs } = places.columns;
    this.names = new TextColumn(foldedNames, xs.length);
    this.otherNames = new TextColumn(otherNames, xs.length);
    this.areaWords = areas.map(
      ({ region, regionLetters, country, countryCode }) =>
        ` ${fold(`${region} ${regionLetters} ${country} ${countryCode} ${COUNTRY_NICKNAMES[countryCode] ?? ""}`)}`,
    );
  }

  find(query: string): Place[] {
    return this.recent.memo(fold(query));
  }

  private search(words: string[]): Place[] {
    // "paris texas" is tried as a name, then as a name and an area.
    for (let length = words.length; length > 0 && words.length - length <= MAX_AREA_WORDS; length--) {
      const found = this.named(words.slice(0, length).join(" "), words.slice(length));
      if (found.length > 0) return found.map((id) => this.places.describe(id));
    }
    return [];
  }

  private named(name: string, areaWords: string[]): number[] {
    if (!name) return [];
    const inArea = this.areaWords.map((words) => areaWords.every((word) => words.includes(` ${word}`)));
    let best: { id: number; score: number }[] = [];
    const consider = (id: number, bonus: number): void => {
      if (!inArea[at(this.places.columns.areaIds, id)]) return;
      const score = this.places.prominenceOf(id) + bonus;
      if (score <= (best[RESULTS - 1]?.score ?? -Infinity)) return;
      if (best.some((other) => other.id === id && other.score >= score)) return;
      best = [...best.filter((other) => other.id !== id), { id, score }]
        .sort((a, b) => b.score - a.score)
        .slice(0, RESULTS);
    };
    this.names.forEachWord(name, (id, before, after) => {
      if (before === "\n") consider(id, after === "\n" ? WHOLE_NAME_BONUS : 0);
      else consider(id, -LATER_WORD_PENALTY);
    });
    const isEdge = (character: string): boolean => character === "\n" || character === "\t";
    this.otherNames.forEachWord(name, (id, before, after) => {
      if (isEdge(before)) consider(id, isEdge(after) ? WHOLE_NAME_BONUS / 2 : -OTHER_NAME_PENALTY);
    });
    return best.map(({ id }) => id);
  }
}
