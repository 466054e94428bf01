import type { ReactElement, ReactNode } from "react";
import { Platform, type ViewStyle } from "react-native";
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import type { Camera } from "../hooks/useCamera";
import { toPanel } from "../services/camera";
import type { Marker } from "../services/markers";
import { trailAt } from "../services/trail";
import { layer } from "./layer";

const GLIDE = { duration: 900, easing: Easing.inOut(Easing.cubic) };
const SHUFFLE = { duration: 260, easing: Easing.out(Easing.cubic) };

// Out of reach of fingers, the Tab key and screen readers. It is one constant, so staying hidden costs no update.
const HIDDEN: ViewStyle = {
  opacity: 0,
  transform: [{ translateX: -10_000 }, { translateY: 0 }],
  ...Platform.select({ web: { visibility: "hidden" } }),
};
const SHOWN: ViewStyle = { ...Platform.select({ web: { visibility: "inherit" } }) };
const NOWHERE = { x: 0, y: 0, opacity: 0 };

interface PinProps {
  marker: Marker;
  camera: Camera;
  children: ReactNode;
}

/** Holds a marker to the mountain: it follows the trail when steps arrive, and its crowd when the zoom changes. */
export function Pin({
  marker: { spots, trailHeight, width, height },
  camera: { frame, view, level },
  children,
}: PinProps): ReactElement {
  const climbed = useDerivedValue(() => withTiming(trailHeight, GLIDE));
  const spot = useSharedValue(NOWHERE);

  useAnimatedReaction(
    () => spots[level.get()] ?? NOWHERE,
    (next, previous) => {
      const unseen = previous === null || (next.opacity === 0 && spot.get().opacity === 0);
      spot.set(unseen ? { ...next } : withTiming({ ...next }, SHUFFLE));
    },
  );

  const place = useAnimatedStyle(() => {
    const { x, y, opacity } = spot.get();
    if (opacity === 0) return HIDDEN;
    const home = trailAt(climbed.get());
    const middle = toPanel(frame, view.get(), { x: home.x + x, y: home.y + y });
    const [left, top] = [middle.x - width / 2, middle.y - height / 2];
    if (left < -width || top < -height || left > frame.width || top > frame.height) return HIDDEN;
    return { ...SHOWN, opacity, transform: [{ translateX: left }, { translateY: top }] };
  });

  return <Animated.View style={[layer, { width, height }, place]}>{children}</Animated.View>;
}
