import { useMemo } from "react";
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated";
import { boundsAt, levelAt, type Frame, type Shot } from "../services/camera";
import type { Point } from "../services/world";

const FLIGHT = { duration: 450, easing: Easing.out(Easing.cubic) };

/** It lives in shared values, so moving it never renders. */
export interface Camera {
  frame: Frame;
  /** For animated styles, which follow it. */
  view: DerivedValue<Shot>;
  level: DerivedValue<number>;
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
  const view = useDerivedValue(() => ({ x: x.get(), y: y.get(), scale: scale.get() }));
  const level = useDerivedValue(() => levelAt(frame, scale.get()));

  return useMemo(() => {
    const shot = (): Shot => {
      "worklet";
      return { x: x.get(), y: y.get(), scale: scale.get() };
    };
    return {
      frame,
      view,
      level,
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
  }, [frame, view, level, zooming, exploring, destination, x, y, scale]);
}
