import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

/** Fills its parent. */
export function Photo({ uri }: { uri: string }): ReactElement {
  return <Image accessibilityLabel="" source={{ uri }} recyclingKey={uri} style={StyleSheet.absoluteFill} />;
}
