import type { Board } from "@step-league/core";
import { memo, useMemo, useState, type ReactElement } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { frameOf, type Frame } from "../services/camera";
import { climbOf } from "../services/climb";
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
  const [frame, setFrame] = useState<Frame | null>(null);
  const climb = useMemo(() => climbOf(board, viewerMembershipId), [board, viewerMembershipId]);

  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const [width, height] = [Math.ceil(layout.width), Math.ceil(layout.height)];
    // A covered screen measures 0 on the web. Keeping the old frame keeps the camera for the way back.
    if (width > 0 && height > 0 && (width !== frame?.width || height !== frame.height))
      setFrame(frameOf({ width, height }));
  };

  return (
    <View className="flex-1" style={{ backgroundColor: scene.sky[1] }} onLayout={measure}>
      {frame && (
        <Scene
          key={`${board.league.id} ${frame.width} ${frame.height}`}
          climb={climb}
          frame={frame}
          onOpenPlayer={onOpenPlayer}
        />
      )}
    </View>
  );
});
