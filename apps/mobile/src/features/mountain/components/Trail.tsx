import { memo, useId, type ReactElement } from "react";
import { Circle, Defs, G, Path } from "react-native-svg";
import { colors } from "@/shared/theme/tokens";
import { drawFlag, drawTents, tentSite } from "../scenery/camps";
import { line } from "../scenery/shapes";
import type { Climb } from "../services/climb";
import { trailBetween } from "../services/trail";
import { scene } from "../tokens";
import { Glow } from "./Fade";
import { Shapes } from "./Terrain";

const DASHES = [6, 10];

/** The trail is lime as far as the league has come, and lamps burn in the camps that it has reached. */
export const Trail = memo(function Trail({ days, daysDone, today }: Omit<Climb, "parties">): ReactElement {
  const lamplight = useId();
  const reached = today ?? daysDone;
  const stretches = [
    { from: reached, to: days, colour: scene.trail.ahead, width: 4, dashes: DASHES },
    { from: daysDone, to: reached, colour: colors.brand, width: 5, dashes: DASHES },
    { from: 0, to: daysDone, colour: colors.brand, width: 5 },
  ].filter(({ from, to }) => to > from);
  const sites = Array.from({ length: days }, (_, day) => tentSite(day, days));
  const lit = sites.slice(0, reached + 1);
  return (
    <G>
      <Defs>
        <Glow id={lamplight} colour={scene.lamplight} strength={0.6} />
      </Defs>
      {lit.map(({ x, y, size }) => (
        <Circle key={y} cx={x} cy={y - size / 4} r={size * 1.7} fill={`url(#${lamplight})`} />
      ))}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {stretches.map(({ from, to, colour, width, dashes }) => {
          const d = line(trailBetween(from / days, to / days));
          return (
            <G key={from} strokeDasharray={dashes}>
              <Path d={d} stroke={scene.trail.edge} strokeOpacity={0.6} strokeWidth={width + 2.5} />
              <Path d={d} stroke={colour} strokeWidth={width} />
            </G>
          );
        })}
      </G>
      <Shapes
        shapes={[
          ...drawTents(lit, scene.litTent),
          ...drawTents(sites.slice(lit.length), scene.tent),
          ...drawFlag(colors.brand),
        ]}
      />
    </G>
  );
});
