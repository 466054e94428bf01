import type { Board } from "@step-league/core";
import { memo, useMemo, useState, type ReactElement } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { frameOf } from "../services/camera";
import { climbOf, cutLineOf } from "../services/climb";
import type { Size } from "../services/world";
import { scene } from "../tokens";
import { Scene } from "./Scene";

interface MountainProps {
  board: Board;
  viewerMembershipId: string | null;
  onOpenPlayer: (membershipId: string) => void;
}

/** The league as a climb. It fills its parent. */
export const Mountain = memo(function Mountain({
  board,
  viewerMembershipId,
  onOpenPlayer,
}: MountainProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const climb = useMemo(() => climbOf(board, viewerMembershipId), [board, viewerMembershipId]);
  const cutLine = cutLineOf(climb);
  const frame = useMemo(() => size && frameOf(size, cutLine), [size, cutLine]);

  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const [width, height] = [Math.ceil(layout.width), Math.ceil(layout.height)];
    // A covered screen measures 0 on the web. Keeping the old size keeps the camera for the way back.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  };

  return (
    <View className="flex-1" style={{ backgroundColor: scene.sky[1] }} onLayout={measure}>
      {frame && <Scene key={board.league.id} climb={climb} frame={frame} onOpenPlayer={onOpenPlayer} />}
    </View>
  );
});
