import { memo, useId, type ReactElement } from "react";
import { Circle, Defs, G, Path } from "react-native-svg";
import { colors } from "@/shared/theme/tokens";
import { drawFlag, drawTents, tentSite } from "../scenery/camps";
import { line } from "../scenery/shapes";
import type { Climb } from "../services/climb";
import { TRAIL, trailBetween } from "../services/trail";
import { scene } from "../tokens";
import { Glow } from "./Fade";
import { Shapes } from "./Terrain";

/** The trail is lime as far as the league has come, and lamps burn in the camps that it has reached. */
export const Trail = memo(function Trail({ days, daysDone, today }: Omit<Climb, "parties">): ReactElement {
  const lamplight = useId();
  const stretch = (from: number, to: number): string => line(trailBetween(from / days, to / days));
  const reached = today ?? daysDone;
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
        <Path d={line(TRAIL)} stroke={scene.trail.bed} strokeOpacity={0.6} strokeWidth={11} />
        <Path
          d={stretch(reached, days)}
          stroke={scene.trail.ahead}
          strokeOpacity={0.8}
          strokeWidth={3}
          strokeDasharray="5 9"
        />
        <Path d={stretch(daysDone, reached)} stroke={colors.brand} strokeWidth={4.5} strokeDasharray="7 9" />
        <Path d={stretch(0, daysDone)} stroke={colors.brand} strokeWidth={4.5} />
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
