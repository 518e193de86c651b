import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { renderComponent } from "../../test/renderComponent";

import DataList from "./DataList";
import Text from "./Text";

const ITEMS = [
  { id: "First", day: "Today" },
  { id: "Second", day: "Today" },
  { id: "Third", day: "Yesterday" },
];
const ERROR = { code: "timeout" };

function renderList(listProps) {
  return renderComponent(
    <DataList
      items={[]}
      renderRow={({ id }) => <Text>{id}</Text>}
      emptyState={<Text>Nothing here</Text>}
      {...listProps}
    />,
  );
}

test("shows a skeleton instead of the empty state while loading", async () => {
  await renderList({ isLoading: true });

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  expect(screen.queryByText("Nothing here")).toBeNull();
});

test("shows the empty state without items", async () => {
  await renderList();

  expect(screen.getByText("Nothing here")).toBeVisible();
});

test("refreshes on Retry after an error", async () => {
  const onRefresh = jest.fn();
  const { user } = await renderList({ error: ERROR, onRefresh });

  await user.press(screen.getByRole("button", { name: "Retry" }));

  expect(onRefresh).toHaveBeenCalledTimes(1);
});

test("tells a lost connection from other errors", async () => {
  await renderList({ error: { code: "offline" } });

  expect(screen.getByText("You are offline")).toBeVisible();
});

test("keeps its items when a refresh fails", async () => {
  await renderList({ items: ITEMS, error: ERROR });

  expect(screen.getByText("First")).toBeVisible();
  expect(screen.queryByText("Could not load")).toBeNull();
});

test("titles each run of items once", async () => {
  await renderList({ items: ITEMS, getSectionTitle: ({ day }) => day });

  expect(
    screen.getAllByRole("heading").map(({ props }) => props.children),
  ).toEqual(["Today", "Yesterday"]);
});

test("spins after a pull until the refresh settles", async () => {
  let finishRefresh;
  await renderList({
    onRefresh: () => new Promise((resolve) => (finishRefresh = resolve)),
  });
  const getControlProps = () => screen.UNSAFE_getByType(RefreshControl).props;

  act(() => void getControlProps().onRefresh());
  expect(getControlProps().refreshing).toBe(true);

  await act(async () => finishRefresh());
  expect(getControlProps().refreshing).toBe(false);
});
