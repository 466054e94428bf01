import { Platform, type ViewStyle } from "react-native";

/** A view that the camera moves. The browser is told so, and then moves it without painting it again. */
export const layer: ViewStyle = {
  position: "absolute",
  left: 0,
  top: 0,
  ...Platform.select({ web: { willChange: "transform", contain: "layout style" } }),
};
