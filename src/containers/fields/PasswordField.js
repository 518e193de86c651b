import { useState } from "react";

import IconButton from "~/components/IconButton";

import TextField from "./TextField";

/** With `isNew`, password managers offer to generate a password instead of filling one in. */
export default function PasswordField({ isNew = false, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      trailing={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={isVisible ? "Hide characters" : "Show characters"}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
