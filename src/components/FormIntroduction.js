import { View } from "react-native";

import { makeStyles } from "~/theme";

import Text from "./Text";

/** The heading and the instruction above a form's fields. */
export default function FormIntroduction({ title, message }) {
  const styles = useStyles();

  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="onSurfaceVariant">{message}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  introduction: { gap: spacing.xs, paddingTop: spacing.sm },
}));
