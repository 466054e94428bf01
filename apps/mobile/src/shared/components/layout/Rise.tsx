import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Animated, Easing, Platform, type ViewStyle } from "react-native";
import { useReducedMotion } from "@/shared/hooks/useReducedMotion";

interface RiseProps {
  /** Siblings come in one after another, in this order. */
  order?: number;
  distance?: number;
  style?: ViewStyle;
  children: ReactNode;
}

const STAGGER_MS = 110;

/** Rises and fades in once, when it first appears. */
export function Rise({ order = 0, distance = 20, style, children }: RiseProps): ReactElement {
  const still = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => {
    if (still) return progress.setValue(1);
    const entrance = Animated.timing(progress, {
      toValue: 1,
      delay: order * STAGGER_MS,
      duration: 280,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    entrance.start();
    return () => entrance.stop();
  }, [order, progress, still]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return (
    <Animated.View style={{ ...style, opacity: progress, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
