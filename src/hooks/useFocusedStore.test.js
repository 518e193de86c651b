import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { createStore } from "zustand/vanilla";

import { renderScene } from "../../test/render";

import { useFocusedStore } from "./useFocusedStore";

async function changeStoreWhileCovered() {
  const store = createStore(() => ({ value: "initial" }));
  function Scene() {
    return <Text>{useFocusedStore(store, (state) => state.value)}</Text>;
  }
  const { navigation } = await renderScene(Scene);
  await act(async () => navigation.navigate("Assessment"));
  await act(async () => store.setState({ value: "changed" }));
  return navigation;
}

test("does not re-render a covered screen", async () => {
  await changeStoreWhileCovered();

  expect(
    screen.getByText("initial", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test("renders the current value when the screen is focused again", async () => {
  const navigation = await changeStoreWhileCovered();

  await act(async () => navigation.goBack());

  expect(screen.getByText("changed")).toBeOnTheScreen();
});
