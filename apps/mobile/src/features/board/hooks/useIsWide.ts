import { useWindowDimensions } from "react-native";

const SIDE_BY_SIDE_WIDTH = 900;
const SIDE_BY_SIDE_HEIGHT = 560;

/** Whether two panes fit side by side. A large phone on its side is wide enough, but too low. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= SIDE_BY_SIDE_WIDTH && height >= SIDE_BY_SIDE_HEIGHT;
}
