import { screen } from "@testing-library/react-native";

import { buildErrorResponse } from "../../../test/fakeApi/responses";
import { pressButton } from "../../../test/formActions";
import { renderScene } from "../../../test/render";

import Import from ".";

const ROUTE_NAME = "POST /services/import";
const FILE = { name: "services.csv", text: "Name\nMill Street Shelter\n" };
const ROW = {
  line: 2,
  action: "create",
  name: "Mill Street Shelter",
  categories: ["housing"],
};
const RESULT = {
  createdCount: 1,
  updatedCount: 0,
  unchangedCount: 0,
  rows: [ROW],
  rowErrors: [],
};

async function pickFile({ response = RESULT, pickedFile = FILE } = {}) {
  const context = await renderScene(Import, {
    role: "admin",
    params: { recordType: "services" },
    routes: { [ROUTE_NAME]: () => response },
  });
  context.device.controls.setState({ pickedFile });
  await context.user.press(
    screen.getByRole("button", { name: "Choose a CSV file" }),
  );
  return context;
}

test("writes nothing before the preview is confirmed", async () => {
  const { api } = await pickFile();

  expect(await screen.findByText("Mill Street Shelter")).toBeVisible();
  expect(api.getRequests(ROUTE_NAME)).toMatchObject([
    { query: { dryRun: "true" } },
  ]);
});

test("imports the previewed file", async () => {
  const { user, api } = await pickFile();

  await user.press(
    await screen.findByRole("button", { name: "Import 1 service" }),
  );

  expect(await screen.findByText("Imported 1 service")).toBeOnTheScreen();
  expect(api.getRequests(ROUTE_NAME).at(-1)).toMatchObject({
    query: { dryRun: "false" },
    body: FILE.text,
  });
});

test("gives the line and the reason of a skipped row", async () => {
  await pickFile({
    response: {
      ...RESULT,
      rowErrors: [{ line: 7, name: "", field: "name", code: "required" }],
    },
  });

  expect(await screen.findByText("Line 7")).toBeVisible();
  expect(screen.getByText("The name is missing.")).toBeVisible();
});

test("offers no import when every row is unchanged", async () => {
  await pickFile({
    response: {
      ...RESULT,
      createdCount: 0,
      rows: [{ ...ROW, action: "unchanged" }],
    },
  });

  expect(
    await screen.findByText("This file has nothing new to import."),
  ).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Import/ })).toBeNull();
});

test.each([
  ["csv_invalid_encoding", { line: 3 }, /Line 3 .* CSV UTF-8/],
  ["csv_malformed", { line: 9 }, /Line 9 has an unclosed quote/],
  [
    "csv_missing_column",
    { fieldErrors: [{ field: "name", code: "required" }] },
    /no column for name/,
  ],
])("names the cause of %s", async (code, details, expectedMessage) => {
  await pickFile({ response: buildErrorResponse(code, 400, details) });

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});

test("refuses a file over 5 MiB without uploading it", async () => {
  const { api } = await pickFile({
    pickedFile: { ...FILE, text: "a".repeat(5 * 1024 * 1024 + 1) },
  });

  expect(await screen.findByRole("alert")).toHaveTextContent(/over 5 MB/);
  expect(api.getRequests(ROUTE_NAME)).toEqual([]);
});

test("reports a failure of the file picker", async () => {
  const { user, device } = await renderScene(Import, {
    role: "admin",
    params: { recordType: "services" },
  });
  jest
    .spyOn(device.files, "pickCsvFile")
    .mockRejectedValue(new Error("Failed to read the document"));

  await pressButton(user, "Choose a CSV file");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Try again/);
});
