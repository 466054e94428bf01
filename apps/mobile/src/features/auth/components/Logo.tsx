import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { colors } from "@/shared/theme/tokens";

/** A peak with a switchback trail. */
export function Logo({ size = 72 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={20} fill={colors.brand} />
      <Path
        d="M11 56 36 22l25 34Z"
        fill={colors.page}
        stroke={colors.page}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path
        d="M36 22V10l10 4-10 4"
        fill={colors.page}
        stroke={colors.page}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="m24 57 22-8-16-6 10-5-4-5"
        fill="none"
        stroke={colors.brand}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
