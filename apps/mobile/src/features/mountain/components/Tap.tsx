import type { ReactElement } from "react";
import { Pressable, type ViewProps } from "react-native";

export interface TapProps extends ViewProps {
  onPress: () => void;
}

/** The delay keeps a drag that starts here from lighting it up. */
export function Tap(props: TapProps): ReactElement {
  return <Pressable role="button" unstable_pressDelay={100} className="active:opacity-70" {...props} />;
}
