import type { ReactElement } from "react";
import { View } from "react-native";
import { colors, type ColorName } from "@/shared/theme/tokens";
import { Text } from "./Text";

export function StatusDot({ label, color }: { label: string; color: ColorName }): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-2">
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[color] }} />
      <Text variant="small" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
