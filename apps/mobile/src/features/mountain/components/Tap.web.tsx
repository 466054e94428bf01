import type { ReactElement } from "react";
import { View } from "react-native";
import type { TapProps } from "./Tap";

/** A plain button. The web's Pressable renders whenever a pointer crosses it, as a drag does. */
export function Tap({ onPress, ...props }: TapProps): ReactElement {
  return (
    <View role="button" className="cursor-pointer active:opacity-70" {...props} {...{ onClick: onPress }} />
  );
}
