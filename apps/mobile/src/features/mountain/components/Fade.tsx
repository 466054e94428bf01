import type { ReactElement } from "react";
import { LinearGradient, RadialGradient, Stop } from "react-native-svg";

/** Offset, colour and opacity. */
type ColourStop = [number, string, number?];

function toStops(stops: ColourStop[]): ReactElement[] {
  return stops.map(([offset, colour, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={colour} stopOpacity={opacity} />
  ));
}

interface FadeProps {
  id: string;
  top: number;
  bottom: number;
  stops: ColourStop[];
}

/** A gradient by altitude, shared by every shape that it fills. */
export function Fade({ id, top, bottom, stops }: FadeProps): ReactElement {
  return (
    <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={top} y2={bottom}>
      {toStops(stops)}
    </LinearGradient>
  );
}

/** Light that dies away toward the edge of the ellipse that it fills. */
export function Glow({
  id,
  colour,
  strength,
}: {
  id: string;
  colour: string;
  strength: number;
}): ReactElement {
  return (
    <RadialGradient id={id}>
      {toStops([
        [0, colour, strength],
        [0.35, colour, strength * 0.45],
        [0.7, colour, strength * 0.1],
        [1, colour, 0],
      ])}
    </RadialGradient>
  );
}
