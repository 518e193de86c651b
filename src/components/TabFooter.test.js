import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { renderComponent } from "../../test/renderComponent";

import Button from "./Button";
import TabFooter from "./TabFooter";

test("hides its buttons only while the keyboard is open", async () => {
  await renderComponent(
    <TabFooter>
      <Button label="Add service" />
    </TabFooter>,
  );

  act(() => DeviceEventEmitter.emit("keyboardDidShow", {}));
  expect(screen.queryByText("Add service")).toBeNull();

  act(() => DeviceEventEmitter.emit("keyboardDidHide", {}));
  expect(screen.getByText("Add service")).toBeVisible();
});
