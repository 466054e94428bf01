import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/shared/components/ui/Text";
import { scene } from "../tokens";

export function CampSign({ day, reached }: { day: number; reached: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className="flex-1 items-center justify-center rounded-full"
      style={{ backgroundColor: scene.glass }}
    >
      <Text
        weight="bold"
        color={reached ? "brand" : "ink"}
        allowFontScaling={false}
        style={{ fontSize: 10, lineHeight: 14 }}
      >
        {day}
      </Text>
    </View>
  );
}
