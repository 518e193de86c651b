import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { ignoreError } from "~/domain/ignoreError";
import { useDevice } from "~/hooks/useDevice";
import { useUserData } from "~/hooks/useUserData";
import { downloadExport } from "~/network/downloadExport";

/** Downloads an export and opens the share sheet. Unmounting cancels the download and deletes the file. */
export function useCsvExport({ path, query, fileName }) {
  const { files } = useDevice();
  const { api } = useUserData();
  const [percentage, setPercentage] = useState(0);
  const controllerRef = useRef(null);

  useEffect(() => {
    return () => {
      controllerRef.current?.abort();
      // After a failure, the next launch deletes the file.
      files.deleteExportFiles().catch(ignoreError);
    };
  }, [files]);

  async function exportFile() {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setPercentage(0);
    const file = await files.createExportFile(fileName);
    try {
      const rowCount = await downloadExport({
        api,
        path,
        query,
        file,
        signal,
        onProgress: setPercentage,
      });
      await file.shareFile();
      return rowCount;
    } catch (error) {
      await file.deleteFile();
      throw error;
    }
  }

  const {
    mutate,
    status,
    data: rowCount,
    error,
  } = useMutation({ mutationFn: exportFile });
  return { startExport: () => mutate(), status, percentage, rowCount, error };
}
