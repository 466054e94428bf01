import type { Party, Standing } from "./climb";
import { trailAt } from "./trail";
import { distance } from "./world";

/** Parties of one standing, too close together for all of them to show. */
interface Crowd {
  standing: Standing;
  shown: Party[];
  /** A team shows one face and a count. */
  folded: boolean;
  hidden: Party[];
}

/** Parties within this many faces of each other share a crowd. */
const GATHERING = 2.1;
/** A crowd covers about this much of the world, so it shows more faces the closer one looks. */
const CROWD_AREA = 48_000;
/** A field that covers no more than this shows in full: 8 players on a phone, about 35 on a TV. */
const FIELD_AREA = 135_000;
const FOLDED_CELLS = 2;

export const headCount = (parties: Party[]): number =>
  parties.reduce((sum, party) => sum + party.members.length, 0);

export function cellsOf(party: Party, folded: boolean): number {
  return Math.min(party.members.length, folded ? FOLDED_CELLS : Infinity);
}

function gather(parties: Party[], reach: number): [Party, ...Party[]][] {
  const groups: [Party, ...Party[]][] = [];
  for (const party of parties) {
    const near = groups.find(
      ([first]) =>
        first.standing === party.standing && distance(trailAt(first.height), trailAt(party.height)) < reach,
    );
    if (near) near.push(party);
    else groups.push([party]);
  }
  return groups;
}

function thin(group: [Party, ...Party[]], cells: number): Crowd {
  const { standing } = group[0];
  if (headCount(group) <= cells) return { standing, shown: group, folded: false, hidden: [] };
  let free = cells - 1;
  const hidden = group.filter((party) => (free -= cellsOf(party, true)) < 0 && !party.hasViewer);
  // A count of one party would take the room that the party itself needs.
  if (hidden.length === 1) return { standing, shown: group, folded: true, hidden: [] };
  return { standing, shown: group.filter((party) => !hidden.includes(party)), folded: true, hidden };
}

/** `cellInWorld` is how much of the mountain one face covers at this zoom. */
export function crowdsOf(parties: Party[], cellInWorld: number, closest: boolean): Crowd[] {
  const room =
    closest || headCount(parties) * cellInWorld ** 2 <= FIELD_AREA
      ? Infinity
      : Math.floor(CROWD_AREA / cellInWorld ** 2);
  return gather(parties, GATHERING * cellInWorld).map((group) =>
    // Those who are out give way first.
    thin(group, group[0].standing === "out" ? Math.floor(room / 4) : Math.max(3, room)),
  );
}
