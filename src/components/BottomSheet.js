import { useEffect, useState } from "react";
import {
  Animated,
  Easing,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles, useTheme } from "~/theme";

import FormScrollView from "./FormScrollView";
import IconButton from "./IconButton";
import { useSheetRegistration } from "./SheetHost";
import Text from "./Text";
import { useAnnouncement } from "./useAnnouncement";
import { useHardwareBack } from "./useHardwareBack";

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 180;

function useSlideIn() {
  const { animation } = useTheme();
  const [translateY] = useState(
    () => new Animated.Value(SLIDE_DISTANCE * animation.scale),
  );

  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS * animation.scale,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    slide.start();
    return () => slide.stop();
  }, [animation.scale, translateY]);

  return { transform: [{ translateY }] };
}

/**
 * Open while it is mounted. `children` scroll and `footer` stays visible. Both render in the
 * nearest SheetHost, so a context provider or a text input's state belongs inside them.
 */
export default function BottomSheet({
  title,
  subtitle,
  footer,
  onDismiss,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slideStyle = useSlideIn();
  useSheetRegistration();
  useHardwareBack(onDismiss);
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        aria-modal
        role="dialog"
        aria-label={title}
        style={[styles.overlay, { paddingTop: insets.top }]}
        onAccessibilityEscape={onDismiss}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={styles.backdrop}
          onPress={() => onDismiss()}
        />
        <Animated.View
          style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
        >
          <FormScrollView contentContainerStyle={styles.content}>
            <View style={styles.titleRow}>
              <View style={styles.titles}>
                <Text role="heading" variant="headline">
                  {title}
                </Text>
                {Boolean(subtitle) && (
                  <Text variant="caption" color="onSurfaceVariant">
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton
                icon="close"
                label="Close"
                onPress={() => onDismiss()}
              />
            </View>
            {children}
          </FormScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
    </Portal>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  overlay: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    marginTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  titleRow: { flexDirection: "row", marginRight: -spacing.sm },
  titles: { flex: 1, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
}));
