import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Line } from "react-native-svg";
import { Text } from "@/shared/components/ui/Text";
import { colors } from "@/shared/theme/tokens";
import type { Camera } from "../hooks/useCamera";
import { toPanel } from "../services/camera";
import { trailAt } from "../services/trail";
import { SUMMIT } from "../services/world";
import { layer } from "./layer";

const HEIGHT = 20;

interface CutLineProps {
  camera: Camera;
  day: number;
  days: number;
}

/** Level with today's camp, from edge to edge. Its label keeps to the side away from the camp. */
export function CutLine({ camera: { frame, view }, day, days }: CutLineProps): ReactElement {
  const camp = trailAt(day / days);
  const altitude = useAnimatedStyle(() => ({
    transform: [{ translateY: toPanel(frame, view.get(), camp).y - HEIGHT / 2 }],
  }));
  const across = { x1: 0, x2: frame.width, y1: HEIGHT / 2, y2: HEIGHT / 2 };
  return (
    <Animated.View style={[layer, altitude]}>
      <Svg width={frame.width} height={HEIGHT}>
        <Line {...across} stroke={colors.page} strokeOpacity={0.45} strokeWidth={4} />
        <Line {...across} stroke={colors.danger} strokeWidth={1.5} strokeDasharray="7 5" />
      </Svg>
      <View
        className={`absolute inset-y-0 justify-center rounded-full border border-danger bg-page px-2 ${camp.x < SUMMIT.x ? "right-2" : "left-2"}`}
      >
        <Text variant="label" weight="bold" color="danger" allowFontScaling={false} style={{ fontSize: 10 }}>
          Cut line · Day {day}
        </Text>
      </View>
    </Animated.View>
  );
}
