import type { ReactElement } from "react";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { colors } from "@/shared/theme/tokens";
import { backpackerColors as paint } from "../../tokens";

const VIEW = { width: 48, height: 56 };

/** A walker in mid-stride, whose feet are at the middle of the bottom edge. */
export function Backpacker({
  height,
  facesWest = false,
}: {
  height: number;
  facesWest?: boolean;
}): ReactElement {
  return (
    <Svg
      width={(height * VIEW.width) / VIEW.height}
      height={height}
      viewBox={`0 0 ${VIEW.width} ${VIEW.height}`}
    >
      <G
        transform={facesWest ? `translate(${VIEW.width} 0) scale(-1 1)` : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      >
        <Ellipse cx={24} cy={53} rx={15} ry={3} fill={colors.black} opacity={0.5} />
        <Path d="M23 34l-2.5 8.5-6.5 6" stroke={paint.farLeg} strokeWidth={5} />
        <Path d="M12.5 48.5l3.5 3.5h2" stroke={paint.boots} strokeWidth={4} />
        <G transform="rotate(9 18 25)">
          <Rect x={8} y={23} width={6} height={9} rx={2.5} fill={paint.packPocket} />
          <Rect x={11} y={15} width={13} height={20} rx={4.5} fill={paint.pack} />
          <Path d="M12 21.5h9" stroke={paint.packPocket} strokeWidth={1.5} />
          <Circle cx={16} cy={12.5} r={4.3} fill={paint.bedroll} />
          <Path
            d="M16 12.5a1 1 0 1 1 1 1 2.2 2.2 0 1 1 .5-3.5"
            stroke={colors.page}
            strokeWidth={0.8}
            opacity={0.6}
          />
        </G>
        <Path d="M24 34l6.5 7.5.5 8.5" stroke={paint.trousers} strokeWidth={5.4} />
        <Path d="M30.5 51.5h5" stroke={paint.boots} strokeWidth={4.2} />
        <Path d="M26.5 21l-2.3 11.5" stroke={paint.jacket} strokeWidth={9.5} />
        <Path d="M38.3 22l4 31" stroke={colors.silver} strokeWidth={1.5} />
        <Path d="M26.5 21.5l4 6.5 6-.5" stroke={paint.sleeve} strokeWidth={4} />
        <Circle cx={38.8} cy={27.3} r={2.2} fill={paint.skin} />
        <Circle cx={28.8} cy={11.3} r={5} fill={paint.skin} />
        <Circle cx={31.5} cy={11.6} r={0.75} fill={colors.page} />
        <Path d="M24 8.5c0-7 9.5-7.5 10-.8z" fill={paint.hat} />
        <Path d="M21.8 9l15-1.2" stroke={paint.hat} strokeWidth={2} />
      </G>
    </Svg>
  );
}
