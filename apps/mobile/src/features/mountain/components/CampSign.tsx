import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/shared/components/ui/Text";

export function CampSign({ day, reached }: { day: number; reached: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className={`flex-1 items-center justify-center rounded-md ${reached ? "bg-brand" : "bg-page"}`}
    >
      <Text
        weight="bold"
        color={reached ? "black" : "ink"}
        allowFontScaling={false}
        style={{ fontSize: 10, lineHeight: 14 }}
      >
        {day}
      </Text>
    </View>
  );
}
