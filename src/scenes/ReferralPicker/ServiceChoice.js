import { memo } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Tag from "~/components/Tag";
import ServiceRow from "~/containers/services/ServiceRow";

function ServiceChoice({
  service,
  isReferred,
  isSelected,
  canSelect,
  onChange,
}) {
  const isChecked = isReferred || isSelected;
  const isDisabled = isReferred || (!isSelected && !canSelect);

  function handlePress() {
    Keyboard.dismiss();
    onChange(service, !isSelected);
  }

  return (
    <ServiceRow
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      service={service}
      titleColor={isDisabled ? "onSurfaceVariant" : "onSurface"}
      leading={
        <View style={isDisabled && styles.disabled}>
          <Icon
            name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
            color={isChecked ? "primary" : "onSurfaceVariant"}
          />
        </View>
      }
      stateTag={isReferred && <Tag label="Already referred" tone="cyan" />}
      onPress={handlePress}
    />
  );
}

export default memo(ServiceChoice);

const styles = StyleSheet.create({ disabled: { opacity: 0.35 } });
