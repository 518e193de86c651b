import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";

import { useTheme } from "~/theme";

/** A decorative icon. `color` is a key of `theme.colors` or a color value. */
export default function Icon({ name, size = 24, color = "onSurface" }) {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
    />
  );
}
