import { View } from "react-native";

import { makeStyles } from "~/theme";

import Button from "./Button";
import Icon from "./Icon";
import Text from "./Text";

/** A heading, followed by an `accessory` element or a text button with the props in `action`. */
export default function SectionTitle({
  title,
  icon,
  accessory,
  action,
  style,
}) {
  const styles = useStyles();

  return (
    <View style={[styles.row, style]}>
      <View style={styles.heading}>
        {icon && <Icon name={icon} color="primary" />}
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      {accessory}
      {action && (
        <Button variant="text" size="small" style={styles.action} {...action} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  // The touch target overlaps the surrounding spacing instead of adding to the row's height.
  action: { marginVertical: -spacing.md, marginRight: -spacing.md },
}));
