import { useMemo } from "react";
import { Gesture, PointerType, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { claimsDrag, dragged, zoomed } from "../services/camera";
import type { Point } from "../services/world";
import type { Camera } from "./useCamera";

/** Less than any scroll view's own threshold, so the mountain decides first. */
const SLOP = 6;

interface ExploreGesture {
  gesture: ComposedGesture;
  /** The mountain has the current touch, or had the last one. */
  claimed: SharedValue<boolean>;
}

export function useExploreGesture({
  frame,
  shot,
  zooming,
  exploring,
  jumpTo,
  fling,
}: Camera): ExploreGesture {
  const start = useSharedValue<Point>({ x: 0, y: 0 });
  const claimed = useSharedValue(false);
  const pinched = useSharedValue(false);

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .manualActivation(true)
      .averageTouches(true)
      .onTouchesDown(({ allTouches: [first, second] }) => {
        if (!first || second) return;
        start.set({ x: first.absoluteX, y: first.absoluteY });
        claimed.set(false);
        pinched.set(false);
      })
      .onTouchesMove(({ allTouches: [first, second], pointerType }, state) => {
        if (!first || claimed.get()) return;
        const by = { x: first.absoluteX - start.get().x, y: first.absoluteY - start.get().y };
        if (!second && Math.hypot(by.x, by.y) < SLOP) return;
        const scrollsPage =
          !second && pointerType !== PointerType.MOUSE && !claimsDrag(frame, shot(), by, exploring.get());
        if (scrollsPage) return state.fail();
        claimed.set(true);
        exploring.set(true);
        state.activate();
      })
      .onChange(({ changeX, changeY }) => jumpTo(dragged(frame, shot(), { x: changeX, y: changeY })))
      .onEnd(({ velocityX, velocityY }, completed) => {
        // Two fingers never lift together, and the jump between them is no throw.
        if (completed && !pinched.get()) fling({ x: velocityX, y: velocityY });
      });

    const pinch = Gesture.Pinch()
      .onStart(() => {
        pinched.set(true);
        zooming.set(true);
      })
      .onChange(({ scaleChange, focalX, focalY }) =>
        jumpTo(zoomed(frame, shot(), scaleChange, { x: focalX, y: focalY })),
      )
      .onEnd(() => zooming.set(false));

    return Gesture.Simultaneous(pan, pinch);
  }, [frame, shot, zooming, exploring, jumpTo, fling, start, claimed, pinched]);

  return { gesture, claimed };
}
