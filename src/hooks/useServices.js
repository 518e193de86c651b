import { useMemo } from "react";
import { useStore } from "zustand";

import { listServices } from "~/stores/serviceStore";

import { useIsDownloadLoading } from "./useIsDownloadLoading";
import { useUserData } from "./useUserData";

/** Returns the phone's copy of the service directory, sorted by name. */
export function useServices() {
  const serviceStore = useUserData().services;
  const pages = useStore(serviceStore, (state) => state.records);
  const services = useMemo(() => listServices(pages), [pages]);
  return {
    services,
    isLoading: useIsDownloadLoading(serviceStore, pages.size > 0),
  };
}
