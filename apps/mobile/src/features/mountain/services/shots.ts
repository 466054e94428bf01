import { levelAt, toPanel, withinBounds, type Frame, type Shot } from "./camera";
import type { Party } from "./climb";
import { FLAG_HEIGHT, partiesOf, type Marker } from "./markers";
import { trailAt } from "./trail";
import { clamp, distance, SUMMIT, WORLD, type Point } from "./world";

const OPENING_ZOOM = { min: 1.06, max: 1.3 };
/** A panel this large shows the whole mountain well enough. */
const LARGE_SCALE = 0.6;
const ABOVE_FLAG = SUMMIT.y - FLAG_HEIGHT - 24;
/** Screen points that keep the viewer's face clear of the buttons. */
const BELOW_VIEWER = 110;

function shownAt(frame: Frame, markers: Marker[], scale: number): (Marker & Point)[] {
  const level = levelAt(frame, scale);
  return markers.flatMap((marker) => {
    const [home, spot] = [trailAt(marker.trailHeight), marker.spots[level]];
    return spot?.opacity ? { ...marker, x: home.x + spot.x, y: home.y + spot.y } : [];
  });
}

const isViewer = ({ subject }: Marker): boolean => subject.kind === "party" && subject.party.hasViewer;
const isStillIn = ({ subject }: Marker): boolean =>
  partiesOf(subject).some((party) => party.standing !== "out");

/** On the viewer, as close as still shows the summit above them. A spectator gets the whole mountain. */
export function openingShot(frame: Frame, markers: Marker[]): Shot {
  const { minScale, height } = frame;
  const viewer = shownAt(frame, markers, minScale).find(isViewer);
  const closer = viewer !== undefined && minScale < LARGE_SCALE;
  const scale = closer
    ? clamp(
        (height - BELOW_VIEWER) / Math.max(1, viewer.y - ABOVE_FLAG),
        minScale * OPENING_ZOOM.min,
        minScale * OPENING_ZOOM.max,
      )
    : minScale;

  const shown = shownAt(frame, markers, scale);
  const own = shown.filter(isViewer);
  // The camera tilts just enough to take in each of these, and the viewer has the last word.
  const y = [...shown.filter(isStillIn), ...own].reduce(
    (middle, marker) => {
      const leeway = (height - marker.height) / 2 / scale;
      return clamp(middle, marker.y - leeway, marker.y + leeway);
    },
    closer ? ABOVE_FLAG + height / 2 / scale : WORLD.bottom - height / 2 / scale,
  );
  const shot = withinBounds(frame, { x: own[0]?.x ?? SUMMIT.x, y, scale });
  if (showsViewerWhole(frame, markers, shot)) return shot;
  // A crowded small panel can stand the viewer's team beyond the camera's reach. Closer in there is room.
  const closerShots = frame.levels.map((level) => viewerShot(frame, markers, level));
  return closerShots.find((each) => showsViewerWhole(frame, markers, each)) ?? shot;
}

function showsViewerWhole(frame: Frame, markers: Marker[], shot: Shot): boolean {
  return shownAt(frame, markers, shot.scale)
    .filter(isViewer)
    .every((viewer) => {
      const { x, y } = toPanel(frame, shot, viewer);
      // A point of slack, for a face that the camera has put right at the edge.
      return (
        Math.min(x, frame.width - x) > viewer.width / 2 - 1 &&
        Math.min(y, frame.height - y) > viewer.height / 2 - 1
      );
    });
}

/** Centred on the viewer, and never from so far that they are one dot among many. */
export function viewerShot(frame: Frame, markers: Marker[], current: number): Shot {
  const scale = clamp(current, frame.minScale * frame.zoomStep, frame.maxScale);
  const { x, y } = shownAt(frame, markers, scale).find(isViewer) ?? SUMMIT;
  return withinBounds(frame, { x, y, scale });
}

/** A step closer, toward whoever is nearest the middle, so that the button never zooms into bare rock. */
export function closerShot(frame: Frame, parties: Party[], from: Shot): Shot {
  const reach = Math.min(frame.width, frame.height) / 2 / from.scale;
  const inView = parties
    .map(({ height }) => trailAt(height))
    .filter((place) => distance(place, from) < reach)
    .sort((a, b) => distance(a, from) - distance(b, from));
  const { x, y } = inView[0] ?? from;
  return withinBounds(frame, { x, y, scale: from.scale * frame.zoomStep });
}

/** The next level at which a count gives up some of the faces that it stands for. */
export function shotInside(frame: Frame, markers: Marker[], count: Marker, current: number): Shot {
  const inside = partiesOf(count.subject);
  const faces = markers.filter(
    ({ key, subject }) => key !== count.key && subject.kind === "party" && inside.includes(subject.party),
  );
  const scale =
    frame.levels.find((one) => one > current && shownAt(frame, faces, one).length > 0) ?? frame.maxScale;
  const team = count.subject.kind === "party" ? shownAt(frame, faces, scale)[0] : undefined;
  const { x, y } = team ?? trailAt(count.trailHeight);
  return withinBounds(frame, { x, y, scale });
}
