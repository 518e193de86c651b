import { Path, Svg } from "react-native-svg";

import { useTheme } from "~/theme";

/** The Offramp mark, for the `header` or `logoBackground` color. */
export default function Logo({ size }) {
  const { colors } = useTheme();

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeWidth={8}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M14 58V6" stroke={colors.logoAccent} />
      <Path d="M14 58v-4c0-9 4-14 10-20l26-22" stroke={colors.logoForeground} />
      <Path d="M35 9l18 1-1 18" stroke={colors.logoForeground} />
    </Svg>
  );
}
