import { useEffect, useImperativeHandle, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";

const INPUT_MARGIN = 16;

/** A ScrollView that scrolls its focused input back into view after the keyboard has shrunk it. */
export default function FormScrollView({ ref, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  useEffect(() => {
    function scrollToInput(left, top, width, height) {
      const viewport = viewportRef.current;
      const minOffset = top + height + INPUT_MARGIN - viewport.height;
      if (minOffset > viewport.offset) {
        scrollViewRef.current.scrollTo({ y: minOffset });
      }
    }

    // measureLayout skips the callback for an input outside this scroll view.
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollViewRef.current.getInnerViewRef(),
        scrollToInput,
      ),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      {...scrollViewProps}
    />
  );
}
