import { useNavigation } from "@react-navigation/native";
import { FormProvider } from "react-hook-form";
import { object } from "yup";

import Button from "~/components/Button";
import EmailField from "~/containers/account/EmailField";
import { useAccountForm } from "~/containers/account/useAccountForm";
import PasswordField from "~/containers/fields/PasswordField";
import FormError from "~/containers/FormError";
import { currentPasswordSchema, emailSchema } from "~/domain/accountRules";
import { useRuntime } from "~/hooks/useRuntime";
import { useSession } from "~/hooks/useSession";
import { makeStyles } from "~/theme";

import SessionNotice from "./SessionNotice";

const schema = object({ email: emailSchema, password: currentPasswordSchema });

export default function SignInForm() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { auth } = useRuntime();
  const expiredEmail = useSession((state) => state.expiredUser?.email);
  const { form, submitForm, submitError, getSubmitButtonProps } =
    useAccountForm({
      schema,
      defaultValues: { email: expiredEmail ?? "", password: "" },
      async onSubmit(credentials) {
        await auth.signIn(credentials);
        navigation.navigate("VerifyCode");
      },
    });

  function openForgotPassword() {
    const email = form.getValues("email");
    form.reset({ email, password: "" });
    navigation.navigate("ForgotPassword", { email });
  }

  return (
    <FormProvider {...form}>
      <SessionNotice hasSubmitError={Boolean(submitError)} />
      <EmailField
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <FormError />
      <Button
        label="Forgot password?"
        variant="text"
        size="small"
        style={styles.forgotPassword}
        onPress={openForgotPassword}
      />
      <Button {...getSubmitButtonProps("Continue")} />
    </FormProvider>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  forgotPassword: {
    alignSelf: "flex-end",
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
}));
