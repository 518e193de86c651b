import { QueryClient } from "@tanstack/react-query";

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Many reads write an audit entry, so none is repeated automatically. A result leaves memory with its screen.
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: 0,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
