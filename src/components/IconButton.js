import { TouchableRipple } from "react-native-paper";

import { makeStyles, MIN_TOUCH_TARGET_SIZE } from "~/theme";

import Icon from "./Icon";

const ICON_COLORS = {
  plain: "onSurfaceVariant",
  header: "onHeader",
  tonal: "onPrimaryContainer",
};

/** `variant` is plain, header or tonal. `label` is the accessible name. */
export default function IconButton({
  icon,
  label,
  variant = "plain",
  ...touchableProps
}) {
  const styles = useStyles();

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      style={[styles.button, variant === "tonal" && styles.tonal]}
      {...touchableProps}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </TouchableRipple>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    borderRadius: MIN_TOUCH_TARGET_SIZE / 2,
  },
  tonal: { backgroundColor: colors.primaryContainer },
}));
