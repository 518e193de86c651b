import { act, screen } from "@testing-library/react-native";

import { PASSWORD, PROFILES, VERIFICATION_CODE } from "../../test/factories";
import { fillFields, pressButton } from "../../test/formActions";
import { renderApp } from "../../test/renderApp";

test("opens the role's first tab after the password and the code", async () => {
  const { user } = await renderApp({ role: null });

  await fillFields({
    "Work email": PROFILES.police.email,
    Password: PASSWORD,
  });
  await pressButton(user, "Continue");
  await fillFields({ "6-digit code": VERIFICATION_CODE });

  expect(await screen.findByRole("tab", { name: "Home" })).toBeSelected();
});

test("hides the splash screen once the first screen shows", async () => {
  const { device } = await renderApp({ role: null });

  await screen.findByRole("heading", { name: "Sign in" });

  expect(device.controls.getState().isSplashScreenHidden).toBe(true);
});

test("explains a storage problem until it is dismissed", async () => {
  const { user, runtime } = await renderApp();
  await act(async () => runtime.storageProblems.reportProblem("key_missing"));
  expect(screen.getByText("Offramp started clean")).toBeVisible();

  await pressButton(user, "OK");

  expect(screen.queryByText("Offramp started clean")).toBeNull();
});
