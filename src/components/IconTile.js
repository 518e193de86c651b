import { View } from "react-native";

import { makeStyles, useTheme } from "~/theme";

import Icon from "./Icon";

export default function IconTile({ icon, tone = "blue", isRound = false }) {
  const styles = useStyles();
  const { background, foreground } = useTheme().tones[tone];

  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={22} color={foreground} />
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    width: 40,
    height: 40,
    borderRadius: radius.control,
  },
  round: { borderRadius: 20 },
}));
