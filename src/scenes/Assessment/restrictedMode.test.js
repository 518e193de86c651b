import { act, fireEvent, screen } from "@testing-library/react-native";

import { PASSWORD } from "../../../test/factories";
import { renderApp } from "../../../test/renderApp";

test("saves the draft and returns to Sign in on Back", async () => {
  const { api, phone, runtime, user, syncNow, setOnline } = await renderApp();
  api.state.endSessions("session_expired");
  await syncNow();
  await setOnline(false);
  await act(() => runtime.session.startRestrictedMode());
  await act(() => runtime.lock.unlockWithPassword(PASSWORD));
  fireEvent.changeText(screen.getByLabelText("Location note"), "Harbor Park");

  await user.press(screen.getByRole("button", { name: "Back" }));
  expect(runtime.session.getState().status).toBe("signedOut");

  await setOnline(true);
  await act(() => phone.signIn("police"));
  expect(screen.getByRole("button", { name: /Harbor Park/ })).toBeVisible();
});
