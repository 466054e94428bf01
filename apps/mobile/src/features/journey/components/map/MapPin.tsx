import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/shared/components/ui/Icon";
import type { Pin } from "../../types/map";
import { Backpacker } from "./Backpacker";

/** Every pin is drawn in a square of this side, whose middle is the pin's point. */
export const PIN_BOX = 96;

const DOTS = {
  start: "h-4 w-4 border-[3px] border-ink bg-page",
  stop: "h-3 w-3 border-2 border-page bg-ink",
  reached: "h-3 w-3 border-2 border-page bg-brand",
};

export function MapPin({ pin: { kind, facesWest } }: { pin: Pin }): ReactElement {
  return (
    <View
      aria-hidden
      testID={`pin-${kind}`}
      className="items-center justify-center"
      style={{ width: PIN_BOX, height: PIN_BOX, pointerEvents: "none" }}
    >
      {kind === "backpacker" ? (
        <View className="absolute top-0">
          <Backpacker height={PIN_BOX / 2 + 3} facesWest={facesWest} />
        </View>
      ) : kind === "destination" ? (
        <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-page bg-brand">
          <Icon name="flag" size={12} color="black" />
        </View>
      ) : (
        <View className={`rounded-full ${DOTS[kind]}`} />
      )}
    </View>
  );
}
