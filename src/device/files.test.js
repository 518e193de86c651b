import * as DocumentPicker from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

import { files } from "./files";

jest.mock("expo-document-picker");
jest.mock("expo-sharing");

const getExportedFile = () => new File(Paths.cache, "exports", "audit.csv");
const encodeText = (text) => Uint8Array.from(Buffer.from(text));

afterEach(() => files.deleteExportFiles());

test("returns null when the user cancels the picker", async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });

  expect(await files.pickCsvFile()).toBeNull();
});

function selectFileInPicker() {
  const cachedCopy = new File(Paths.cache, "0b6f.csv");
  cachedCopy.create();
  cachedCopy.write("name\n");
  DocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "services.csv", uri: cachedCopy.uri }],
  });

  return cachedCopy;
}

test("deletes the picker's copy once it is read", async () => {
  const cachedCopy = selectFileInPicker();

  await (await files.pickCsvFile()).readBytes();

  expect(cachedCopy.exists).toBe(false);
});

test("returns the picked file under its original name", async () => {
  selectFileInPicker();

  const pickedFile = await files.pickCsvFile();

  expect(pickedFile).toMatchObject({ name: "services.csv", size: 5 });
  expect(await pickedFile.readBytes()).toEqual(encodeText("name\n"));
});

test("appends each chunk to the export", async () => {
  const exportFile = await files.createExportFile("audit.csv");

  await exportFile.writeChunk(encodeText("at,action\n"));
  await exportFile.writeChunk(encodeText("noon,view\n"));

  expect(await getExportedFile().text()).toBe("at,action\nnoon,view\n");
});

test("replaces an earlier export of the same name", async () => {
  const earlierFile = await files.createExportFile("audit.csv");
  await earlierFile.writeChunk(encodeText("at,action\n"));

  await files.createExportFile("audit.csv");

  expect(await getExportedFile().text()).toBe("");
});

test("shares the export as CSV", async () => {
  const exportFile = await files.createExportFile("audit.csv");

  await exportFile.shareFile();

  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    getExportedFile().uri,
    expect.objectContaining({ mimeType: "text/csv" }),
  );
});

test("deletes one export", async () => {
  const exportFile = await files.createExportFile("audit.csv");

  await exportFile.deleteFile();

  expect(getExportedFile().exists).toBe(false);
});

test("deletes all exports", async () => {
  await files.createExportFile("audit.csv");

  await files.deleteExportFiles();

  expect(getExportedFile().exists).toBe(false);
});

test("does not fail when there is no export to delete", async () => {
  await expect(files.deleteExportFiles()).resolves.toBeUndefined();
});
