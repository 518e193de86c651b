import { useSnackbar } from "~/components/SnackbarHost";

import { useDevice } from "./useDevice";

/** Returns `dialTarget(target)`, which takes an element of `parseDialTargets`' result. */
export function useDialer() {
  const { links } = useDevice();
  const showSnackbar = useSnackbar();

  return async function dialTarget({ url, label }) {
    if (!(await links.openUrl(url))) {
      showSnackbar(`The call did not start. The number is ${label}.`);
    }
  };
}
