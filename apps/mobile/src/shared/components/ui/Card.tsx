import type { ReactElement } from "react";
import { Pressable, View, type ViewProps } from "react-native";

interface CardProps extends ViewProps {
  /** No padding, for rows that run edge to edge. */
  flush?: boolean;
  /** The rounder shape of a league's card. */
  hero?: boolean;
  onPress?: () => void;
}

export function Card({ flush, hero, onPress, className = "", ...props }: CardProps): ReactElement {
  const look = `border border-raised bg-card ${hero ? "rounded-card" : "rounded-xl"} ${flush ? "overflow-hidden" : "p-4"} ${className}`;
  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className={`active:opacity-70 ${look}`} {...props} />
  ) : (
    <View className={look} {...props} />
  );
}
