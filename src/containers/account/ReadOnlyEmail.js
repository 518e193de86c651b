import FieldLayout from "~/components/FieldLayout";
import TextInput from "~/components/TextInput";
import { makeStyles } from "~/theme";

const LABEL = "Account";

/** Shows `email` in a text input, so that password managers know which account a password belongs to. */
export default function ReadOnlyEmail({ email }) {
  const styles = useStyles();

  return (
    <FieldLayout label={LABEL}>
      <TextInput
        readOnly
        label={LABEL}
        autoComplete="username"
        value={email}
        style={styles.input}
      />
    </FieldLayout>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The margin covers the padding of the outline.
  input: {
    margin: -1,
    color: colors.onSurfaceVariant,
    backgroundColor: colors.background,
  },
}));
