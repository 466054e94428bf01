import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** True while the system asks for less motion. */
export const useReducedMotion = create<boolean>(() => false);

const remember = (reduced: boolean): void => useReducedMotion.setState(reduced, true);
void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener("reduceMotionChanged", remember);
