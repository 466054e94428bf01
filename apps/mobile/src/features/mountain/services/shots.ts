import { levelAt, withinBounds, type Frame, type Shot } from "./camera";
import { partiesOf, type Marker } from "./markers";
import { trailAt } from "./trail";
import { SUMMIT } from "./world";

/** Below this scale the whole mountain is too small to open on. */
const COMFORTABLE_SCALE = 0.55;

function shotOf(frame: Frame, marker: Marker, level: number): Shot {
  const home = trailAt(marker.trailHeight);
  const spot = marker.spots[level] ?? { x: 0, y: 0 };
  const scale = frame.levels[level] ?? frame.maxScale;
  // A little below the middle, since the way ahead is above.
  return withinBounds(frame, { x: home.x + spot.x, y: home.y + spot.y - frame.height / 10 / scale, scale });
}

export function viewerShot(frame: Frame, markers: Marker[], level: number): Shot | null {
  const own = markers.find(
    ({ subject, spots }) => subject.kind === "party" && subject.party.hasViewer && spots[level]?.opacity,
  );
  return own ? shotOf(frame, own, level) : null;
}

/** On the viewer; a spectator gets the whole mountain. */
export function openingShot(frame: Frame, markers: Marker[]): Shot {
  const level = frame.minScale < COMFORTABLE_SCALE ? 1 : 0;
  return viewerShot(frame, markers, level) ?? withinBounds(frame, { ...SUMMIT, scale: frame.minScale });
}

/** The next level at which a count gives up some of the faces that it stands for. */
export function shotOpening(frame: Frame, markers: Marker[], count: Marker, scale: number): Shot {
  const inside = partiesOf(count.subject);
  const faces = markers.filter(
    (one) => one !== count && one.subject.kind === "party" && inside.includes(one.subject.party),
  );
  const from = levelAt(frame, scale);
  const level = frame.levels.findIndex(
    (_, one) => one > from && faces.some(({ spots }) => spots[one]?.opacity),
  );
  return shotOf(frame, faces.find(({ spots }) => spots[level]?.opacity) ?? count, level);
}
