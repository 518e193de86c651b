import { View } from "react-native";

import Text from "./Text";

/** A read-only value below its label. */
export default function LabeledValue({ label, value }) {
  return (
    <View accessible>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Text>{value}</Text>
    </View>
  );
}
