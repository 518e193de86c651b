import IconButton from "./IconButton";
import TextInput from "./TextInput";

/** `label` is the placeholder and the accessible name. */
export default function SearchBar({
  label,
  value,
  onChangeText,
  ...inputProps
}) {
  return (
    <TextInput
      label={label}
      placeholder={label}
      icon="magnify"
      value={value}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton
            icon="close"
            label="Clear search"
            onPress={() => onChangeText("")}
          />
        )
      }
      onChangeText={onChangeText}
      {...inputProps}
    />
  );
}
