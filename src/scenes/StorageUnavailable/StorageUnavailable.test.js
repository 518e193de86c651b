import { act, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../../../test/formActions";
import { renderScene } from "../../../test/render";
import StorageUnavailable from ".";

async function retryRestore(failingMethods) {
  const context = await renderScene(StorageUnavailable);
  await act(async () => {
    context.device.controls.setState({ failingMethods });
    context.runtime.session.setState({ status: "storageUnavailable" });
  });
  await pressButton(context.user, "Retry");
  return context;
}

test("restores the session when storage works again", async () => {
  const { phone } = await retryRestore([]);

  await waitFor(() => expect(phone.getSession().status).toBe("signedIn"));
});

test("says when a retry fails", async () => {
  await retryRestore(["secureStore.getItem"]);

  expect(await screen.findByText(/still unavailable/)).toBeOnTheScreen();
});
