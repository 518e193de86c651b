import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { createQueryClient } from "~/stores/queryClient";
import { RuntimeContext } from "~/stores/RuntimeContext";

/** Runs `runtime` while mounted, and provides it and the current user's query client. */
export default function RuntimeProvider({ runtime, children }) {
  const [signedOutQueryClient] = useState(createQueryClient);
  const userQueryClient = useStore(
    runtime.session,
    (state) => state.userData?.queryClient,
  );

  useEffect(() => runtime.start(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={userQueryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </RuntimeContext>
  );
}
