import { sheetFor } from "@step-league/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useRef, type ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Button } from "@/shared/components/ui/Button";
import { colors } from "@/shared/theme/tokens";
import { fetchSheet } from "../../api/map.api";
import { useMapCamera } from "../../hooks/useMapCamera";
import { useWheel } from "../../hooks/useWheel";
import { MIDDLE } from "../../services/camera";
import type { SizedMapProps } from "../../types/map";
import { Drawing } from "./Drawing";
import { ZoomButtons } from "./ZoomButtons";

/** Roads, coast and places from our own server. It needs no account with anyone. */
export function OwnMap({ frame, size, onTap, ...route }: SizedMapProps): ReactElement {
  const panel = useRef<View>(null);
  const { live, settled, gesture, zoom } = useMapCamera(frame, size, onTap);
  useWheel(panel, zoom);

  const id = sheetFor(settled, Math.max(size.width, size.height) / settled.scale);
  const sheet = useQuery({
    queryKey: ["map-sheet", id],
    queryFn: async ({ signal }) => ({ ...id, ...(await fetchSheet(id, signal)) }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    networkMode: "always",
  });

  return (
    <View ref={panel} className="flex-1">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} role="img" aria-label="Map" style={{ flex: 1 }}>
          {/* A new picture and its starting transform must arrive in the same frame, so each camera mounts its own. */}
          <Drawing
            key={`${settled.x} ${settled.y} ${settled.scale}`}
            sheet={sheet.data}
            size={size}
            camera={settled}
            live={live}
            {...route}
          />
        </View>
      </GestureDetector>
      {sheet.isPending && (
        <View className="absolute inset-0 items-center justify-center" style={{ pointerEvents: "none" }}>
          <ActivityIndicator aria-label="Loading the map" color={colors.brand} />
        </View>
      )}
      <ZoomButtons onZoom={(factor) => zoom(factor, MIDDLE)} />
      {sheet.isError && (
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label="Reload the map"
          className="absolute bottom-7 left-2"
          onPress={() => void sheet.refetch()}
        />
      )}
    </View>
  );
}
