import { View } from "react-native";

import IconButton from "~/components/IconButton";
import IconTile from "~/components/IconTile";
import Spinner from "~/components/Spinner";
import Text from "~/components/Text";
import { makeStyles, MIN_TOUCH_TARGET_SIZE } from "~/theme";

/** A value that the phone fills in. `action` holds the props of the IconButton that changes it. */
export default function ValueRow({
  icon,
  tone,
  label,
  value,
  hint,
  isLoading = false,
  action,
}) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View accessible style={styles.texts}>
        <Text variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
        {hint && <Text variant="caption">{hint}</Text>}
      </View>
      {isLoading ? (
        <Spinner aria-hidden style={styles.spinner} />
      ) : (
        <IconButton {...action} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_TARGET_SIZE,
    marginRight: -spacing.md,
  },
  texts: { flex: 1, marginLeft: spacing.md },
  spinner: { width: MIN_TOUCH_TARGET_SIZE },
}));
