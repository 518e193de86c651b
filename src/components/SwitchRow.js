import { View } from "react-native";

import { makeStyles } from "~/theme";

import Icon from "./Icon";
import ListRow from "./ListRow";

/** A ListRow that is one switch: the whole row is the touch target and the only focus stop. */
export default function SwitchRow({
  value,
  disabled = false,
  onChange,
  ...rowProps
}) {
  const styles = useStyles();

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            disabled && styles.disabled,
          ]}
        >
          <View style={[styles.thumb, value && styles.checkedThumb]}>
            {value && <Icon name="check" size={14} color="primary" />}
          </View>
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: 48,
    padding: 2,
    borderWidth: 2,
    borderRadius: 14,
    borderColor: colors.outline,
  },
  checkedTrack: {
    alignItems: "flex-end",
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    alignItems: "center",
    justifyContent: "center",
    width: 20,
    height: 20,
    borderRadius: 10,
    backgroundColor: colors.outline,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.4 },
}));
