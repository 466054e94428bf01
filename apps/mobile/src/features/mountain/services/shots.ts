import { levelAt, withinBounds, type Frame, type Shot } from "./camera";
import { FLAG_HEIGHT, partiesOf, type Marker } from "./markers";
import { trailAt } from "./trail";
import { clamp, SUMMIT, type Point } from "./world";

const OPENING_ZOOM = { min: 1.06, max: 1.5 };
/** A panel this large shows the whole mountain well enough. */
const LARGE_SCALE = 0.6;
const ABOVE_FLAG = SUMMIT.y - FLAG_HEIGHT - 16;
/** Screen points that keep the viewer's face clear of the buttons. */
const BELOW_VIEWER = 110;

function placeOf(frame: Frame, marker: Marker, scale: number): Point {
  const home = trailAt(marker.trailHeight);
  const spot = marker.spots[levelAt(frame, scale)] ?? { x: 0, y: 0 };
  return { x: home.x + spot.x, y: home.y + spot.y };
}

function shotOf(frame: Frame, marker: Marker, scale: number): Shot {
  return withinBounds(frame, { ...placeOf(frame, marker, scale), scale });
}

function viewerMarker(frame: Frame, markers: Marker[], scale: number): Marker | undefined {
  const level = levelAt(frame, scale);
  return markers.find(
    ({ subject, spots }) => subject.kind === "party" && subject.party.hasViewer && spots[level]?.opacity,
  );
}

/** On the viewer, as close as still shows the summit above them. A spectator gets the whole mountain. */
export function openingShot(frame: Frame, markers: Marker[]): Shot {
  const { minScale, height } = frame;
  const own = viewerMarker(frame, markers, minScale);
  if (!own || minScale >= LARGE_SCALE) return withinBounds(frame, { ...SUMMIT, scale: minScale });
  const climbLeft = Math.max(1, placeOf(frame, own, minScale).y - ABOVE_FLAG);
  const scale = clamp(
    (height - BELOW_VIEWER) / climbLeft,
    minScale * OPENING_ZOOM.min,
    minScale * OPENING_ZOOM.max,
  );
  const { x, y } = placeOf(frame, viewerMarker(frame, markers, scale) ?? own, scale);
  return withinBounds(frame, {
    x,
    y: Math.max(ABOVE_FLAG + height / 2 / scale, y - (height / 2 - BELOW_VIEWER / 2) / scale),
    scale,
  });
}

/** Centred on the viewer, and never from so far that they are one dot among many. */
export function viewerShot(frame: Frame, markers: Marker[], current: number): Shot {
  const scale = clamp(current, frame.minScale * frame.zoomStep, frame.maxScale);
  const own = viewerMarker(frame, markers, scale);
  return own ? shotOf(frame, own, scale) : openingShot(frame, markers);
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
  return shotOf(
    frame,
    faces.find(({ spots }) => spots[level]?.opacity) ?? count,
    frame.levels[level] ?? frame.maxScale,
  );
}
