import type { RefObject } from "react";
import type { View } from "react-native";
import type { Offset } from "../services/camera";

/** A phone has no wheel. */
export const useWheel: (
  panel: RefObject<View | null>,
  onZoom: (factor: number, focus: Offset) => void,
) => void = () => {};
