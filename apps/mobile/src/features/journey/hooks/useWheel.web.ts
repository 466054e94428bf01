import { useEffect, type RefObject } from "react";
import type { View } from "react-native";
import type { Offset } from "../services/camera";

export function useWheel(
  panel: RefObject<View | null>,
  onZoom: (factor: number, focus: Offset) => void,
): void {
  useEffect(() => {
    const element = panel.current as unknown as HTMLElement;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top, width, height } = element.getBoundingClientRect();
      // A trackpad's pinch arrives as a wheel with Ctrl, in much smaller steps.
      const factor = Math.exp(-event.deltaY / (event.ctrlKey ? 100 : 250));
      onZoom(Math.max(0.5, Math.min(2, factor)), {
        x: event.clientX - left - width / 2,
        y: event.clientY - top - height / 2,
      });
    };
    element.addEventListener("wheel", onWheel, { passive: false });
    return () => element.removeEventListener("wheel", onWheel);
  }, [panel, onZoom]);
}
