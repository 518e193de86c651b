import { screen } from "@testing-library/react-native";

import { withholdResponse } from "../../../test/fakeApi/responses";
import { renderScene } from "../../../test/render";

import ExportButton from "./ExportButton";

const CSV_TEXT = "at,user\n1,Dana\n2,Luis\n";

function ExportScene() {
  return (
    <ExportButton title="Export log" path="/audit/export" fileName="log.csv" />
  );
}

function buildCsvResponse(rowCount) {
  return new Response(CSV_TEXT, {
    headers: { "Content-Type": "text/csv", "X-Row-Count": String(rowCount) },
  });
}

async function startExport(handleRequest) {
  const context = await renderScene(ExportScene, {
    role: "admin",
    routes: { "GET /audit/export": handleRequest },
  });
  await context.user.press(screen.getByRole("button", { name: "Export log" }));
  await context.user.press(screen.getByRole("button", { name: "Export CSV" }));
  return {
    ...context,
    file: context.device.controls.getState().exportFiles[0],
  };
}

test("shares the complete file", async () => {
  const { file } = await startExport(() => buildCsvResponse(2));

  expect(await screen.findByText("Exported 2 rows")).toBeVisible();
  expect(Buffer.concat(file.chunks).toString()).toBe(CSV_TEXT);
  expect(file.isShared).toBe(true);
});

test("deletes the shared file when the sheet closes", async () => {
  const { user, file } = await startExport(() => buildCsvResponse(2));

  await user.press(await screen.findByRole("button", { name: "Done" }));

  expect(file.isDeleted).toBe(true);
});

test("deletes a truncated file without sharing it, and says so", async () => {
  const { file } = await startExport(() => buildCsvResponse(3));

  expect(
    await screen.findByText("The download stopped before the end. Try again."),
  ).toBeVisible();
  expect(file).toMatchObject({ isShared: false, isDeleted: true });
});

test("deletes the partial file when the export is cancelled", async () => {
  const { user, file } = await startExport(withholdResponse);

  await user.press(screen.getByRole("button", { name: "Cancel" }));

  expect(file).toMatchObject({ isShared: false, isDeleted: true });
});
