import { View } from "react-native";

import SectionTitle from "~/components/SectionTitle";
import { makeStyles } from "~/theme";

export default function Section({ title, children }) {
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
}));
