import { screen } from "@testing-library/react-native";

import { pressButton } from "../../test/formActions";
import { renderComponent } from "../../test/renderComponent";

import ConfirmSheet from "./ConfirmSheet";

async function renderSheet(onConfirm = jest.fn()) {
  const onDismiss = jest.fn();
  const { user } = await renderComponent(
    <ConfirmSheet
      title="Delete this service?"
      message="Its referrals keep it."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />,
  );
  return { user, onConfirm, onDismiss };
}

test("dismisses after the action succeeds", async () => {
  const { user, onConfirm, onDismiss } = await renderSheet();

  await pressButton(user, "Delete");

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("dismisses without the action on Cancel", async () => {
  const { user, onConfirm, onDismiss } = await renderSheet();

  await pressButton(user, "Cancel");

  expect(onConfirm).not.toHaveBeenCalled();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("stays open with the reason when the action fails", async () => {
  const { user, onDismiss } = await renderSheet(
    jest.fn().mockRejectedValue({ code: "offline" }),
  );

  await pressButton(user, "Delete");

  expect(screen.getByRole("alert")).toHaveTextContent(/No connection/);
  expect(onDismiss).not.toHaveBeenCalled();
});
