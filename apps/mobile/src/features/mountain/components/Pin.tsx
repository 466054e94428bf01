import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { Platform, type ViewStyle } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import type { Camera } from "../hooks/useCamera";
import { toPanel } from "../services/camera";
import type { Marker } from "../services/markers";
import { trailAt } from "../services/trail";
import { lerp } from "../services/world";
import { layer } from "./layer";

const GLIDE = { duration: 900, easing: Easing.inOut(Easing.cubic) };

// Out of reach of fingers, the Tab key and screen readers. It is one constant, so staying hidden costs no update.
const HIDDEN: ViewStyle = {
  opacity: 0,
  transform: [{ translateX: -10_000 }, { translateY: 0 }],
  ...Platform.select({ web: { visibility: "hidden" } }),
};
const SHOWN: ViewStyle = { ...Platform.select({ web: { visibility: "inherit" } }) };

interface PinProps {
  marker: Marker;
  camera: Camera;
  children: ReactNode;
}

/** Holds a marker to the mountain: it follows the trail when steps arrive, and its crowd when the zoom changes. */
export function Pin({
  marker: { spots, trailHeight, width, height },
  camera: { frame, view },
  children,
}: PinProps): ReactElement {
  // The height, then x, y and opacity at each level. It glides as an object, because Reanimated
  // takes a list of 16 numbers for a matrix.
  const layout = [trailHeight, ...spots.flatMap(({ x, y, opacity }) => [x, y, opacity])];
  const gliding = useSharedValue<Record<number, number>>({ ...layout });
  const target = useRef(layout.join());
  useEffect(() => {
    if (target.current !== layout.join())
      gliding.set(withTiming<Record<number, number>>({ ...layout }, GLIDE));
    target.current = layout.join();
  });

  const place = useAnimatedStyle(() => {
    const [now, shot] = [gliding.get(), view.get()];
    const atLevel = (part: number): number =>
      lerp(
        now[3 * Math.floor(shot.level) + part] ?? 0,
        now[3 * Math.ceil(shot.level) + part] ?? 0,
        shot.level % 1,
      );
    const opacity = atLevel(3);
    if (opacity === 0) return HIDDEN;
    const home = trailAt(now[0] ?? 0);
    const middle = toPanel(frame, shot, { x: home.x + atLevel(1), y: home.y + atLevel(2) });
    const [left, top] = [middle.x - width / 2, middle.y - height / 2];
    if (left < -width || top < -height || left > frame.width || top > frame.height) return HIDDEN;
    return { ...SHOWN, opacity, transform: [{ translateX: left }, { translateY: top }] };
  });

  return <Animated.View style={[layer, { width, height }, place]}>{children}</Animated.View>;
}
