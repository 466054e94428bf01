import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/shared/components/ui/IconButton";

export function ZoomButtons({ onZoom }: { onZoom: (factor: number) => void }): ReactElement {
  return (
    <View className="absolute right-2 top-[60px] rounded-lg bg-page/85">
      <IconButton plain icon="add" label="Zoom in" onPress={() => onZoom(2)} />
      <IconButton plain icon="remove" label="Zoom out" onPress={() => onZoom(0.5)} />
    </View>
  );
}
