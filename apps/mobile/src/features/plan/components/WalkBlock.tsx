import { snapToGrid, spanOf } from "@step-league/core";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "@/shared/components/ui/Icon";
import { IconButton } from "@/shared/components/ui/IconButton";
import { Text } from "@/shared/components/ui/Text";
import { formatTime } from "@/shared/format/dates";
import type { PlannedWalk } from "../services/walks";
import { POINTS_PER_MS } from "./timeScale";

const LABEL_HEIGHT = 24;

interface WalkBlockProps {
  walk: PlannedWalk;
  dayStart: number;
  begun: boolean;
  disabled: boolean;
  /** Settles once the walk has its new time, or has been refused it. */
  onDrop: (start: number) => Promise<void>;
  onEdit: () => void;
}

export function WalkBlock({ walk, dayStart, begun, disabled, onDrop, onEdit }: WalkBlockProps): ReactElement {
  const restingTop = (walk.start - dayStart) * POINTS_PER_MS;
  const heldTop = useSharedValue<number | null>(null);
  const [heldStart, setHeldStart] = useState<number | null>(null);
  const startAt = (top: number): number => snapToGrid(dayStart + top / POINTS_PER_MS);

  const preview = (top: number): void => setHeldStart(startAt(top));
  const release = (top: number): void => {
    void onDrop(startAt(top)).then(() => {
      heldTop.set(null);
      setHeldStart(null);
    });
  };

  const drag = Gesture.Pan()
    .withTestId(`drag ${formatTime(walk.start)}`)
    .enabled(!begun && !disabled)
    // Sooner than the page's own scroll would start.
    .activeOffsetY([-2, 2])
    .onUpdate(({ translationY }) => {
      heldTop.set(restingTop + translationY);
      scheduleOnRN(preview, restingTop + translationY);
    })
    .onEnd(({ translationY }, completed) =>
      scheduleOnRN(release, restingTop + (completed ? translationY : 0)),
    );

  const position = useAnimatedStyle(() => ({
    top: heldTop.get() ?? withTiming(restingTop),
    zIndex: heldTop.get() === null ? 0 : 1,
  }));

  const { start, end } = spanOf({ ...walk, start: heldStart ?? walk.start });
  const color = begun ? "muted" : "black";
  return (
    <Animated.View
      style={[{ position: "absolute", left: 0, right: 0, flexDirection: "row", gap: 8 }, position]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} className="min-h-11 flex-1">
          <View
            className={`flex-row items-center gap-2 rounded-md px-3 ${begun ? "bg-card" : "bg-brand"}`}
            style={{ minHeight: Math.max(LABEL_HEIGHT, (end - start) * POINTS_PER_MS) }}
          >
            <Icon name="walk-outline" size={16} color={color} />
            <Text variant="small" weight="bold" tabular color={color} className="flex-1">
              {`${formatTime(start)} – ${formatTime(end)}`}
            </Text>
            {begun ? null : <Icon name="reorder-two-outline" color={color} />}
          </View>
        </View>
      </GestureDetector>
      {begun ? null : (
        <IconButton
          icon="time-outline"
          label={`Move the ${formatTime(walk.start)} walk`}
          disabled={disabled}
          onPress={onEdit}
        />
      )}
    </Animated.View>
  );
}
