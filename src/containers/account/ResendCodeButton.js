import { useMutation } from "@tanstack/react-query";
import { useFormContext } from "react-hook-form";

import Button from "~/components/Button";
import { useSnackbar } from "~/components/SnackbarHost";
import { getErrorMessage } from "~/domain/errorMessages";
import { useRuntime } from "~/hooks/useRuntime";

/** Replaces the code of the current SMS challenge and empties the form. FormError shows a failure. */
export default function ResendCodeButton() {
  const { auth } = useRuntime();
  const { reset, setError } = useFormContext();
  const showSnackbar = useSnackbar();
  const { mutate: resendCode, isPending } = useMutation({
    mutationFn: auth.resendCode,
    onSuccess() {
      reset();
      showSnackbar("New code sent.");
    },
    onError(error) {
      setError("root.submit", {
        type: error.code,
        message: getErrorMessage(error),
      });
    },
  });

  return (
    <Button
      label="Send a new code"
      icon="message-text-outline"
      variant="text"
      size="small"
      isLoading={isPending}
      onPress={() => resendCode()}
    />
  );
}
