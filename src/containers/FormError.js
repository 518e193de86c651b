import { useFormState } from "react-hook-form";

import Notice from "~/components/Notice";

/** Shows the submit error that belongs to no field. `createSubmitHandler` sets it. */
export default function FormError() {
  const message = useFormState().errors.root?.submit?.message;

  return message ? <Notice tone="red" message={message} /> : null;
}
