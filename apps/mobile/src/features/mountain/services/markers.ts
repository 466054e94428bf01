import type { Frame } from "./camera";
import type { Climb, Party, Standing } from "./climb";
import { cellsOf, crowdsOf } from "./crowds";
import { createFloor, type Box } from "./floor";
import { TRAIL_LENGTH, trailAt } from "./trail";
import { SUMMIT, WORLD, type Point, type Size } from "./world";

export type Subject =
  | { kind: "party"; party: Party; folded: boolean; caption: string | null }
  | { kind: "crowd"; parties: Party[]; standing: Standing }
  | { kind: "camp"; day: number };

/** Where a marker stands at one level, in world units from its place on the trail. */
export interface Spot extends Point {
  opacity: number;
}

/** Anything that keeps its size while the mountain zooms. Every level is laid out ahead, so zooming renders nothing. */
export interface Marker extends Size {
  key: string;
  subject: Subject;
  trailHeight: number;
  spots: Spot[];
}

export const CAPTION_HEIGHT = 14;
export const FLAG_HEIGHT = 78;
const CAMP_SIGN = { width: 20, height: 14 };
const BUTTONS = { width: 140, height: 50 };
const CUT_LINE_GAP = 7;
/** Up to this many solo players carry their names. */
const NAMED_PLAYERS = 12;

function captionOf(party: Party, climb: Climb): string | null {
  if (party.members.length > 1) return party.unit.name;
  if (party.hasViewer) return "You";
  const named = party.standing === "champion" || climb.parties.length <= NAMED_PLAYERS;
  return named ? (party.members[0]?.displayName.split(" ")[0] ?? null) : null;
}

function partyMarker(party: Party, fold: boolean, climb: Climb, cell: number): Omit<Marker, "spots"> {
  const cells = cellsOf(party, fold);
  const folded = cells < party.members.length;
  const rows = cells > 3 ? 2 : 1;
  const caption = captionOf(party, climb);
  return {
    key: `${party.unit.id}${folded ? " folded" : ""}`,
    subject: { kind: "party", party, folded, caption },
    trailHeight: party.height,
    width: Math.ceil(cells / rows) * cell,
    height: rows * cell + (caption === null ? 0 : CAPTION_HEIGHT),
  };
}

interface Placed {
  marker: Omit<Marker, "spots">;
  box: Box;
}

function layOutLevel(climb: Climb, frame: Frame, scale: number): Placed[] {
  const { cell, maxScale } = frame;
  const floor = createFloor(frame, scale);
  const onTrail = (trailHeight: number): Point => {
    const { x, y } = trailAt(trailHeight);
    return { x: x * scale, y: y * scale };
  };
  const flag = FLAG_HEIGHT * scale;
  floor.reserve({
    x: SUMMIT.x * scale + flag / 4,
    y: SUMMIT.y * scale - flag / 2,
    width: flag * 0.7,
    height: flag,
  });
  // With the whole mountain in view, nobody could be dragged out from under the buttons.
  if (scale === frame.minScale) {
    const corner = { x: SUMMIT.x * scale + frame.width / 2, y: WORLD.bottom * scale };
    floor.reserve({ x: corner.x - BUTTONS.width / 2, y: corner.y - BUTTONS.height / 2, ...BUTTONS });
  }

  // Nobody is ever nudged across the cut line: above it means safe.
  const cutLine = frame.cutLine === null ? null : frame.cutLine * scale;
  const stand = (marker: Placed["marker"], standing: Standing): Placed => {
    const band =
      cutLine === null
        ? { top: SUMMIT.y * scale }
        : standing === "safe"
          ? { bottom: cutLine - CUT_LINE_GAP }
          : { top: cutLine + CUT_LINE_GAP };
    return {
      marker,
      box: floor.take({ ...onTrail(marker.trailHeight), width: marker.width, height: marker.height }, band),
    };
  };

  const placed = crowdsOf(climb.parties, cell / scale, scale === maxScale).flatMap(
    ({ shown, folded, hidden, standing }) => {
      const faces = shown.map((party) => stand(partyMarker(party, folded, climb, cell), standing));
      if (hidden.length === 0) return faces;
      const count = {
        key: `+${hidden
          .map(({ unit }) => unit.id)
          .sort()
          .join()}`,
        subject: { kind: "crowd", parties: hidden, standing } as const,
        trailHeight: hidden[Math.floor(hidden.length / 2)]?.height ?? 0,
        width: cell,
        height: cell,
      };
      return [...faces, stand(count, standing)];
    },
  );

  // Numbers take the room that faces leave. Where camps are close, every fifth is enough.
  const every = (scale * TRAIL_LENGTH) / climb.days < 3 * CAMP_SIGN.width ? 5 : 1;
  for (let day = every; day < climb.days; day += every) {
    const trailHeight = day / climb.days;
    const camp = onTrail(trailHeight);
    const box = { x: camp.x, y: camp.y + CAMP_SIGN.height / 2 + 4 * scale, ...CAMP_SIGN };
    const onCutLine = cutLine !== null && Math.abs(box.y - cutLine) < CAMP_SIGN.height + 3;
    if (onCutLine || !floor.isFree(box)) continue;
    floor.reserve(box);
    placed.push({
      marker: { key: `camp ${day}`, subject: { kind: "camp", day }, trailHeight, ...CAMP_SIGN },
      box,
    });
  }
  return placed;
}

export function partiesOf(subject: Subject): Party[] {
  if (subject.kind === "camp") return [];
  return subject.kind === "party" ? [subject.party] : subject.parties;
}

export function layOut(climb: Climb, frame: Frame): Marker[] {
  const levels = frame.levels.map((scale) => {
    const byKey = new Map<string, Point>();
    const byParty = new Map<Party | undefined, Point>();
    const placed = layOutLevel(climb, frame, scale);
    for (const { marker, box } of placed) {
      const at = { x: box.x / scale, y: box.y / scale };
      byKey.set(marker.key, at);
      for (const party of partiesOf(marker.subject)) byParty.set(party, at);
    }
    return { placed, byKey, byParty };
  });

  const markers = new Map(levels.flatMap(({ placed }) => placed.map(({ marker }) => [marker.key, marker])));
  return [...markers.values()].map((marker) => {
    const home = trailAt(marker.trailHeight);
    const spots = levels.map(({ byKey, byParty }) => {
      // A hidden face waits inside the count that stands for it, and flies out from there.
      const at = byKey.get(marker.key) ?? byParty.get(partiesOf(marker.subject)[0]) ?? home;
      return { x: at.x - home.x, y: at.y - home.y, opacity: Number(byKey.has(marker.key)) };
    });
    return { ...marker, spots };
  });
}
