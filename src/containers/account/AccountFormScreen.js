import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { FormProvider, useFormState } from "react-hook-form";

import Footer from "~/components/Footer";
import FormIntroduction from "~/components/FormIntroduction";
import Header from "~/components/Header";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import { makeStyles } from "~/theme";

import FormError from "../FormError";

/** A pushed screen with the fields of `form` below `title` and `message`. It scrolls to a submit error. */
export default function AccountFormScreen({
  form,
  headerTitle,
  headerSubtitle,
  title,
  message,
  footer,
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const { errors } = useFormState({ control: form.control });
  const submitError = errors.root?.submit;

  useEffect(() => {
    if (submitError) {
      scrollRef.current.scrollTo({ y: 0 });
    }
  }, [submitError]);

  return (
    <Screen>
      <Header
        title={headerTitle}
        subtitle={headerSubtitle}
        onBack={navigation.goBack}
      />
      <FormProvider {...form}>
        <ScrollContent ref={scrollRef} contentContainerStyle={styles.content}>
          <FormIntroduction title={title} message={message} />
          <FormError />
          {children}
        </ScrollContent>
      </FormProvider>
      <Footer>{footer}</Footer>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { gap: spacing.lg },
}));
