import { memo } from "react";
import { useWindowDimensions, View } from "react-native";

import { toggleValue } from "~/domain/options";
import { makeStyles } from "~/theme";

import ChoiceTile from "./ChoiceTile";

/**
 * `options`, each `{ value, label, icon }`, in as many columns as `minTileWidth` allows. With
 * `isMultiple`, `value` is an array. With `isClearable`, pressing the selected option sets null.
 * With `isCompact`, each tile is sized by its label, so that more fit on a line.
 */
function ChoiceGrid({
  label,
  options,
  value,
  isMultiple = false,
  isClearable = false,
  isCompact = false,
  minTileWidth = options[0]?.icon ? 136 : 120,
  onChange,
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  function getNextValue(pressedValue) {
    if (isMultiple) {
      return toggleValue(value, pressedValue);
    }
    return isClearable && pressedValue === value ? null : pressedValue;
  }

  return (
    <View
      role={isMultiple ? "group" : "radiogroup"}
      aria-label={label}
      style={styles.grid}
    >
      {options.map((option) => {
        const isSelected = isMultiple
          ? value.includes(option.value)
          : option.value === value;
        return (
          <ChoiceTile
            key={String(option.value)}
            role={isMultiple ? "checkbox" : "radio"}
            label={option.label}
            icon={option.icon && isSelected ? "check-circle" : option.icon}
            isSelected={isSelected}
            style={[
              styles.tile,
              !isCompact && { flexBasis: minTileWidth * fontScale },
            ]}
            onPress={() => onChange(getNextValue(option.value))}
          />
        );
      })}
    </View>
  );
}

export default memo(ChoiceGrid);

const useStyles = makeStyles(({ spacing }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, flexShrink: 1 },
}));
