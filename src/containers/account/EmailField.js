import TextField from "../fields/TextField";

/** The form field "email", which password managers treat as the account's username. */
export default function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="Work email"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
