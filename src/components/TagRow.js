import { StyleSheet, View } from "react-native";

/** A wrapping row of Tags. */
export default function TagRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
