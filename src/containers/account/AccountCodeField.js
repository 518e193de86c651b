import TextField from "../fields/TextField";

/** The form field "code", for the code in an invitation or password reset mail. */
export default function AccountCodeField(fieldProps) {
  return (
    <TextField
      name="code"
      placeholder="XXXX-XXXX-XXXX"
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
