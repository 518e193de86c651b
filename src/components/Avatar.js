import { StyleSheet, View } from "react-native";

import { getInitials } from "~/domain/formatText";
import { useTheme } from "~/theme";

import Text from "./Text";

export default function Avatar({ displayName, tone = "gray" }) {
  const { background, foreground } = useTheme().tones[tone];

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: background }]}>
      <Text variant="label" color={foreground} allowFontScaling={false}>
        {getInitials(displayName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    width: 40,
    height: 40,
    borderRadius: 20,
  },
});
