import { useMemo } from "react";
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { boundsAt, levelAt, type Frame, type Shot } from "../services/camera";
import type { Point } from "../services/world";

const REGROUP = { duration: 260, easing: Easing.out(Easing.cubic) };
const FLIGHT = { duration: 450, easing: Easing.out(Easing.cubic) };

/** It lives in shared values, so moving it never renders. */
export interface Camera {
  frame: Frame;
  /** For animated styles, which follow it. While crowds regroup, its level lies between two whole ones. */
  view: SharedValue<Shot & { level: number }>;
  /** The scale is still changing, so the land need not be sharp yet. */
  zooming: SharedValue<boolean>;
  /** The user has taken the camera from its opening shot. */
  exploring: SharedValue<boolean>;
  /** For input, which may come several times within one frame of `view`. */
  shot: () => Shot;
  /** Where a flight will end, so that quick presses of a button add up. */
  goal: () => Shot;
  jumpTo: (shot: Shot) => void;
  flyTo: (shot: Shot) => void;
  /** Coasts on from a drag, in screen points a second. */
  fling: (velocity: Point) => void;
}

export function useCamera(frame: Frame, opening: Shot): Camera {
  const x = useSharedValue(opening.x);
  const y = useSharedValue(opening.y);
  const scale = useSharedValue(opening.scale);
  const destination = useSharedValue<Shot | null>(null);
  const zooming = useSharedValue(false);
  const exploring = useSharedValue(false);
  const level = useSharedValue(levelAt(frame, opening.scale));
  const view = useSharedValue({ ...opening, level: levelAt(frame, opening.scale) });
  const frameAsked = useSharedValue(false);

  useAnimatedReaction(
    () => levelAt(frame, scale.get()),
    (next, previous) => {
      if (next !== previous) level.set(withTiming(next, REGROUP));
    },
  );

  // Two fingers and three animations may each move the camera within a frame. The picture follows once.
  useAnimatedReaction(
    () => [x.get(), y.get(), scale.get(), level.get()],
    () => {
      if (frameAsked.get()) return;
      frameAsked.set(true);
      requestAnimationFrame(() => {
        frameAsked.set(false);
        view.set({ x: x.get(), y: y.get(), scale: scale.get(), level: level.get() });
      });
    },
  );

  return useMemo(() => {
    const shot = (): Shot => {
      "worklet";
      return { x: x.get(), y: y.get(), scale: scale.get() };
    };
    return {
      frame,
      view,
      zooming,
      exploring,
      shot,
      goal: () => destination.get() ?? shot(),
      jumpTo: (to) => {
        "worklet";
        if (destination.get()) zooming.set(false);
        destination.set(null);
        x.set(to.x);
        y.set(to.y);
        scale.set(to.scale);
      },
      flyTo: (to) => {
        destination.set(to);
        zooming.set(true);
        x.set(withTiming(to.x, FLIGHT));
        y.set(withTiming(to.y, FLIGHT));
        scale.set(
          withTiming(to.scale, FLIGHT, (arrived) => {
            if (arrived) zooming.set(false);
          }),
        );
      },
      fling: (velocity) => {
        "worklet";
        const bounds = boundsAt(frame, scale.get());
        x.set(withDecay({ velocity: -velocity.x / scale.get(), clamp: bounds.x }));
        y.set(withDecay({ velocity: -velocity.y / scale.get(), clamp: bounds.y }));
      },
    };
  }, [frame, view, zooming, exploring, destination, x, y, scale]);
}
