import { distanceMeters, eastWestScale, type LatLng } from "@step-league/core";
import { at } from "./atlas/files";
import { fold } from "./atlas/fold";
import { bestOf, type PlaceFacts } from "./atlas/places";

// Every sentence states a fact from the place list, or one worked out from it. None tells any history.

/** `hub` is the best-known place for some way around, which may be this one. */
type StoryFacts = PlaceFacts & { hub: PlaceFacts };

/** The other stops of the route, which a story compares its place with. */
type Company = { previous: StoryFacts | undefined; all: StoryFacts[] };

const NEEDS_ARTICLE =
  /^(United |Netherlands|Philippines|Bahamas|Gambia|Maldives|Comoros|Seychelles|Isle of)|Republic|Islands$|Territor/;
const TROPIC_LATITUDE = 23.44;
const NOTABLE_CLIMB_METERS = 100;
const HUB_POPULATION_RATIO = 4;
const COMPASS = ["north", "north-east", "east", "south-east", "south", "south-west", "west", "north-west"];
const GROUPED = new Intl.NumberFormat("en-US");
const ROUNDED = new Intl.NumberFormat("en-US", { maximumSignificantDigits: 2 });

function withArticle(name: string): string {
  return NEEDS_ARTICLE.test(name) ? `the ${name}` : name;
}

function people(population: number): string {
  const count =
    population >= 995_000 ? `${ROUNDED.format(population / 1e6)} million` : ROUNDED.format(population);
  return `about ${count} people`;
}

/** Heights come from a coarse model of the ground. */
function height(meters: number): string {
  return `${GROUPED.format(Math.round(meters / 10) * 10)} m`;
}

function sizeOf({ kind, population }: PlaceFacts): string {
  if (kind === "quarter") return "district";
  if (population === null) return "settlement";
  if (population >= 100_000) return "city";
  return population >= 2_500 ? "town" : "village";
}

function introduction(place: PlaceFacts): string {
  const { name, kind, population, region } = place;
  const country = withArticle(place.country);
  const home = population === null ? "" : `, and home to ${people(population)}`;
  if (kind === "capital") return `${name} is the capital of ${country}${home}.`;
  const area = region && fold(region) !== fold(name) ? `${withArticle(region)}, ${place.country}` : country;
  if (kind === "regionalCapital" && region) {
    return `${name} is ${area === country ? "a regional capital in" : "the capital of"} ${area}${home}.`;
  }
  return `${name} is a ${sizeOf(place)}${population === null ? "" : ` of ${people(population)}`} in ${area}.`;
}

function setting({ landscape, sea, lake, river }: PlaceFacts, { previous }: Company): string | null {
  const shore = sea ?? lake;
  const where = [landscape !== previous?.landscape && landscape, shore && `by ${shore}`]
    .filter(Boolean)
    .join(", ");
  if (where) return river ? `It lies ${where}, with ${river} close by.` : `It lies ${where}.`;
  return river ? `${river.charAt(0).toUpperCase()}${river.slice(1)} flows close by.` : null;
}

function altitude(place: PlaceFacts, { previous, all }: Company): string | null {
  const { elevation } = place;
  if (elevation === null) return null;
  const heights = all.flatMap((stop) => stop.elevation ?? []);
  const climb = elevation - (previous?.elevation ?? elevation);
  if (
    bestOf(all, (stop) => stop.elevation ?? -Infinity) === place &&
    elevation - Math.min(...heights) >= NOTABLE_CLIMB_METERS
  ) {
    return `At about ${height(elevation)} above sea level, this is the highest stop of your journey.`;
  }
  if (previous && Math.abs(climb) >= NOTABLE_CLIMB_METERS) {
    return `The way from ${previous.name} has taken you ${climb > 0 ? "up" : "down"} some ${height(Math.abs(climb))}.`;
  }
  return elevation <= -15 ? `The ground here is about ${height(-elevation)} below sea level.` : null;
}

function plainAltitude({ elevation }: PlaceFacts): string | null {
  if (elevation === null) return null;
  return elevation < 15
    ? "The ground here is close to sea level."
    : `The ground here is about ${height(elevation)} above sea level.`;
}

function neighbour(place: StoryFacts): string | null {
  const { hub } = place;
  const kilometers = Math.round(distanceMeters(place, hub) / 1000);
  if (kilometers < 2 || (hub.population ?? 0) < (place.population ?? 1_000) * HUB_POPULATION_RATIO)
    return null;
  const turns =
    Math.atan2((hub.lng - place.lng) * eastWestScale(place.lat), hub.lat - place.lat) / (2 * Math.PI);
  const direction = at(COMPASS, Math.round((turns + 1) * COMPASS.length) % COMPASS.length);
  return `The ${sizeOf(hub)} of ${hub.name} is ${kilometers} km to the ${direction}.`;
}

function namesake({ name, namesakes }: PlaceFacts): string | null {
  if (namesakes === 0) return null;
  return namesakes === 1
    ? `There is at least one other ${name} in the world.`
    : `At least ${namesakes} other places share its name.`;
}

/** Sunrise to sunset at the summer solstice, allowing for refraction. Null where the sun does not set. */
function longestDayHours({ lat }: LatLng): number | null {
  const radians = Math.PI / 180;
  const [latitude, tilt] = [Math.abs(lat) * radians, TROPIC_LATITUDE * radians];
  const cosine =
    (Math.sin(-0.833 * radians) - Math.sin(latitude) * Math.sin(tilt)) /
    (Math.cos(latitude) * Math.cos(tilt));
  return cosine <= -1 ? null : (24 * Math.acos(cosine)) / Math.PI;
}

function daylight(place: PlaceFacts): string {
  const hours = longestDayHours(place);
  const month = place.lat < 0 ? "December" : "June";
  if (hours === null) return `In late ${month} the sun does not set here.`;
  if (Math.abs(place.lat) < 5)
    return "This near the equator, day and night last about twelve hours each all year.";
  if (Math.abs(place.lat) < TROPIC_LATITUDE - 1)
    return "You are in the tropics, where the noon sun stands straight overhead twice a year.";
  return `The longest day here, in ${month}, gives a walker about ${Math.round(hours)} hours of sun.`;
}

function standing(place: PlaceFacts, { all }: Company): string | null {
  const { population } = place;
  if (population === null || all.length < 3) return null;
  const others = all.filter((stop) => stop !== place);
  if (others.every((stop) => (stop.population ?? 0) < population))
    return "No other stop on your way has as many people.";
  if (others.every((stop) => (stop.population ?? 0) > population))
    return "It is the smallest stop on your way.";
  return null;
}

function border({ country, region, kind }: PlaceFacts, { previous }: Company): string | null {
  if (!previous) return null;
  if (previous.country !== country)
    return `Since ${previous.name} you have crossed into ${withArticle(country)}.`;
  const leftRegion = region && previous.region && previous.region !== region && kind !== "capital";
  return leftRegion ? `You have left ${withArticle(previous.region)} behind.` : null;
}

/** Tells each stop's story, in the order walked. */
export function tellStories(stops: StoryFacts[]): string[] {
  return stops.map((place, index) => {
    const company = { previous: stops[index - 1], all: stops };
    const facts = [setting, standing, namesake, neighbour, altitude, border].flatMap(
      (tell) => tell(place, company) ?? [],
    );
    const known =
      facts.length < 2 && !altitude(place, company) ? [facts, plainAltitude(place) ?? []].flat() : facts;
    // The sun is much the same all along a route, so it is told once.
    return [introduction(place), ...known, ...(index === 0 ? [daylight(place)] : [])].join(" ");
  });
}
