import { useMutation } from "@tanstack/react-query";

import { useDevice } from "~/hooks/useDevice";
import { useStaffRefresh } from "~/hooks/useStaffRefresh";
import { useUserData } from "~/hooks/useUserData";
import { ApiError } from "~/network/ApiError";

const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;

/** Previews a picked file at `path`, then imports the same bytes. `preview` and `confirmation` are mutations. */
export function useImport(path) {
  const { files } = useDevice();
  const { api, sync } = useUserData();
  const refreshStaff = useStaffRefresh();

  const uploadFile = (bytes, dryRun) =>
    api.uploadCsv(path, { params: { query: { dryRun } }, bytes });

  const preview = useMutation({
    async mutationFn(file) {
      // Checked here too, so that a large file is not read into memory.
      if (file.size > MAX_FILE_BYTE_COUNT) {
        throw new ApiError("payload_too_large");
      }
      const bytes = await file.readBytes();
      return { bytes, result: await uploadFile(bytes, true) };
    },
  });

  const confirmation = useMutation({
    mutationFn: () => uploadFile(preview.data.bytes, false),
    onSuccess: () => Promise.all([sync.syncNow(), refreshStaff()]),
  });

  const selection = useMutation({
    mutationFn: () => files.pickCsvFile(),
    onSuccess(file) {
      if (!file) return;
      confirmation.reset();
      preview.mutate(file);
    },
  });

  return {
    pickFile: () => selection.mutate(),
    preview,
    confirmation,
    error: confirmation.error ?? selection.error ?? preview.error,
  };
}
