import { View } from "react-native";

import { makeStyles } from "~/theme";

import ChoiceTile from "./ChoiceTile";

/** `options`, each `{ value, label, description }`, as full-width radio buttons. */
export default function RadioList({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => (
        <ChoiceTile
          key={String(option.value)}
          role="radio"
          label={option.label}
          description={option.description}
          icon={option.value === value ? "radiobox-marked" : "radiobox-blank"}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ list: { gap: spacing.sm } }));
