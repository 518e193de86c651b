import { useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles, useTheme } from "~/theme";

import FormScrollView from "./FormScrollView";

/** The padded, scrolling body of a screen, with a gap between its children. */
export default function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <FormScrollView
      tabIndex={0}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
