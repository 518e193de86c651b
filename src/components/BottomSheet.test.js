import { screen } from "@testing-library/react-native";

import { renderComponent } from "../../test/renderComponent";

import BottomSheet from "./BottomSheet";
import Text from "./Text";

function Page({ isOpen, onDismiss }) {
  return (
    <>
      <Text>Content</Text>
      {isOpen && <BottomSheet title="Change status" onDismiss={onDismiss} />}
    </>
  );
}

test("hides the content from screen readers only while it is open", async () => {
  await renderComponent(<Page isOpen />);
  expect(screen.queryByText("Content")).toBeNull();

  await screen.rerenderAsync(<Page isOpen={false} />);
  expect(screen.getByText("Content")).toBeVisible();
});

test("dismisses on Close", async () => {
  const onDismiss = jest.fn();
  const { user } = await renderComponent(<Page isOpen onDismiss={onDismiss} />);

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
