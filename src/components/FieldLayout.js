import { View } from "react-native";

import { makeStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** A control's label, hint and error message. They precede the control, so the keyboard never covers them. */
export default function FieldLayout({
  label,
  isLabelHidden = false,
  isOptional = false,
  hint,
  errorMessage,
  children,
}) {
  const styles = useStyles();
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label">
          {label}
          {isOptional && (
            <Text variant="caption" color="onSurfaceVariant">
              {" (optional)"}
            </Text>
          )}
        </Text>
      )}
      {Boolean(hint) && (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
      {Boolean(errorMessage) && (
        <View accessible role="alert" style={styles.error}>
          <Icon name="alert-circle" size={20} color="error" />
          <Text variant="label" color="error" style={styles.errorMessage}>
            {errorMessage}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  field: { gap: 6 },
  error: { flexDirection: "row", gap: 6, marginBottom: spacing.xs },
  errorMessage: { flex: 1 },
}));
