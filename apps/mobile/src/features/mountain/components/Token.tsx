import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/shared/components/ui/Icon";
import { colors, type ColorName } from "@/shared/theme/tokens";
import type { Standing } from "../services/climb";
import { scene } from "../tokens";
import { Tap } from "./Tap";

/** Each standing has a ring, and those that are settled a sign as well, so colour is never alone. */
const LOOKS: Record<Standing, { ring: ColorName; sign?: IconName }> = {
  waiting: { ring: "ink" },
  walking: { ring: "warning" },
  safe: { ring: "success", sign: "checkmark" },
  out: { ring: "outline", sign: "close" },
  champion: { ring: "gold", sign: "trophy" },
};

const GAP = 3;
const RING = 2;

export const innerSize = (cell: number): number => cell - 2 * (GAP + RING + 1);

interface TokenProps {
  cell: number;
  standing: Standing;
  label: string;
  onPress: () => void;
  /** The viewer's own. */
  own?: boolean;
  children: ReactNode;
}

/** The round, ringed button that holds a face or a count. */
export function Token({ cell, standing, label, onPress, own = false, children }: TokenProps): ReactElement {
  const { ring, sign } = LOOKS[standing];
  return (
    <Tap label={label} size={cell} padding={GAP} onPress={onPress}>
      <View
        aria-hidden
        className="flex-1 items-center justify-center rounded-full bg-page"
        style={{
          borderWidth: RING,
          borderColor: own ? colors.brand : colors[ring],
          boxShadow: own ? scene.ownGlow : scene.tokenShadow,
        }}
      >
        {children}
      </View>
      {sign && (
        <View
          className="absolute right-0 top-0.5 h-4 w-4 items-center justify-center rounded-full border border-page"
          style={{ backgroundColor: colors[ring] }}
        >
          <Icon name={sign} size={10} color="black" />
        </View>
      )}
    </Tap>
  );
}
