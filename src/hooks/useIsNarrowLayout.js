import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Reports whether the window is too narrow, at the current font scale, for side-by-side labels. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
