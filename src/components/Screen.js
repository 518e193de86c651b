import { View } from "react-native";

import { makeStyles } from "~/theme";

/** The root view of a scene: a Header, then ScrollContent or a DataList, then an optional Footer. */
export default function Screen(viewProps) {
  const styles = useStyles();

  return <View style={styles.screen} {...viewProps} />;
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
