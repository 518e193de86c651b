import * as DocumentPicker from "expo-document-picker";

/** Picks a file with the browser's dialog, and shares an export as a download. */
export const fakeFiles = {
  async pickCsvFile() {
    const { canceled, assets } = await DocumentPicker.getDocumentAsync({
      base64: false,
    });
    if (canceled) return null;
    const [{ name, size, file }] = assets;
    return {
      name,
      size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async createExportFile(name) {
    const chunks = [];
    return {
      async writeChunk(bytes) {
        chunks.push(bytes);
      },
      shareFile: async () =>
        downloadFile(new File(chunks, name, { type: "text/csv" })),
      async deleteFile() {
        chunks.length = 0;
      },
    };
  },

  // An export exists only in memory, so no file remains to delete.
  async deleteExportFiles() {},
};

function downloadFile(file) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}
