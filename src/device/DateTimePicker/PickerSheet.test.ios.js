import { fireEvent, render, screen } from "@testing-library/react-native";
import { ThemeProvider } from "react-native-paper";

import SheetHost from "~/components/SheetHost";
import { darkTheme } from "~/theme";

import DateTimePicker from ".";

const NOW = new Date(2027, 0, 9, 10, 30);
const YESTERDAY = new Date(2027, 0, 8, 23, 15);

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <ThemeProvider theme={darkTheme}>
      <SheetHost>
        <DateTimePicker
          mode="datetime"
          title="Encounter time"
          value={NOW}
          maximumDate={NOW}
          {...callbacks}
        />
      </SheetHost>
    </ThemeProvider>,
  );
  return callbacks;
}

function selectDate(date) {
  fireEvent(screen.getByTestId("date-picker"), "change", {
    nativeEvent: { timestamp: date.getTime() },
  });
}

test("confirms the selected date on Done", () => {
  const { onConfirm } = renderPicker();
  selectDate(YESTERDAY);

  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onConfirm.mock.calls).toEqual([[YESTERDAY]]);
});

test("discards the selection on Close", () => {
  const { onConfirm, onDismiss } = renderPicker();
  selectDate(YESTERDAY);

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(onDismiss).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});

test("limits the native picker to the range", () => {
  renderPicker();

  expect(screen.getByTestId("date-picker")).toHaveProp(
    "maximumDate",
    NOW.getTime(),
  );
});

test("follows the app's theme rather than the system's", () => {
  renderPicker();

  expect(screen.getByTestId("date-picker")).toHaveProp("themeVariant", "dark");
});
