import { NEW_PASSWORD_HINT } from "~/domain/accountRules";

import PasswordField from "../fields/PasswordField";

export default function NewPasswordField(fieldProps) {
  return (
    <PasswordField
      isNew
      label="New password"
      hint={NEW_PASSWORD_HINT}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
