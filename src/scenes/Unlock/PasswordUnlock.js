import { FormProvider } from "react-hook-form";
import { View } from "react-native";
import { object } from "yup";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { useAccountForm } from "~/containers/account/useAccountForm";
import PasswordField from "~/containers/fields/PasswordField";
import FormError from "~/containers/FormError";
import { currentPasswordSchema } from "~/domain/accountRules";
import { formatCount } from "~/domain/formatText";
import { useRuntime } from "~/hooks/useRuntime";
import { useUnlockOptions } from "~/hooks/useUnlockOptions";
import { makeStyles } from "~/theme";

const schema = object({ password: currentPasswordSchema });

/** `reason`, if given, says why biometrics cannot be used. */
export default function PasswordUnlock({ reason }) {
  const styles = useStyles();
  const { lock } = useRuntime();
  const { remainingPasswordAttempts } = useUnlockOptions();
  const { form, submitForm, getSubmitButtonProps } = useAccountForm({
    schema,
    defaultValues: { password: "" },
    async onSubmit({ password }, { setError, setValue }) {
      if (await lock.unlockWithPassword(password)) {
        return;
      }
      const attempts = formatCount(remainingPasswordAttempts - 1, "attempt");
      const message = `Wrong password. ${attempts} left before you are signed out.`;
      setValue("password", "");
      setError("password", { message }, { shouldFocus: true });
    },
  });

  return (
    <FormProvider {...form}>
      <View style={styles.fields}>
        {reason && <Notice tone="yellow" message={reason} />}
        <FormError />
        <PasswordField
          autoFocus
          name="password"
          label="Password"
          enterKeyHint="go"
          submitBehavior="submit"
          onSubmitEditing={submitForm}
        />
      </View>
      <Button {...getSubmitButtonProps("Unlock")} />
    </FormProvider>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  fields: { flexGrow: 1, gap: spacing.md },
}));
