import { View } from "react-native";

import { MAX_HEADER_FONT_SCALE } from "~/components/Header";
import Logo from "~/components/Logo";
import Text from "~/components/Text";
import { makeStyles } from "~/theme";

export default function BrandHeader({ isCompact }) {
  const styles = useStyles();

  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <Logo size={isCompact ? 36 : 72} />
      <View>
        <Text
          variant={isCompact ? "headline" : "display"}
          color="onHeader"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          Offramp
        </Text>
        {!isCompact && (
          <Text color="onHeaderVariant">
            Crisis response and diversion reporting
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  header: {
    gap: spacing.lg,
    paddingTop: 56,
    paddingBottom: spacing.xxl,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.header,
  },
  compactHeader: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
}));
