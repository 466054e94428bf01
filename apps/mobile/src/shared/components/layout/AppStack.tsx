import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useReducedMotion } from "@/shared/hooks/useReducedMotion";

/** Screens draw their own headers. */
export function AppStack(): ReactElement {
  const still = useReducedMotion();
  return <Stack screenOptions={{ headerShown: false, animation: still ? "none" : "default" }} />;
}
