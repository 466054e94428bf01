import type { ReactElement } from "react";
import { View } from "react-native";

/** A block in the shape of what is coming. Give its size and corners as classes. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View aria-hidden className={`bg-card ${className}`} />;
}
