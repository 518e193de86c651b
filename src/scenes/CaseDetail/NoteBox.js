import { View } from "react-native";

import Text from "~/components/Text";
import { makeStyles } from "~/theme";

/** The note of a referral or a status change. */
export default function NoteBox({ note }) {
  const styles = useStyles();

  return (
    <View style={styles.box}>
      <Text variant="caption">{note}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  box: {
    marginTop: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
    backgroundColor: colors.background,
  },
}));
