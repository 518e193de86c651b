import * as DocumentPicker from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

/** Android's document providers label a CSV file with any of these. */
const CSV_MIME_TYPES = [
  "text/*",
  "application/csv",
  "application/vnd.ms-excel",
  "application/octet-stream",
];
const EXPORT_DIRECTORY_NAME = "exports";

export const files = {
  /** Returns `{ name, size, readBytes }`, or null when the user cancels. */
  async pickCsvFile() {
    const { canceled, assets } = await DocumentPicker.getDocumentAsync({
      type: CSV_MIME_TYPES,
    });
    if (canceled) return null;
    const [{ name, uri }] = assets;
    const file = new File(uri);
    return {
      name,
      size: file.size,
      // The picker made this copy in the cache, and it can hold staff details.
      async readBytes() {
        const bytes = await file.bytes();
        file.delete();
        return bytes;
      },
    };
  },

  /**
   * Creates an empty CSV file in the cache. On Android, the receiving app may
   * read it after `shareFile` resolves, so leave a shared file to `deleteExportFiles`.
   */
  async createExportFile(name) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    return {
      writeChunk: async (bytes) => file.write(bytes, { append: true }),
      shareFile: () =>
        Sharing.shareAsync(file.uri, {
          mimeType: "text/csv",
          UTI: "public.comma-separated-values-text",
        }),
      deleteFile: () => deleteIfPresent(file),
    };
  },

  deleteExportFiles: () =>
    deleteIfPresent(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME)),
};

async function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}
