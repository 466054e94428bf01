import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useReducedMotion } from "@/shared/hooks/useReducedMotion";

/** Screens draw their own headers. */
export function AppStack(): ReactElement {
  const still = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: still ? "none" : "default",
        // From iOS 26 a swipe anywhere goes back, which would compete with dragging the mountain or the map.
        fullScreenGestureEnabled: false,
      }}
    />
  );
}
