import { useState } from "react";
import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 720;

/** Reports whether the view that receives `handleLayout` is short: on a small phone, with large text or above the keyboard. */
export function useCompactLayout() {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);

  return {
    isCompact: height < MIN_REGULAR_HEIGHT * fontScale,
    // A screen that is covered by another can report a height of 0.
    handleLayout: ({ nativeEvent }) =>
      setHeight(nativeEvent.layout.height || windowHeight),
  };
}
