import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, render, screen } from "@testing-library/react-native";

import DateTimePicker from ".";

const NOW = new Date(2027, 0, 9, 10, 30);
const YESTERDAY = new Date(2027, 0, 8, 10, 30);

function renderPicker(mode) {
  const props = {
    mode,
    value: NOW,
    maximumDate: NOW,
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(<DateTimePicker {...props} />);
  return props;
}

const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
const chooseDate = (date) => act(() => getOpenDialog().onValueChange({}, date));

test("confirms after the date dialog in date mode", () => {
  const { onConfirm } = renderPicker("date");

  chooseDate(YESTERDAY);

  expect(onConfirm).toHaveBeenCalledWith(YESTERDAY);
});

test("limits the date dialog to the range", () => {
  renderPicker("datetime");

  expect(getOpenDialog()).toMatchObject({ mode: "date", maximumDate: NOW });
});

test("opens the time dialog on the chosen date in datetime mode", () => {
  renderPicker("datetime");

  chooseDate(YESTERDAY);

  expect(getOpenDialog()).toMatchObject({ mode: "time", value: YESTERDAY });
});

test("confirms only after the time dialog in datetime mode", () => {
  const { onConfirm } = renderPicker("datetime");
  const expectedDate = new Date(2027, 0, 8, 23, 15);

  chooseDate(YESTERDAY);
  chooseDate(expectedDate);

  expect(onConfirm.mock.calls).toEqual([[expectedDate]]);
});

test("clamps a time after maximumDate", () => {
  const { onConfirm } = renderPicker("datetime");

  chooseDate(NOW);
  chooseDate(new Date(2027, 0, 9, 23, 15));

  expect(onConfirm).toHaveBeenCalledWith(NOW);
});

test("dismisses when the time dialog is cancelled", () => {
  const { onDismiss } = renderPicker("datetime");
  chooseDate(YESTERDAY);

  getOpenDialog().onDismiss();

  expect(onDismiss).toHaveBeenCalled();
});

test("does not reopen the dialog when its parent renders", () => {
  const props = renderPicker("datetime");

  screen.rerender(
    <DateTimePicker
      {...props}
      maximumDate={new Date(NOW)}
      onConfirm={jest.fn()}
    />,
  );

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("closes the dialog on unmount", () => {
  renderPicker("date");

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
});
