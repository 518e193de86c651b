import { useController, useFormContext } from "react-hook-form";

import CodeInput from "~/components/CodeInput";
import FieldLayout from "~/components/FieldLayout";
import { VERIFICATION_CODE_LENGTH } from "~/domain/accountRules";

const LABEL = `${VERIFICATION_CODE_LENGTH}-digit code`;

/** The form field "code". It calls `onComplete` when the last digit is entered. */
export default function VerificationCodeField({ autoFocus, onComplete }) {
  const { clearErrors } = useFormContext();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name: "code" });

  function handleChange(code) {
    if (code === value) {
      return;
    }
    clearErrors("code");
    onChange(code);
    if (code.length === VERIFICATION_CODE_LENGTH) {
      onComplete();
    }
  }

  return (
    <FieldLayout label={LABEL} errorMessage={error?.message}>
      <CodeInput
        ref={ref}
        autoFocus={autoFocus}
        label={LABEL}
        length={VERIFICATION_CODE_LENGTH}
        value={value}
        hasError={Boolean(error)}
        onChange={handleChange}
      />
    </FieldLayout>
  );
}
